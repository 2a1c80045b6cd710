import type { TableDefinitions } from '../tableDefinition';

export const sprints: TableDefinitions = {
  projects: {
    owner: 'team',
    columns: { name: 'text', key: 'text', archived: 'flag', archivedAt: 'text?', lastTaskNumber: 'int' },
    unique: [{ columns: ['key'] }],
  },
  sprints: {
    owner: 'team',
    columns: {
      projectId: 'text',
      name: 'text',
      startDate: 'text',
      endDate: 'text',
      committedPoints: 'int',
      budgetTotal: 'text',
      currency: 'text',
      state: 'text',
      timeZone: 'text',
      workingDays: 'json',
      daysOff: 'json',
      startedAt: 'text?',
      closedAt: 'text?',
    },
    indexes: [
      ['projectId', 'state', 'seq'],
      ['state', 'seq'],
    ],
    unique: [{ columns: ['projectId'], where: "state = 'active'" }],
  },
  sprintSnapshots: {
    owner: 'team',
    columns: {
      projectId: 'text',
      sprintId: 'text',
      burndown: 'json',
      done: 'json',
      unfinished: 'json',
      carriedToSprintId: 'text?',
    },
  },
  tasks: {
    owner: 'team',
    columns: {
      projectId: 'text',
      sprintId: 'text',
      number: 'int',
      title: 'text',
      points: 'int',
      assigneeId: 'text?',
      status: 'text',
      doneAt: 'text?',
      doneOn: 'text?',
      blockedReason: 'text?',
      releaseId: 'text?',
    },
    indexes: [
      ['sprintId', 'seq'],
      ['releaseId', 'seq'],
      ['projectId', 'doneAt'],
    ],
  },
};
