import { draftReleaseNotes } from '@cockpit/core/rules/releaseNotes';
import { releaseSchema, type ReleaseView } from '@cockpit/core/schemas/releases';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormSheet, TextField } from '@/components/form';
import { Button, Card, Row, Section, Text } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { useMe } from '@/hooks/useMe';
import { useProject } from '@/hooks/useProjects';
import { changeRelease } from '@/hooks/useReleases';
import { shareText } from '@/services/sharing';

const notesSchema = releaseSchema.pick({ notes: true });

interface NotesSheetProps {
  release: ReleaseView;
  draft: string;
  onClose(): void;
}

function NotesSheet({ release, draft, onClose }: NotesSheetProps): ReactElement {
  const { t } = useTranslation();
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

export function NotesSection({ release }: { release: ReleaseView }): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const project = useProject(release.projectId);
  const [isEditing, setEditing] = useState(false);
  const draft = draftReleaseNotes(release, {
    finished: t('releases.notes.finished'),
    changes: t('releases.notes.changes'),
    more: (count) => t('releases.notes.more', { count }),
  });
  const notes = release.notes ?? draft;
  const share = (): Promise<void> =>
    shareText(`${project?.name ?? t('releases.one')} ${release.version}\n\n${notes}`);

  return (
    <Section title={t('releases.notes.title')} icon="newspaper">
      <Card>
        {notes ? (
          <>
            <Text variant="meta">
              {t(release.notes === null ? 'releases.notes.drafted' : 'releases.notes.edited')}
            </Text>
            <Text selectable>{notes}</Text>
          </>
        ) : (
          <Text color="muted">{t('releases.notes.empty')}</Text>
        )}
        <Row wrap>
          {isLead && (
            <Button
              look="ghost"
              icon="create-outline"
              title={t('releases.notes.edit')}
              onPress={() => setEditing(true)}
              style={styles.action}
            />
          )}
          {notes ? (
            <Button
              look="ghost"
              icon="share-outline"
              title={t('releases.notes.share')}
              onPress={share}
              style={styles.action}
            />
          ) : null}
        </Row>
      </Card>
      {isEditing && <NotesSheet release={release} draft={draft} onClose={() => setEditing(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
