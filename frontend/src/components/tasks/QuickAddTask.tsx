import { invalid } from '@cockpit/core/api/errors';
import { limits } from '@cockpit/core/rules/limits';
import type { Sprint } from '@cockpit/core/schemas/sprints';
import { taskSchema } from '@cockpit/core/schemas/tasks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Composer, Input } from '@/components/ui';
import { addTask } from '@/hooks/useTaskEdits';
import { space } from '@/theme';

interface QuickAddTaskProps {
  sprint: Sprint;
  assigneeId?: string;
  onAdded?(): void;
}

/** The points stay from one task to the next, so that a run of similar tasks needs only titles. */
export function QuickAddTask({ sprint, assigneeId, onAdded }: QuickAddTaskProps): ReactElement {
  const { t } = useTranslation();
  const [typedPoints, setTypedPoints] = useState('');
  const points = taskSchema.shape.points.safeParse(Number(typedPoints.normalize('NFKC').replace(',', '.')));

  async function add(title: string): Promise<void> {
    if (!points.success) throw invalid('points', t('tasks.quickAdd.badPoints', { max: limits.taskPoints }));
    await addTask(sprint, { title, points: points.data, assigneeId: assigneeId ?? null, status: 'todo' });
    onAdded?.();
  }

  return (
    <Composer
      label={t('tasks.quickAdd.title')}
      submitLabel={t('tasks.add')}
      maxLength={limits.title}
      onSubmit={add}
      leading={
        <Input
          label={t('tasks.quickAdd.points')}
          placeholder={t('tasks.quickAdd.pointsShort')}
          value={typedPoints}
          onChangeText={setTypedPoints}
          keyboardType="number-pad"
          selectTextOnFocus
          isInvalid={!points.success}
          style={styles.points}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ points: { width: 56, paddingHorizontal: space.xs, textAlign: 'center' } });
