export interface ErrorBody {
  code: string;
  message: string;
  field?: string;
}

/** A refusal, with a message fit to show. The app raises the same class for what the server refused. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...(this.field ? { field: this.field } : {}) };
  }
}

export function notSignedIn(): ApiError {
  return new ApiError(401, 'not_signed_in', 'Sign in to continue');
}

export function forbidden(code: string, message: string): ApiError {
  return new ApiError(403, code, message);
}

export function notFound(field?: string): ApiError {
  return new ApiError(404, 'not_found', 'This was deleted, or isn’t part of your team', field);
}

export function conflict(code: string, message: string, field?: string): ApiError {
  return new ApiError(409, code, message, field);
}

export function tooLarge(message: string, field?: string): ApiError {
  return new ApiError(413, 'too_large', message, field);
}

export function invalid(field: string | undefined, message: string): ApiError {
  return new ApiError(422, 'invalid', message, field);
}

export function tooManyTries(message: string, retryAfterSeconds: number): ApiError {
  return new ApiError(429, 'too_many_tries', message, undefined, retryAfterSeconds);
}
