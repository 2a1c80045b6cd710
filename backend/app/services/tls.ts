import { readFileSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { createSecureContext } from 'node:tls';
import { isLoopback } from '@cockpit/core/rules/serverAddress';
import type { Settings } from '../settings';
import { reasonOf, SetupError } from '../setupError';

function readPem(variable: string, path: string): Buffer {
  try {
    return readFileSync(path);
  } catch (error) {
    throw new SetupError(
      `${variable} must be the path of a readable file (${(error as NodeJS.ErrnoException).code}).`,
    );
  }
}

export function readCertificate({ TLS_CERT, TLS_KEY }: Settings): { cert: Buffer; key: Buffer } | null {
  if (!TLS_CERT || !TLS_KEY) return null;
  const pair = { cert: readPem('TLS_CERT', TLS_CERT), key: readPem('TLS_KEY', TLS_KEY) };
  try {
    createSecureContext(pair);
  } catch (error) {
    throw new SetupError(`TLS_CERT and TLS_KEY must be a PEM certificate and its key (${reasonOf(error)}).`);
  }
  return pair;
}

/** For a server behind a proxy: the proxy took this over plain HTTP, or it came from elsewhere around the proxy. */
export function cameInTheClear({ headers, socket }: IncomingMessage): boolean {
  const protocol = headers['x-forwarded-proto'];
  if (protocol) return !/^(https|wss)/.test(String(protocol));
  return !('encrypted' in socket) && !isLoopback(socket.remoteAddress?.replace('::ffff:', '') ?? '');
}
