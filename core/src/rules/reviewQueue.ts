import type { Build } from '../schemas/builds';
import type { ChangeRequest } from '../schemas/changeRequests';
import type { ReviewItem } from '../schemas/reviews';
import { buildLabel } from './builds';

export function buildReview(build: Build): ReviewItem {
  const { id, projectId, handedAt, createdAt } = build;
  return {
    id,
    type: 'build',
    projectId,
    title: buildLabel(build),
    waitingSince: handedAt ?? createdAt,
    build,
  };
}

export function requestReview(changeRequest: ChangeRequest): ReviewItem {
  const { id, projectId, title, proposedAt, createdAt } = changeRequest;
  return {
    id,
    type: 'change_request',
    projectId,
    title,
    waitingSince: proposedAt ?? createdAt,
    changeRequest,
  };
}

export function longestWaitingFirst(a: ReviewItem, b: ReviewItem): number {
  return Date.parse(a.waitingSince) - Date.parse(b.waitingSince);
}
