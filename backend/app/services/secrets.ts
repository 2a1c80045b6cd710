import { hash, randomBytes, randomInt, randomUUID } from 'node:crypto';
import type { Secrets } from '@cockpit/core/ports/index';

export const secrets: Secrets = {
  uuid: () => randomUUID(),
  randomInt: (bound) => randomInt(bound),
  token: () => randomBytes(32).toString('base64url'),
  digest: (text) => hash('sha256', text, 'base64url'),
};
