import type { MemberContext, TeamScope } from '../../api/context';
import { conflict, forbidden, notFound } from '../../api/errors';
import { awaitsReviewBy, buildLabel, handOver, hasResult } from '../../rules/builds';
import type { Build, BuildResult } from '../../schemas/builds';
import { recordActivity } from '../activity/record';
import { requireInProject } from '../projects/lookup';
import { checkMember } from '../teams/membership';
import { markSuperseded } from './numbering';

export async function requireBuild(scope: TeamScope, id: string, field?: string): Promise<Build> {
  const build = await requireInProject(scope, scope.store.builds, id, field);
  if (build.deletedAt) throw notFound(field);
  return build;
}

function checkNoResult(build: Build): void {
  if (hasResult(build)) throw conflict('build_settled', `${buildLabel(build)} has already ${build.status}`);
}

export async function handToReviewer(
  context: MemberContext,
  build: Build,
  reviewerId: string,
): Promise<Build> {
  await checkMember(context, reviewerId, 'reviewerId');
  checkNoResult(build);
  if (awaitsReviewBy(build, reviewerId)) return build;
  return context.store.builds.update(build, handOver(reviewerId, context.now));
}

export async function recordResult(
  context: MemberContext,
  { id, result, note }: BuildResult,
): Promise<Build> {
  const build = await requireBuild(context, id);
  if (!build.reviewerId && !hasResult(build))
    throw conflict('not_in_review', 'Hand this build to a reviewer first');
  if (build.reviewerId !== context.user.id)
    throw forbidden('not_reviewer', 'Only its reviewer can pass or fail a build');
  checkNoResult(build);

  await context.store.builds.update(build, {
    status: result,
    reviewNote: note || null,
    reviewedAt: context.now,
  });
  await markSuperseded(context, build);
  await recordActivity(context, {
    type: 'build_result',
    projectId: build.projectId,
    refId: id,
    summary: `Build ${result}: ${buildLabel(build)}`,
  });
  return context.store.builds.require(id);
}
