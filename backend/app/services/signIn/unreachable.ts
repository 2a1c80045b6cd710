import { ApiError } from '@cockpit/core/api/errors';

/** A handler for the failure of an outside service. The person sees `message`, and the log gets the cause. */
export function unreachable(message: string): (cause: unknown) => never {
  return (cause) => {
    throw Object.assign(new ApiError(502, 'service_unreachable', message), { cause });
  };
}
