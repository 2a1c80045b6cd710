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
      shippedOn: 'text?',
      timelineRank: 'text',
      notes: 'text?',
    },
    indexes: [
      ['state', 'targetDate'],
      ['projectId', 'timelineRank', 'seq'],
    ],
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
      endsAt: 'text',
      revision: 'int',
      cancelledAt: 'text?',
    },
    indexes: [['sprintId', 'startsAt', 'seq'], ['startsAt', 'seq'], ['endsAt']],
  },
};
