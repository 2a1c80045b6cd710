import type { Build } from '../schemas/builds';
import type { Instant } from './dates';

export const platformNames: Record<Build['platform'], string> = { ios: 'iOS', api: 'API' };

/** `iOS 1.2 (7)`. */
export function buildLabel({
  platform,
  version,
  buildNumber,
}: Pick<Build, 'platform' | 'version' | 'buildNumber'>): string {
  return `${platformNames[platform]} ${version} (${buildNumber})`;
}

export function hasResult({ status }: Pick<Build, 'status'>): boolean {
  return status === 'passed' || status === 'failed';
}

export function awaitsReviewBy(build: Pick<Build, 'status' | 'reviewerId'>, userId: string): boolean {
  return build.status === 'in_review' && build.reviewerId === userId;
}

export function handOver(reviewerId: string, at: Instant): Pick<Build, 'status' | 'reviewerId' | 'handedAt'> {
  return { status: 'in_review', reviewerId, handedAt: at };
}

/** A build as it starts out: uploaded, or in review when it names a reviewer. */
export function startingState(
  reviewerId: string | null | undefined,
  at: Instant,
): Pick<
  Build,
  'status' | 'reviewerId' | 'handedAt' | 'reviewNote' | 'reviewedAt' | 'supersededById' | 'deletedAt'
> {
  return {
    ...(reviewerId ? handOver(reviewerId, at) : { status: 'uploaded', reviewerId: null, handedAt: null }),
    reviewNote: null,
    reviewedAt: null,
    supersededById: null,
    deletedAt: null,
  };
}
