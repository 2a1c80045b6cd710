import type { Doc, DocSummary } from '../schemas/docs';
import type { Member } from '../schemas/teams';

export const docKinds = ['spec', 'note', 'decision'] as const;
export const decisionStatuses = ['proposed', 'accepted', 'superseded'] as const;

type DecisionFields = Pick<Doc, 'decisionStatus' | 'decidedAt'>;

/** Only a decision has a status and a date, and it always has a status. */
export function decisionFields(doc: Pick<Doc, 'kind'> & Partial<DecisionFields>): DecisionFields {
  if (doc.kind !== 'decision') return { decisionStatus: null, decidedAt: null };
  return { decisionStatus: doc.decisionStatus ?? 'proposed', decidedAt: doc.decidedAt ?? null };
}

/** Leads delete any doc. Whoever's save made a conflicted copy may discard that copy. */
export function mayDeleteDoc(
  member: Pick<Member, 'userId' | 'role'>,
  doc: Pick<DocSummary, 'conflictOfId' | 'createdBy'>,
): boolean {
  return member.role === 'lead' || (doc.conflictOfId !== null && doc.createdBy === member.userId);
}

/** The schemes that a link in a doc may open. */
export function isSafeLink(url: string): boolean {
  return /^(https?:\/\/|mailto:)/i.test(url);
}
