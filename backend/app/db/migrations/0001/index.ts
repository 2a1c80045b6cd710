import { sql, type Migration } from 'kysely';
import { createTable, isPostgres } from '../tableDefinition';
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
    if (isPostgres(db)) {
      // The socket adapter passes events that are too long for NOTIFY through this table.
      await sql`create table socket_io_attachments (
        id bigserial primary key, created_at timestamptz default now(), payload bytea
      )`.execute(db);
    }
  },
};
