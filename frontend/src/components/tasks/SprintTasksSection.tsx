import { sumPoints } from '@cockpit/core/rules/tasks';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Section, Text } from '@/components/ui';
import { links } from '@/lib/links';
import { FewAtATime } from '@/components/ui/FewAtATime';
import { QuickAddTask } from './QuickAddTask';
import { TaskFormSheet } from './TaskFormSheet';
import { TaskRow } from './TaskRow';

/** An open sprint's tasks, newest first, so that one just added shows right under the box. */
export function SprintTasksSection({ view: { sprint, tasks } }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const newestFirst = useMemo(() => [...tasks].reverse(), [tasks]);
  return (
    <Section
      title={t('tasks.title')}
      icon="checkbox"
      action={
        <Button
          look="ghost"
          icon="albums"
          title={t('tasks.board.open')}
          onPress={() => router.push(links.board(sprint.id))}
        />
      }
    >
      <QuickAddTask sprint={sprint} />
      <Row wrap spread gap="none">
        <Button
          look="quiet"
          icon="create"
          title={t('tasks.addWithDetails')}
          onPress={() => setAdding(true)}
        />
        <Button
          look="quiet"
          icon="download"
          title={t('tasks.import')}
          onPress={() => router.push(links.importTasks(sprint.id))}
        />
      </Row>
      <Text variant="meta">
        {tasks.length === 0
          ? t('tasks.noneYet')
          : `${t('tasks.count', { count: tasks.length })} · ${t('sprints.committedAndTasks', { committed: sprint.committedPoints, inTasks: sumPoints(tasks) })}`}
      </Text>
      <FewAtATime items={newestFirst} atFirst={6}>
        {(task) => <TaskRow task={task} movesInZone={sprint.timeZone} showsStatus />}
      </FewAtATime>
      {isAdding && <TaskFormSheet sprint={sprint} onClose={() => setAdding(false)} />}
    </Section>
  );
}
