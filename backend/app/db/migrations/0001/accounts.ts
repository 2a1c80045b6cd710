import type { TableDefinitions } from '../tableDefinition';

export const accounts: TableDefinitions = {
  teams: {
    owner: 'global',
    columns: {
      name: 'text',
      inviteCode: 'text',
      timeZone: 'text',
      workingDays: 'json',
      revision: 'int',
      createdAt: 'text',
    },
    unique: [{ columns: ['inviteCode'] }],
  },
  users: {
    owner: 'global',
    columns: {
      email: 'text',
      displayName: 'text',
      authProvider: 'text',
      createdAt: 'text',
      passwordHash: 'text?',
      emailProven: 'flag',
      currentTeamId: 'text?',
    },
    unique: [{ columns: ['email'] }],
  },
  tokens: {
    owner: 'global',
    columns: { userId: 'text', createdAt: 'text', lastUsedAt: 'text' },
    indexes: [['userId']],
  },
  receipts: {
    owner: 'global',
    columns: {
      userId: 'text',
      ownerTeamId: 'text?',
      fingerprint: 'text',
      status: 'int',
      body: 'text',
      createdAt: 'text',
    },
    indexes: [['createdAt']],
  },
  members: {
    owner: 'team',
    columns: {
      userId: 'text',
      role: 'text',
      displayName: 'text',
      email: 'text',
      mutedTypes: 'json',
      joinedAt: 'text',
      leftAt: 'text?',
    },
  },
};
