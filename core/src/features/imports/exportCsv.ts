import { stringify } from 'csv-stringify/browser/esm/sync';
import type { TeamScope } from '../../api/context';
import { taskKey } from '../../rules/tasks';
import type { CsvFile, ExportList } from '../../schemas/imports';
import type { Sprint } from '../../schemas/sprints';
import { memberNames } from '../teams/membership';

const STATUS_LABELS = { todo: 'To do', doing: 'Doing', done: 'Done' };

export async function exportCsv(scope: TeamScope, sprint: Sprint, list: ExportList): Promise<CsvFile> {
  const { store } = scope;
  const project = await store.projects.require(sprint.projectId);
  const where = { sprintId: sprint.id };

  const taskRows = async (): Promise<unknown[][]> => {
    const tasks = await store.tasks.list({ where });
    const assigneeIds = tasks.map(({ assigneeId }) => assigneeId);
    const names = await memberNames(scope, assigneeIds);
    return [
      ['Key', 'Title', 'Points', 'Status', 'Assignee', 'Done on', 'Blocked by'],
      ...tasks.map((task) => [
        taskKey(project.key, task),
        task.title,
        task.points,
        STATUS_LABELS[task.status],
        names.get(task.assigneeId),
        task.doneOn,
        task.blockedReason,
      ]),
    ];
  };
  const spendRows = async (): Promise<unknown[][]> => {
    const entries = await store.spend.list({
      where,
      orderBy: [
        ['date', 'asc'],
        ['seq', 'asc'],
      ],
    });
    const authorIds = entries.map(({ createdBy }) => createdBy);
    const names = await memberNames(scope, authorIds);
    return [
      ['Date', 'Amount', 'Currency', 'Note', 'Added by'],
      ...entries.map((entry) => [
        entry.date,
        entry.amount,
        sprint.currency,
        entry.note,
        names.get(entry.createdBy),
      ]),
    ];
  };

  const sprintName = sprint.name.replace(/[^\p{L}\p{N}]+/gu, '-');
  return {
    fileName: `${project.key}-${sprintName}-${list}.csv`.replace(/-+/g, '-'),
    // The mark tells Excel that this is UTF-8. Quoting keeps a formula after a semicolon from becoming a cell.
    csv: stringify(await (list === 'tasks' ? taskRows() : spendRows()), {
      bom: true,
      escape_formulas: true,
      quoted_string: true,
      record_delimiter: 'windows',
    }),
  };
}
