import { ApiError } from '@cockpit/core/api/errors';
import { DuplicateRowError } from '@cockpit/core/store/engine';

const RETRY_SECONDS = 5;

const DUPLICATE = /^(SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)|23505)$/;
const DISK_FULL = /^(SQLITE_FULL|53100)$/;
const SQLITE_OUT_OF_REACH = /^SQLITE_(BUSY|IOERR|READONLY|CANTOPEN|CORRUPT|NOTADB)/;
// Connection, read-only, sign-in, missing database, deadlock, resources, shutdown and I/O.
const POSTGRES_OUT_OF_REACH = /^(08...|25006|25P03|28...|3D000|40...|53...|57...|58...)$/;
const NETWORK_FAILED = /^E(CONN[A-Z]+|PIPE|TIMEDOUT|NOENT|NOTFOUND|HOSTUNREACH|NETUNREACH|AI_AGAIN)$/;
// The PostgreSQL driver gives these no code.
const CONNECTION_LOST = /^Connection terminated|is not queryable$|^timeout exceeded|^Query read timeout/;

/** The database can't take this request now, and the same request may be sent again. */
class Outage extends ApiError {
  constructor(code: string, message: string, cause: unknown) {
    super(503, code, message, undefined, RETRY_SECONDS);
    this.cause = cause;
  }
}

export function databaseOutage(cause: unknown): Outage {
  return new Outage('database_unavailable', 'The server can’t reach its database. Try again shortly.', cause);
}

/** Turns a driver's error into one that means the same on every engine. Any other passes through. */
export function rethrowAsStoreError(error: unknown): never {
  if (error instanceof ApiError) throw error;
  const { code = '', message = '' } = error as { code?: string; message?: string };
  if (DUPLICATE.test(code)) throw new DuplicateRowError();
  if (DISK_FULL.test(code)) {
    throw new Outage('disk_full', 'The server’s disk is full, so nothing can be saved for now', error);
  }
  const isOutOfReach = [SQLITE_OUT_OF_REACH, POSTGRES_OUT_OF_REACH, NETWORK_FAILED].some((kind) =>
    kind.test(code),
  );
  throw isOutOfReach || CONNECTION_LOST.test(message) ? databaseOutage(error) : error;
}
