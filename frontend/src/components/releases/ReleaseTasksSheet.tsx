import type { ReleaseView } from '@cockpit/core/schemas/releases';
import type { Sprint } from '@cockpit/core/schemas/sprints';
import type { Task } from '@cockpit/core/schemas/tasks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, Loaded, Sheet, Text, Toggle } from '@/components/ui';
import { FewAtATime } from '@/components/ui/FewAtATime';
import { tieTask } from '@/hooks/useReleases';
import { useSprintView } from '@/hooks/useSprints';

const AT_FIRST = 50;
const MOST_AT_ONCE = 50;

interface ReleaseTasksSheetProps {
  release: ReleaseView;
  /** The project's open sprints, the active one first. */
  sprints: Sprint[];
  onClose(): void;
}

/** Puts many tasks in a release at once, where each task's own sheet puts one. */
export function ReleaseTasksSheet({ release, sprints, onClose }: ReleaseTasksSheetProps): ReactElement {
  const { t } = useTranslation();
  const [sprintId, setSprintId] = useState(sprints[0]?.id);
  const read = useSprintView(sprintId);
  const free = read.data?.tasks.filter(({ releaseId }) => releaseId === null) ?? [];
  const batch = free.slice(0, MOST_AT_ONCE);
  const batchTitle =
    batch.length < free.length
      ? t('releases.tie.some', { some: batch.length, all: free.length })
      : t('releases.tie.rest', { count: free.length });
  const hintFor = ({ points: count, releaseId }: Task): string => {
    const points = t('common.points', { count });
    return releaseId && releaseId !== release.id ? t('releases.tie.elsewhere', { points }) : points;
  };

  return (
    <Sheet
      title={t('releases.tie.title', { version: release.version })}
      subtitle={read.data?.sprint.name}
      onClose={onClose}
    >
      {sprints.length > 1 && (
        <Chips
          label={t('tasks.fields.sprint')}
          options={sprints.map(({ id, name }) => ({ value: id, label: name }))}
          value={sprintId}
          onChange={setSprintId}
        />
      )}
      <Loaded read={read}>
        {({ tasks }) =>
          tasks.length === 0 ? (
            <Text color="muted">{t('releases.tie.none')}</Text>
          ) : (
            <>
              <Button
                look="ghost"
                icon="checkmark-done"
                title={free.length > 0 ? batchTitle : t('releases.tie.noRest')}
                disabled={free.length === 0}
                onPress={() => batch.forEach((task) => tieTask(task, release.id))}
              />
              <FewAtATime items={tasks} atFirst={AT_FIRST}>
                {(task) => (
                  <Toggle
                    label={task.title}
                    hint={hintFor(task)}
                    value={task.releaseId === release.id}
                    onChange={(isTied) => tieTask(task, isTied ? release.id : null)}
                  />
                )}
              </FewAtATime>
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
