import { ApiError, invalid, tooLarge } from '@cockpit/core/api/errors';

/** What to tell the caller about anything thrown. Status 500 means that it was not expected. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 413) return tooLarge('This request is too large');
  if (statusCode >= 400 && statusCode < 500) return invalid(undefined, 'Send the body as a JSON object');
  return new ApiError(500, 'server_error', 'Something went wrong on the server');
}
