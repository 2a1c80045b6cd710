import type { TableDefinitions } from '../tableDefinition';

export const focus: TableDefinitions = {
  focusItems: {
    owner: 'team',
    columns: {
      userId: 'text',
      date: 'text',
      refType: 'text',
      refId: 'text?',
      text: 'text',
      order: 'real',
      done: 'flag',
    },
    indexes: [['userId', 'date'], ['userId', 'done', 'date'], ['refId']],
  },
};
