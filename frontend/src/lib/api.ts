import { toHttpRequest } from '@cockpit/core/api/address';
import { ApiError, type ErrorBody } from '@cockpit/core/api/errors';
import { apiHeaders, SIGNING_IN } from '@cockpit/core/api/headers';
import type { InputOf, OutputOf, RouteKey } from '@cockpit/core/api/routes';
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

const TIMEOUT_MS = 15_000;

/** No answer came from our server. A write may or may not have been saved. */
export class UnreachableError extends Error {}

export interface ApiOptions {
  serverUrl: string;
  /** Empty on the web, where the token is in a cookie. */
  token?: string;
  userId?: string;
  adapter?: AxiosAdapter;
  onAnswer?(refusal: ApiError | null, serverTime: string | undefined): void;
  onUnreachable?(): void;
}

export interface Api {
  serverUrl: string;
  /** What a request that axios doesn't make, such as an image's, needs to be let in. */
  authHeaders: Record<string, string>;
  request<Key extends RouteKey>(
    route: Key,
    input: InputOf<Key>,
    config?: AxiosRequestConfig,
  ): Promise<OutputOf<Key>>;
  /** For what is not in the route table, such as an upload. */
  send<Body>(config: AxiosRequestConfig): Promise<Body>;
}

export function refusalOf(status: number, body: unknown, retryAfter?: unknown): ApiError | null {
  const { code, message, field } = (body ?? {}) as Partial<ErrorBody>;
  return code && message ? new ApiError(status, code, message, field, Number(retryAfter) || undefined) : null;
}

export function createApi({ serverUrl, token, userId, adapter, onAnswer, onUnreachable }: ApiOptions): Api {
  const authHeaders: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : token === ''
      ? { [apiHeaders.cookieUser]: userId ?? SIGNING_IN }
      : {};
  const client = axios.create({
    baseURL: `${serverUrl}/api`,
    timeout: TIMEOUT_MS,
    headers: authHeaders,
    validateStatus: null,
    adapter: adapter ?? axios.defaults.adapter,
  });

  function unreachable(): never {
    onUnreachable?.();
    throw new UnreachableError();
  }

  async function send<Body>(config: AxiosRequestConfig): Promise<Body> {
    const response: AxiosResponse = await client.request(config).catch((error: unknown) => {
      if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
      return unreachable();
    });
    const { status, data, headers } = response;
    const refusal = status >= 300 ? refusalOf(status, data, headers['retry-after']) : null;
    // A proxy's error page, or a Wi-Fi sign-in page, is no answer from our server.
    if (status >= 300 ? !refusal : status !== 204 && typeof data !== 'object') return unreachable();
    onAnswer?.(refusal, headers[apiHeaders.serverTime]);
    if (refusal) throw refusal;
    return status === 204 ? (undefined as Body) : data;
  }

  return {
    serverUrl,
    authHeaders,
    send,
    request(route, input, config) {
      const { method, path, query, body } = toHttpRequest(route, input as object);
      return send({ ...config, method, url: path, params: query, data: body });
    },
  };
}
