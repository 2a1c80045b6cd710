import type { Role } from '../schemas/teams';

/** Authors delete their own comments and messages, and Leads delete anything. */
export function canDeleteWriting(
  { authorId }: { authorId: string },
  person: { userId: string; role: Role },
): boolean {
  return person.role === 'lead' || person.userId === authorId;
}
