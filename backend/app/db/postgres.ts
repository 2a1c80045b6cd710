import { isLoopback } from '@cockpit/core/rules/serverAddress';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { SocketRelay } from '../services/sockets';
import type { Schema } from './conditions';

const QUERY_CONNECTIONS = 10;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

function openPool(url: string, max: number): pg.Pool {
  const { hostname } = new URL(url);
  const isOnThisMachine = !hostname || hostname.startsWith('%2F') || isLoopback(hostname);
  const pool = new pg.Pool({
    connectionString: url,
    // An `sslmode` in the URL overrides this.
    ssl: !isOnThisMachine,
    max,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    query_timeout: 60_000,
    // Frees a team's lock when the instance that holds it has frozen.
    idle_in_transaction_session_timeout: 60_000,
  });
  // Unheard, a dropped connection would end the process. The query that meets it reports it.
  const ignore = (): void => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export function openPostgres(url: string): Kysely<Schema> {
  return new Kysely({ dialect: new PostgresDialect({ pool: openPool(url, QUERY_CONNECTIONS) }) });
}

/** Carries socket events between the instances that share a database. */
export function postgresRelay(url: string): SocketRelay {
  return (io, log) => {
    // One connection sends, so that events stay in order.
    const [listeners, sender] = [openPool(url, 1), openPool(url, 1)];
    let hasListened = false;

    async function connect(): Promise<pg.PoolClient> {
      const client = await listeners.connect();
      // The adapter never gives a dropped connection back.
      client.once('end', () => {
        client.release(true);
      });
      // Events were missed in between. Devices reconnect, are checked again and refetch.
      if (hasListened) io.of('/').sockets.forEach((socket) => socket.conn.close());
      hasListened = true;
      return client;
    }

    const pool = { connect, query: sender.query.bind(sender) } as pg.Pool;
    io.adapter(createAdapter(pool, { errorHandler: (err) => log.warn({ err }, 'event not relayed') }));
    return async () => {
      await io.of('/').adapter.close();
      await Promise.all([listeners.end(), sender.end()]);
    };
  };
}
