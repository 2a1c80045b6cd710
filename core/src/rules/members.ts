import type { Member } from '../schemas/teams';

/** A team with members always keeps a Lead, so this one can't step down, or leave others behind. */
export function isLastLead(member: Pick<Member, 'role'>, leadCount: number): boolean {
  return member.role === 'lead' && leadCount <= 1;
}
