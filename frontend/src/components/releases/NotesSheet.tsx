import { releaseSchema, type ReleaseView } from '@cockpit/core/schemas/releases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, TextField } from '@/components/form';
import { Button } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { changeRelease } from '@/hooks/useReleases';
import { draftedNotes } from './releaseText';

const notesSchema = releaseSchema.pick({ notes: true });

interface NotesSheetProps {
  release: ReleaseView;
  onClose(): void;
}

export function NotesSheet({ release, onClose }: NotesSheetProps): ReactElement {
  const { t } = useTranslation();
  const draft = draftedNotes(release);
  const form = useEditForm({
    schema: notesSchema,
    defaults: { notes: release.notes ?? draft },
    async save({ notes }) {
      // Notes that are blank, or say just what the draft says, go on following the draft.
      await changeRelease(release, { notes: notes?.trim() && notes !== draft ? notes : null });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('releases.notes.edit')}
      submitLabel={t('common.save')}
      onClose={onClose}
      otherActions={
        release.notes !== null && (
          <Button
            look="ghost"
            title={t('releases.notes.redraft')}
            onPress={() => form.setValue('notes', draft, { shouldDirty: true })}
          />
        )
      }
    >
      <TextField form={form} name="notes" label={t('releases.notes.title')} multiline numberOfLines={10} />
    </FormSheet>
  );
}
