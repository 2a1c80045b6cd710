import { boardColumns, taskStatuses } from '@cockpit/core/rules/board';
import { sumPoints } from '@cockpit/core/rules/tasks';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { Task, TaskStatus } from '@cockpit/core/schemas/tasks';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SprintPage } from '@/components/sprints/SprintPage';
import { StageNotice } from '@/components/sprints/StageNotice';
import {
  Button,
  Chip,
  Column,
  EmptyState,
  Icon,
  Input,
  List,
  Row,
  Screen,
  Segments,
  Text,
} from '@/components/ui';
import { Panes } from '@/components/ui/Layout';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe } from '@/hooks/useMe';
import { useProject } from '@/hooks/useProjects';
import { formatNumber } from '@/lib/format';
import { itemLink, links } from '@/lib/links';
import { space } from '@/theme';
import { QuickAddTask } from './QuickAddTask';
import { statusLooks, TaskRow } from './TaskRow';

function Board({ view: { sprint, tasks, burndown } }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const { user } = useMe();
  const isWide = useIsWide();
  const projectKey = useProject(sprint.projectId)?.key ?? '';
  const [segment, setSegment] = useState<TaskStatus>('todo');
  const [isMine, setMine] = useState(false);
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const todoList = useRef<FlashListRef<Task>>(null);
  const assigneeId = isMine ? user.id : undefined;
  const columns = useMemo(
    () => boardColumns(tasks, { projectKey, search, assigneeId }),
    [tasks, projectKey, search, assigneeId],
  );
  const isOpen = sprint.state !== 'closed';
  const isFiltered = isMine || search.trim() !== '';
  const importing = { title: t('tasks.import'), onPress: () => router.push(links.importTasks(sprint.id)) };
  const offersImport = isOpen && !isFiltered && tasks.length > 0;
  const headingOf = (status: TaskStatus): string =>
    `${t(`tasks.status.${status}`)} ${formatNumber(columns[status].length)}`;

  function find(text: string): void {
    setTyped(text);
    const found = boardColumns(tasks, { projectKey, search: text, assigneeId });
    if (found[segment].length === 0)
      setSegment(taskStatuses.find((status) => found[status].length > 0) ?? segment);
  }

  function showAdded(): void {
    setTyped('');
    setSegment('todo');
    requestAnimationFrame(() => todoList.current?.scrollToEnd());
  }

  function whenEmpty(status: TaskStatus): ReactElement {
    if (tasks.length === 0 && isOpen && status === 'todo') {
      return (
        <EmptyState
          icon="checkbox"
          title={t('tasks.board.emptyTitle')}
          text={t('tasks.board.emptyText')}
          action={importing}
        />
      );
    }
    return (
      <Text color="muted" centered style={styles.nothing}>
        {t(isFiltered ? 'common.noMatches' : `tasks.board.nothing.${status}`)}
      </Text>
    );
  }

  return (
    <Screen
      fixed
      wide
      title={sprint.name}
      subtitle={t('sprints.pointsDone', { done: burndown.total - burndown.remaining, total: burndown.total })}
      parent={itemLink('project', sprint.projectId)}
      actions={[
        {
          icon: 'stats-chart',
          label: t('sprints.details'),
          onPress: () => router.navigate(itemLink('sprint', sprint.id)),
        },
      ]}
      footer={isOpen && <QuickAddTask sprint={sprint} assigneeId={assigneeId} onAdded={showAdded} />}
    >
      <StageNotice sprint={sprint} />
      <Row>
        <Input
          label={t('tasks.board.search')}
          placeholder={t('tasks.board.search')}
          value={typed}
          onChangeText={find}
          autoCorrect={false}
          autoCapitalize="none"
          style={styles.search}
        />
        <Chip
          label={t('tasks.board.mine')}
          icon="person"
          isChosen={isMine}
          onPress={() => setMine(!isMine)}
        />
      </Row>
      {!isWide && (
        <Segments
          label={t('tasks.fields.status')}
          options={taskStatuses.map((value) => ({ value, label: headingOf(value) }))}
          value={segment}
          onChange={setSegment}
        />
      )}
      <Panes>
        {(isWide ? taskStatuses : [segment]).map((status) => (
          <Column key={status} fill role="group" aria-label={t(`tasks.status.${status}`)}>
            {isWide && (
              <Row>
                <Icon name={statusLooks[status].icon} color={statusLooks[status].tone} />
                <Text variant="title" level={2}>
                  {headingOf(status)}
                </Text>
                <Text variant="meta">{t('common.points', { count: sumPoints(columns[status]) })}</Text>
              </Row>
            )}
            <List
              ref={status === 'todo' ? todoList : undefined}
              items={columns[status]}
              empty={whenEmpty(status)}
              ListFooterComponent={
                status === 'todo' && offersImport ? (
                  <Button look="quiet" icon="download" {...importing} />
                ) : null
              }
              renderRow={(task) => (
                <TaskRow
                  task={task}
                  movesInZone={isOpen || status !== 'done' ? sprint.timeZone : undefined}
                />
              )}
            />
          </Column>
        ))}
      </Panes>
    </Screen>
  );
}

export function BoardScreen(): ReactElement {
  const { t } = useTranslation();
  return <SprintPage title={t('tasks.board.open')}>{(view) => <Board view={view} />}</SprintPage>;
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  nothing: { padding: space.xxl },
});
