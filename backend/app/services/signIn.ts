import type { Clock } from '@cockpit/core/ports/index';
import type { SignInPorts } from '@cockpit/core/ports/signIn';
import { hash, verify } from '@node-rs/argon2';
import type { Settings } from '../settings';

export function createSignInPorts(_settings: Settings, _clock: Clock): SignInPorts {
  return {
    passwords: { hash: (password) => hash(password), verify: (stored, password) => verify(stored, password) },
  };
}
