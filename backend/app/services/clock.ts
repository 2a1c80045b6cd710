import type { Clock } from '@cockpit/core/ports/index';

export const systemClock: Clock = { now: () => new Date() };
