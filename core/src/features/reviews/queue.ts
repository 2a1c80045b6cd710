import type { MemberContext } from '../../api/context';
import type { ReviewItem } from '../../schemas/reviews';

export async function readReviewQueue(
  { store, user }: MemberContext,
  projectIds: string[],
): Promise<ReviewItem[]> {
  const builds = await store.builds.list({
    where: { reviewerId: user.id, status: 'in_review', deletedAt: null, projectId: { in: projectIds } },
  });
  return builds.map(({ id, projectId, version, buildNumber, handedAt, createdAt }) => ({
    id,
    type: 'build',
    projectId,
    title: `${version} (${buildNumber})`,
    waitingSince: handedAt ?? createdAt,
  }));
}
