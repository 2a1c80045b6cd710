import { ApiError } from '@cockpit/core/api/errors';
import { UnreachableError } from '../api';

const RETRY_MS = { first: 1_000, longest: 30_000 };

/** The refusals that the device makes itself. The outbox has their words. */
export const ownRefusals = { tooOld: 'edit_too_old', keptFailing: 'edit_kept_failing' } as const;

/** How long an edit may keep failing in a way that looks like a bug before it makes way for the others. */
export const FAULT_PATIENCE_MS = 60_000;

export type Failure = 'refused' | 'signedOut' | 'temporary' | 'fault';

export function classifyFailure(error: unknown): Failure {
  if (error instanceof UnreachableError) return 'temporary';
  if (!(error instanceof ApiError) || error.status === 500) return 'fault';
  if (error.status === 401) return 'signedOut';
  return error.status > 500 || error.status === 429 || error.status === 408 ? 'temporary' : 'refused';
}

export function retryDelay(failuresInARow: number, error: unknown): number {
  const askedMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1_000 : 0;
  return Math.max(askedMs, Math.min(RETRY_MS.first * 2 ** failuresInARow, RETRY_MS.longest));
}
