import type { TableDefinitions } from '../tableDefinition';

export const reviews: TableDefinitions = {
  importedTasks: {
    owner: 'team',
    columns: { projectId: 'text', sourceKey: 'text' },
    indexes: [['projectId']],
  },
  changeRequests: {
    owner: 'team',
    columns: {
      projectId: 'text',
      title: 'text',
      description: 'text',
      pointsDelta: 'int',
      state: 'text',
      proposerId: 'text',
      reviewerId: 'text?',
      proposedAt: 'text?',
      decidedBy: 'text?',
      decidedAt: 'text?',
      decidedOn: 'text?',
      sprintId: 'text?',
      releaseId: 'text?',
      taskId: 'text?',
      revision: 'int',
    },
    indexes: [
      ['projectId', 'state', 'seq'],
      ['state', 'seq'],
      ['sprintId', 'seq'],
      ['releaseId', 'seq'],
    ],
  },
  changeRequestComments: {
    owner: 'team',
    columns: { projectId: 'text', changeRequestId: 'text', authorId: 'text', body: 'text' },
    indexes: [['changeRequestId', 'seq']],
  },
  builds: {
    owner: 'team',
    columns: {
      projectId: 'text',
      platform: 'text',
      version: 'text',
      versionKey: 'text',
      buildNumber: 'int',
      signed: 'flag',
      artifactNote: 'text',
      status: 'text',
      createdBy: 'text',
      reviewerId: 'text?',
      handedAt: 'text?',
      reviewNote: 'text?',
      reviewedAt: 'text?',
      deletedAt: 'text?',
    },
    indexes: [
      ['projectId', 'seq'],
      ['reviewerId', 'status', 'seq'],
    ],
    unique: [{ columns: ['projectId', 'versionKey', 'platform', 'buildNumber'] }],
  },
  activity: {
    owner: 'team',
    columns: { projectId: 'text', type: 'text', refId: 'text', actorId: 'text', summary: 'text' },
    indexes: [['seq']],
  },
};
