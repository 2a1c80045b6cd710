import * as z from 'zod';
import { route } from '../../api/route';
import { startingState } from '../../rules/builds';
import { versionKey } from '../../rules/versions';
import { buildResultRequest, buildSchema, buildSeriesSchema, newBuildRequest } from '../../schemas/builds';
import { byId, id } from '../../schemas/fields';
import { pageOf, pageRequest } from '../../schemas/pages';
import { listPage, NEWEST_FIRST } from '../../store/paging';
import { forgetMentionsOf } from '../activity/forget';
import { requireProject } from '../projects/lookup';
import { checkMember } from '../teams/membership';
import { checkNumberRises, markSuperseded, nextBuildNumber } from './numbering';
import { handToReviewer, recordResult, requireBuild } from './review';

export const buildRoutes = {
  'GET /builds': route({
    summary: 'A project’s builds, newest first',
    access: 'member',
    input: pageRequest.extend({ projectId: id, platform: buildSchema.shape.platform.optional() }),
    output: pageOf(buildSchema),
    async run(context, { projectId, platform, ...page }) {
      await requireProject(context, projectId, 'projectId');
      const where = { projectId, platform, deletedAt: null };
      return listPage(context.store.builds, { where, orderBy: NEWEST_FIRST }, page);
    },
  }),

  'GET /builds/:id': route({
    summary: 'One build',
    access: 'member',
    input: byId,
    output: buildSchema,
    run: (context, input) => requireBuild(context, input.id),
  }),

  'GET /next-build-number': route({
    summary: 'The number to suggest for a new build of a platform and version',
    access: 'member',
    input: buildSeriesSchema,
    output: buildSchema.pick({ buildNumber: true }),
    async run(context, series) {
      await requireProject(context, series.projectId, 'projectId');
      return { buildNumber: await nextBuildNumber(context, series) };
    },
  }),

  'POST /builds': route({
    summary: 'Add a build. Its number must exceed every earlier one of its platform and version.',
    access: 'member',
    input: newBuildRequest,
    output: buildSchema,
    status: 201,
    async run(context, { id: buildId, reviewerId, ...draft }) {
      await requireProject(context, draft.projectId, 'projectId');
      await checkMember(context, reviewerId, 'reviewerId');
      await checkNumberRises(context, draft);
      const build = await context.store.builds.insert({
        ...context.stamp(buildId),
        ...draft,
        ...startingState(reviewerId, context.now),
        versionKey: versionKey(draft.version),
        createdBy: context.user.id,
      });
      await markSuperseded(context, build);
      return build;
    },
  }),

  'POST /builds/:id/reviewer': route({
    summary: 'Hand a build to a reviewer, or on to another one',
    access: 'member',
    input: z.object({ id, reviewerId: id }),
    output: buildSchema,
    run: async (context, input) =>
      handToReviewer(context, await requireBuild(context, input.id), input.reviewerId),
  }),

  'POST /builds/:id/result': route({
    summary: 'Pass or fail a build that you are reviewing',
    access: 'member',
    input: buildResultRequest,
    output: buildSchema,
    run: recordResult,
  }),

  'DELETE /builds/:id': route({
    summary: 'Delete a build. Its number stays used.',
    access: 'lead',
    input: byId,
    output: null,
    async run(context, input) {
      const build = await requireBuild(context, input.id);
      await context.store.builds.update(build, { deletedAt: context.now });
      await markSuperseded(context, build);
      await forgetMentionsOf(context, [build.id]);
    },
  }),
};
