import { ApiError } from '@cockpit/core/api/errors';
import { UnreachableError } from './api';
import { t } from './i18n';

/** An error whose message is already fit to show. */
export class ExplainedError extends Error {}

export function explainProblem(error: unknown): string {
  if (error instanceof ApiError || error instanceof ExplainedError) return error.message;
  return t(error instanceof UnreachableError ? 'common.problems.network' : 'common.problems.unexpected');
}
