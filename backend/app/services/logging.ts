import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';
import { SetupError } from '../setupError';

export interface LogStream {
  write(line: string): void;
}

interface LoggedError {
  [detail: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Most messages can quote what someone sent. These name only code and columns. */
function hasSafeMessage(error: Error): boolean {
  const isFaultInCode = (error instanceof TypeError || error instanceof ReferenceError) && !('code' in error);
  return isFaultInCode || error instanceof SetupError || error.name === 'SqliteError';
}

function describeError(thrown: unknown): LoggedError {
  const error = thrown instanceof Error ? thrown : new Error();
  const { code, table, column, constraint, cause } = error as unknown as Record<string, unknown>;
  const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
  return {
    type: error.constructor.name,
    message: hasSafeMessage(error) ? error.message : '',
    stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
    code,
    table,
    column,
    constraint,
    cause: cause ? describeError(cause) : undefined,
  };
}

/** JSON lines that hold no address, header, body or row. */
export function loggerOptions(settings: Settings, stream: LogStream): FastifyServerOptions['logger'] {
  return {
    level: settings.LOG_LEVEL,
    stream,
    serializers: {
      err: describeError,
      req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
    },
  };
}

export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'answered',
    );
    done();
  });
}
