import type { Clock } from '@cockpit/core/ports/index';
import type { SignInPorts } from '@cockpit/core/ports/signIn';
import { hash, verify } from '@node-rs/argon2';
import type { Settings } from '../../settings';
import { createCodeSender } from './codeSender';
import { createProviders } from './identityProviders';

export function createSignInPorts(settings: Settings, clock: Clock): SignInPorts {
  return {
    // Keyboards differ in how they compose accented letters.
    passwords: {
      hash: (password) => hash(password.normalize()),
      verify: (stored, password) => verify(stored, password.normalize()),
    },
    codes: createCodeSender(settings),
    providers: createProviders(settings, clock),
  };
}
