import type { ApiRequest } from '@cockpit/core/api/dispatch';
import { apiHeaders } from '@cockpit/core/api/headers';
import type { FastifyRequest } from 'fastify';
import { readCredentials } from '../services/credentials';
import type { Settings } from '../settings';

/** Who sent a request, and how it should be dated and deduplicated. */
export function requestEnvelope(
  settings: Settings,
  request: FastifyRequest,
): Omit<ApiRequest, 'route' | 'input'> {
  const { headers } = request;
  return {
    ...readCredentials(settings, headers, headers[apiHeaders.cookieUser]),
    clientAddress: request.ip,
    idempotencyKey: headers[apiHeaders.idempotencyKey] as string | undefined,
    editAgeMs: Number(headers[apiHeaders.editAge] ?? 0),
    admit: (caller) => request.server.countRequest(caller, request.ip),
  };
}
