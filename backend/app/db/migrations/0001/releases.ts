import type { TableDefinitions } from '../tableDefinition';

export const releases: TableDefinitions = {
  releases: {
    owner: 'team',
    columns: {
      projectId: 'text',
      version: 'text',
      versionKey: 'text',
      state: 'text',
      targetDate: 'text',
      firstTargetDate: 'text',
      shippedAt: 'text?',
      notes: 'text?',
    },
    indexes: [['state', 'targetDate']],
    unique: [{ columns: ['projectId', 'versionKey'] }],
  },
  events: {
    owner: 'team',
    columns: {
      projectId: 'text',
      sprintId: 'text',
      kind: 'text',
      title: 'text',
      startsAt: 'text',
      durationMin: 'int',
      revision: 'int',
      cancelledAt: 'text?',
    },
    indexes: [
      ['sprintId', 'startsAt', 'seq'],
      ['startsAt', 'seq'],
    ],
  },
};
