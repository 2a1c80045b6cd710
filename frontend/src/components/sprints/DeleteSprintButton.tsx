import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { deleteSprint } from '@/hooks/useSprintEdits';
import { itemLink } from '@/lib/links';

export function DeleteSprintButton({ view }: { view: SprintView }): ReactElement | null {
  const { t } = useTranslation();
  if (!useMe().isLead) return null;
  async function remove(): Promise<void> {
    if (await deleteSprint(view)) router.dismissTo(itemLink('project', view.sprint.projectId));
  }
  return <Button look="danger" icon="trash" title={t('sprints.delete.action')} onPress={remove} />;
}
