import { DAY_MS, shiftInstant, type Instant } from './dates';
import { limits } from './limits';
import { searchable } from './searchable';

/** Project Home's sections, from idea to release. */
export const workflowSections = ['designs', 'builds', 'docs', 'qa', 'changeRequests', 'releases'] as const;
export type WorkflowSection = (typeof workflowSections)[number];

export function restorableUntil(archivedAt: Instant): Instant {
  return shiftInstant(archivedAt, limits.archiveDays * DAY_MS);
}

/** `Ferry app` gives `FA` and `Checkout` gives `CHE`. It is empty for a name without two Latin letters. */
export function suggestProjectKey(name: string): string {
  const words =
    searchable(name)
      .toUpperCase()
      .match(/[A-Z]+/g) ?? [];
  const key =
    words.length > 1
      ? words
          .map((word) => word[0])
          .join('')
          .slice(0, 5)
      : words.join('').slice(0, 3);
  return key.length >= 2 ? key : '';
}
