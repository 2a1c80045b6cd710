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
    columns: { userId: 'text', passwordless: 'flag', createdAt: 'text', lastUsedAt: 'text' },
    indexes: [['userId']],
  },
  identities: {
    owner: 'global',
    columns: { userId: 'text', provider: 'text', refreshToken: 'text?' },
    indexes: [['userId']],
  },
  signInCodes: { owner: 'global', columns: { digest: 'text', expiresAt: 'text' } },
  signInTries: { owner: 'global', columns: { limitKey: 'text', expiresAt: 'text' }, indexes: [['limitKey']] },
  signInPasses: { owner: 'global', columns: { content: 'text', expiresAt: 'text' } },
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
