import type { TableDefinitions } from '../tableDefinition';

export const rooms: TableDefinitions = {
  designs: {
    owner: 'team',
    columns: {
      projectId: 'text',
      title: 'text',
      imageUrl: 'text',
      imageWidth: 'int',
      imageHeight: 'int',
      specDocId: 'text?',
      releaseId: 'text?',
      createdBy: 'text',
    },
    indexes: [['projectId', 'seq']],
  },
  pins: {
    owner: 'team',
    columns: {
      projectId: 'text',
      designItemId: 'text',
      authorId: 'text',
      x: 'real',
      y: 'real',
      body: 'text',
      resolved: 'flag',
    },
    indexes: [['designItemId', 'seq']],
  },
  images: {
    owner: 'team',
    columns: { projectId: 'text?', contentType: 'text', width: 'int', height: 'int', bytes: 'bytes' },
  },
  docs: {
    owner: 'team',
    columns: {
      projectId: 'text',
      kind: 'text',
      title: 'text',
      decisionStatus: 'text?',
      decidedAt: 'text?',
      releaseId: 'text?',
      revision: 'int',
      conflictOfId: 'text?',
      createdBy: 'text',
      updatedAt: 'text',
      updatedBy: 'text',
      body: 'text',
    },
    indexes: [['projectId', 'updatedAt', 'seq']],
  },
  bugs: {
    owner: 'team',
    columns: {
      projectId: 'text',
      title: 'text',
      severity: 'text',
      steps: 'text',
      status: 'text',
      reporterId: 'text',
      assigneeId: 'text?',
      sourceRunId: 'text?',
      releaseId: 'text?',
    },
    indexes: [
      ['projectId', 'status', 'seq'],
      ['releaseId', 'seq'],
    ],
  },
  testCases: {
    owner: 'team',
    columns: { projectId: 'text', title: 'text', steps: 'json', createdBy: 'text' },
    indexes: [['projectId', 'seq']],
  },
  testRuns: {
    owner: 'team',
    columns: {
      projectId: 'text',
      testCaseId: 'text',
      runnerId: 'text',
      steps: 'json',
      results: 'json',
      finishedAt: 'text?',
    },
    indexes: [['testCaseId', 'seq']],
  },
};
