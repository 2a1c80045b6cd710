import type { TableDefinitions } from '../tableDefinition';

export const conversations: TableDefinitions = {
  messages: {
    owner: 'team',
    columns: {
      projectId: 'text',
      authorId: 'text',
      body: 'text',
      linkType: 'text?',
      linkId: 'text?',
      linkTitle: 'text?',
      sentAt: 'text',
    },
    indexes: [['projectId', 'seq'], ['linkId']],
  },
};
