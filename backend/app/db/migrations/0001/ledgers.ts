import type { TableDefinitions } from '../tableDefinition';

export const ledgers: TableDefinitions = {
  spend: {
    owner: 'team',
    columns: {
      projectId: 'text',
      sprintId: 'text',
      amount: 'text',
      note: 'text',
      date: 'text',
      createdBy: 'text',
    },
    indexes: [['sprintId', 'seq']],
  },
  history: {
    owner: 'team',
    columns: {
      projectId: 'text',
      sprintId: 'text?',
      actorId: 'text',
      kind: 'text',
      refType: 'text',
      refId: 'text',
      title: 'text',
      before: 'text?',
      after: 'text?',
      points: 'int?',
      day: 'text',
    },
    indexes: [
      ['seq'],
      ['refId', 'seq'],
      ['sprintId', 'day', 'seq'],
      ['day', 'seq'],
      ['sprintId', 'seq'],
      ['actorId', 'seq'],
    ],
  },
  digestMarks: { owner: 'team', columns: { throughSeq: 'int' } },
};
