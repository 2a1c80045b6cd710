import type { Engine } from '../store/engine';
import type { EventPort } from './events';
import type { SignInPorts } from './signIn';

export interface Clock {
  now(): Date;
}

export interface Secrets {
  uuid(): string;
  /** From 0 up to, but not including, `bound`. */
  randomInt(bound: number): number;
  token(): string;
  digest(text: string): string;
}

/** All that the use cases need from whatever hosts them. */
export interface Ports {
  engine: Engine;
  clock: Clock;
  secrets: Secrets;
  events: EventPort;
  signIn: SignInPorts;
}
