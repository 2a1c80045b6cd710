import type { Viewer } from '../../offline/projection';
import { applyToList, applyToRow, type RowChange } from '../../offline/rowChanges';
import { latest } from '../../rules/dates';
import { compareEvents } from '../../rules/events';
import { oldestFirst } from '../../rules/order';
import { withFigures } from '../../rules/sprintView';
import type { SprintView } from '../../schemas/sprintView';
import type { TableName } from '../../schemas/tables';

export const sprintViewTables: TableName[] = [
  'projects',
  'sprints',
  'tasks',
  'spend',
  'events',
  'changeRequests',
];

/** The view with edits applied and its figures worked out again, for today even if it was read days ago. */
export function applyToSprintView(
  view: SprintView,
  changes: readonly RowChange[],
  viewer: Viewer,
): SprintView {
  const belongs = (row: { sprintId: string | null }): boolean => row.sprintId === view.sprint.id;
  const edited = {
    sprint: applyToRow(view.sprint, changes, 'sprints'),
    tasks: applyToList(view.tasks, changes, 'tasks', { belongs, compare: oldestFirst }),
    spend: applyToList(view.spend, changes, 'spend', { belongs, compare: oldestFirst }),
    events: applyToList(view.events, changes, 'events', {
      belongs: (event) => belongs(event) && !event.cancelledAt,
      compare: compareEvents,
    }),
    today: latest(view.today, viewer.dayIn(view.sprint.timeZone)),
  };
  const isSame = (Object.keys(edited) as (keyof typeof edited)[]).every(
    (part) => edited[part] === view[part],
  );
  return isSame ? view : withFigures({ ...view, ...edited }, edited.today);
}
