import type { Migration } from 'kysely';
import { createTable } from '../tableDefinition';
import { accounts } from './accounts';
import { conversations } from './conversations';
import { focus } from './focus';
import { ledgers } from './ledgers';
import { releases } from './releases';
import { reviews } from './reviews';
import { rooms } from './rooms';
import { sprints } from './sprints';

export const firstRelease: Migration = {
  async up(db) {
    const tables = {
      ...accounts,
      ...sprints,
      ...ledgers,
      ...focus,
      ...reviews,
      ...releases,
      ...rooms,
      ...conversations,
    };
    for (const [name, definition] of Object.entries(tables)) await createTable(db, name, definition);
  },
};
