import { taskStatuses } from '@cockpit/core/rules/board';
import type { TaskStatus } from '@cockpit/core/schemas/tasks';
import type { Option } from '@/components/ui';
import { t } from '@/lib/i18n';

export function statusOptions(): Option<TaskStatus>[] {
  return taskStatuses.map((value) => ({ value, label: t(`tasks.status.${value}`) }));
}
