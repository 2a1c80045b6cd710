import type { ReleaseView } from '@cockpit/core/schemas/releases';
import type { Sprint } from '@cockpit/core/schemas/sprints';
import type { Task } from '@cockpit/core/schemas/tasks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Sheet, Text, Toggle } from '@/components/ui';
import { tieTask } from '@/hooks/useReleases';
import { useSprintView } from '@/hooks/useSprints';

const STEP = 50;

interface TieTasksSheetProps {
  release: ReleaseView;
  sprint: Sprint;
  onClose(): void;
}

/** Ties many of a sprint's tasks at once, where each task's own sheet ties one. */
export function TieTasksSheet({ release, sprint, onClose }: TieTasksSheetProps): ReactElement {
  const { t } = useTranslation();
  const read = useSprintView(sprint.id);
  const [shown, setShown] = useState(STEP);
  const hintFor = ({ points: count, releaseId }: Task): string => {
    const points = t('common.points', { count });
    return releaseId && releaseId !== release.id ? t('releases.tie.elsewhere', { points }) : points;
  };
  return (
    <Sheet
      title={t('releases.tie.title', { version: release.version })}
      subtitle={sprint.name}
      onClose={onClose}
    >
      <Loaded read={read}>
        {({ tasks }) => (
          <>
            {tasks.length === 0 && <Text color="muted">{t('releases.tie.none')}</Text>}
            {tasks.slice(0, shown).map((task) => (
              <Toggle
                key={task.id}
                label={task.title}
                hint={hintFor(task)}
                value={task.releaseId === release.id}
                onChange={(isTied) => tieTask(task, isTied ? release.id : null)}
              />
            ))}
            {tasks.length > shown && (
              <Button look="ghost" title={t('common.showMore')} onPress={() => setShown(shown + STEP)} />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
