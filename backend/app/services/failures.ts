import { ApiError, invalid, notFound, tooLarge } from '@cockpit/core/api/errors';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';

/** What to tell the caller about anything thrown. Status 500 means that it was not expected. */
function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, code } = error as { statusCode?: number; code?: string };
  if (statusCode === 413) return tooLarge('This request is too large');
  if (code === 'FST_ERR_BAD_URL' || [403, 404, 414].includes(statusCode)) return notFound();
  if (statusCode >= 400 && statusCode < 500) return invalid(undefined, 'Send the body as a JSON object');
  return new ApiError(500, 'server_error', 'Something went wrong on the server');
}

/** Like `toApiError`, and logs what is the server's fault. */
export function reportFailure(error: unknown, log: FastifyBaseLogger, details: object): ApiError {
  const failure = toApiError(error);
  if (failure.status >= 500) log.error({ ...details, err: error }, 'request failed');
  return failure;
}

export function answerFailure(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body, retryAfterSeconds } = reportFailure(error, request.log, { req: request });
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  void reply.code(status).header('cache-control', 'no-store').send(body);
}
