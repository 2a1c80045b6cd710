import type { MemberContext } from '../../api/context';
import { digestKinds, netChanges } from '../../rules/digest';
import { limits } from '../../rules/limits';
import type { Digest, DigestMark } from '../../schemas/history';
import { NEWEST_FIRST } from '../../store/paging';
import { openProjectIds } from '../projects/lookup';

export const DIGEST_ENTRIES = 100;

async function newestSeqOfTeammates({ store, member }: MemberContext): Promise<number> {
  const current = await store.members.pick(['id'], { where: { id: { not: member.id }, leftAt: null } });
  const lastToLeave = await store.members.pick(['id'], {
    where: { leftAt: { not: null } },
    orderBy: [['leftAt', 'desc']],
    limit: limits.teamMembers,
  });
  let newest = 0;
  for (const { id } of [...current, ...lastToLeave]) {
    const [entry] = await store.history.pick(['seq'], {
      where: { actorId: id },
      orderBy: NEWEST_FIRST,
      limit: 1,
    });
    newest = Math.max(newest, entry?.seq ?? 0);
  }
  return newest;
}

/** Read by `seq` and not by time, so an edit that waited offline is still news when it arrives. */
export async function readDigest(context: MemberContext): Promise<Digest> {
  const { store, member } = context;
  const seenSeq = (await store.digestMarks.get(member.id))?.throughSeq ?? member.seq;
  // Starting from the teammates' newest entry skips the caller's own, which for someone alone is all history.
  const newest = await newestSeqOfTeammates(context);
  const entries = await store.history.list({
    where: {
      seq: { gt: seenSeq, lte: newest },
      kind: { in: digestKinds },
      actorId: { not: member.id },
      projectId: { in: await openProjectIds(context) },
    },
    orderBy: NEWEST_FIRST,
    limit: DIGEST_ENTRIES + 1,
  });
  return {
    items: netChanges(entries.slice(0, DIGEST_ENTRIES)),
    hasMore: entries.length > DIGEST_ENTRIES,
    throughSeq: entries[0]?.seq ?? seenSeq,
  };
}

/** The mark only moves forward, and never past the present, so a late dismissal can't hide or revive news. */
export async function dismissDigest(
  { store, member, stamp }: MemberContext,
  requested: number,
): Promise<DigestMark> {
  const fresh = stamp(member.id);
  const mark = await store.digestMarks.get(member.id);
  const throughSeq = Math.max(Math.min(requested, fresh.seq), mark?.throughSeq ?? member.seq);
  return mark
    ? store.digestMarks.update(mark, { throughSeq })
    : store.digestMarks.insert({ ...fresh, throughSeq });
}
