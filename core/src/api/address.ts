export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface HttpRequest {
  method: Method;
  path: string;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

/** A route's key is its address, such as `PATCH /tasks/:id`. */
export function splitRouteKey(key: string): { method: Method; path: string } {
  const [method, path] = key.split(' ') as [Method, string];
  return { method, path };
}

/** Spreads a route's input over the path and the query or body. */
export function toHttpRequest(key: string, input: object): HttpRequest {
  const { method, path: pattern } = splitRouteKey(key);
  const rest: Record<string, unknown> = { ...input };
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(rest[name]);
    delete rest[name];
    return encodeURIComponent(value);
  });
  if (method !== 'GET' && method !== 'DELETE') return { method, path, body: rest };
  return {
    method,
    path,
    query: Object.fromEntries(Object.entries(rest).filter(([, value]) => value != null)),
  };
}
