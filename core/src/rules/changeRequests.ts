import type { ChangeRequest, ChangeRequestChanges } from '../schemas/changeRequests';
import type { Member } from '../schemas/teams';
import { limits } from './limits';
import { computePace, neededPace, toTenths, type PaceFacts } from './pace';

type Person = Pick<Member, 'userId' | 'role'>;
type Standing = Pick<ChangeRequest, 'state' | 'proposerId'>;

export const DRAFT_STATE = {
  state: 'draft',
  proposedAt: null,
  decidedBy: null,
  decidedAt: null,
  decidedOn: null,
  sprintId: null,
  taskId: null,
  revision: 1,
} as const satisfies Partial<ChangeRequest>;

export function isDecided({ state }: Pick<ChangeRequest, 'state'>): boolean {
  return state === 'approved' || state === 'rejected';
}

/** A draft is its proposer's alone, even against a Lead. */
export function canSeeRequest(request: Standing, userId: string): boolean {
  return request.state !== 'draft' || request.proposerId === userId;
}

export function canEditRequest(request: Standing, userId: string): boolean {
  return !isDecided(request) && request.proposerId === userId;
}

export function canDeleteRequest(request: Standing, { userId, role }: Person): boolean {
  return request.state === 'draft' ? request.proposerId === userId : role === 'lead';
}

/** A Lead decides, but their own request only when they are the team's only Lead. */
export function canDecideRequest(request: Standing, { userId, role }: Person, leadCount: number): boolean {
  return (
    request.state === 'proposed' && role === 'lead' && (request.proposerId !== userId || leadCount === 1)
  );
}

/** The fields that an edit sets. Changing what a Lead would be deciding on makes a new revision. */
export function requestEdit(request: ChangeRequest, changes: ChangeRequestChanges): Partial<ChangeRequest> {
  const isReworded = (['title', 'description', 'pointsDelta'] as const).some(
    (field) => changes[field] !== undefined && changes[field] !== request[field],
  );
  return isReworded ? { ...changes, revision: request.revision + 1 } : changes;
}

/** `+3`, `−2` or `0`. */
export function signedPoints(pointsDelta: number): string {
  return pointsDelta < 0 ? `−${-pointsDelta}` : `${pointsDelta > 0 ? '+' : ''}${pointsDelta}`;
}

export function fitsOneTask(points: number): boolean {
  return points >= 0 && points <= limits.taskPoints;
}

export interface Consequence {
  total: { before: number; after: number };
  /** Points a working day to finish on time, as shown. Null when no working day is left. */
  pace: { before: number; after: number } | null;
}

/** What approving a change in scope would do to a sprint today. */
export function consequenceOf(view: PaceFacts, pointsDelta: number): Consequence {
  const { total, remaining } = view.burndown;
  const { neededPace: before, workingDaysLeft } = computePace(view);
  const after = neededPace(remaining + pointsDelta, workingDaysLeft);
  return {
    total: { before: total, after: total + pointsDelta },
    pace: before === null || after === null ? null : { before: toTenths(before), after: toTenths(after) },
  };
}
