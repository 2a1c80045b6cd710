import { addDays, latest } from '@cockpit/core/rules/dates';
import { releasePlanSchema, type ReleaseView } from '@cockpit/core/schemas/releases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, FormSheet, TextField } from '@/components/form';
import { Button } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { useProject } from '@/hooks/useProjects';
import { changeRelease, deleteRelease, planRelease, useTeamDay } from '@/hooks/useReleases';
import { confirmDelete } from '@/lib/confirmations';
import { goBack, links } from '@/lib/links';

const USUAL_DAYS_AHEAD = 14;

interface ReleaseSheetProps {
  projectId: string;
  /** Without it, the sheet plans a new one. */
  release?: ReleaseView;
  onClose(): void;
}

export function ReleaseSheet({ projectId, release, onClose }: ReleaseSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useTeamDay();
  const sprintEnd = useProject(projectId)?.activeSprint?.endDate;
  const form = useEditForm({
    schema: releasePlanSchema,
    defaults: {
      version: release?.version ?? '',
      targetDate: release?.targetDate ?? latest(sprintEnd ?? addDays(today, USUAL_DAYS_AHEAD), today),
    },
    async save(plan, changed) {
      await (release ? changeRelease(release, changed) : planRelease(projectId, plan));
      onClose();
    },
  });

  async function remove(doomed: ReleaseView): Promise<void> {
    const title = t('releases.form.deleteTitle', { version: doomed.version });
    if (!(await confirmDelete(title, t('releases.form.deleteEffect')))) return;
    deleteRelease(doomed);
    onClose();
    goBack(links.room(projectId, 'releases'));
  }

  return (
    <FormSheet
      form={form}
      title={t(release ? 'releases.form.edit' : 'releases.form.plan')}
      submitLabel={t('common.save')}
      onClose={onClose}
      otherActions={
        release && <Button look="danger" title={t('releases.form.delete')} onPress={() => remove(release)} />
      }
    >
      <TextField
        form={form}
        name="version"
        label={t('releases.form.version')}
        hint={t('releases.form.versionHint')}
        autoFocus={!release}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      {release?.state !== 'shipped' && (
        <DateField form={form} name="targetDate" label={t('releases.form.targetDate')} />
      )}
    </FormSheet>
  );
}
