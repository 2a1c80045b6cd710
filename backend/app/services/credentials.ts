import type { IncomingHttpHeaders } from 'node:http';
import type { Credentials } from '@cockpit/core/api/authenticate';
import { forbidden } from '@cockpit/core/api/errors';
import { DAY_MS } from '@cockpit/core/rules/dates';
import { limits } from '@cockpit/core/rules/limits';
import { fastifyCookie } from '@fastify/cookie';
import type { Settings } from '../settings';

function ownHost(settings: Settings, headers: IncomingHttpHeaders): string {
  return settings.PUBLIC_URL ? new URL(settings.PUBLIC_URL).host : (headers.host ?? '');
}

/** Browsers share cookies between the ports of a host, so the name carries the port. */
function cookieName(headers: IncomingHttpHeaders): string {
  return `cockpit${/:(\d+)$/.exec(headers.host ?? '')?.[1] ?? ''}`;
}

function checkOrigin(settings: Settings, headers: IncomingHttpHeaders): void {
  const { origin, host } = headers;
  if (origin && ![host, ownHost(settings, headers)].includes(URL.parse(origin)?.host ?? '?')) {
    throw forbidden('wrong_origin', 'This request came from another site');
  }
}

export function cookieToken(headers: IncomingHttpHeaders): string | undefined {
  return fastifyCookie.parse(headers.cookie ?? '')[cookieName(headers)];
}

/** A bearer token, or the web build's cookie when the request names the user that it acts for. */
export function readCredentials(
  settings: Settings,
  headers: IncomingHttpHeaders,
  cookieUser: unknown,
): Credentials {
  const bearer = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (bearer || typeof cookieUser !== 'string' || !cookieUser) return { token: bearer };
  checkOrigin(settings, headers);
  return { token: cookieToken(headers), expectedUserId: cookieUser };
}

/** A `Set-Cookie` value that stores the token, or clears it when there is none. */
export function tokenCookie(headers: IncomingHttpHeaders, token: string | null, secure: boolean): string {
  return fastifyCookie.serialize(cookieName(headers), token ?? '', {
    httpOnly: true,
    sameSite: 'strict',
    secure,
    path: '/',
    maxAge: token ? (limits.tokenDays * DAY_MS) / 1000 : 0,
  });
}
