import * as z from 'zod';
import type { MemberContext } from '../../api/context';
import { conflict } from '../../api/errors';
import { route } from '../../api/route';
import { dayInZone } from '../../rules/dates';
import { plannedRelease, releaseEdit, releaseMoveProblem, releaseTransition } from '../../rules/releases';
import { versionKey } from '../../rules/versions';
import { byId, id } from '../../schemas/fields';
import { pageOf, pageRequest } from '../../schemas/pages';
import {
  newReleaseRequest,
  releaseChangesSchema,
  releaseSchema,
  releaseState,
  releaseViewSchema,
  timelineEntrySchema,
  type Release,
} from '../../schemas/releases';
import { forgetMentionsOf } from '../activity/forget';
import { atServerTime, notBefore } from '../history/dating';
import { recordHistory } from '../history/record';
import { requireInProject, requireProject } from '../projects/lookup';
import { readTimeline } from './timeline';
import { findNextRelease, readReleaseView } from './view';

async function checkVersionIsFree(
  { store }: MemberContext,
  projectId: string,
  version: string,
  ownId?: string,
): Promise<void> {
  const twin = await store.releases.first({ where: { projectId, versionKey: versionKey(version) } });
  if (twin && twin.id !== ownId) {
    throw conflict('duplicate_version', `This project already has release ${twin.version}`, 'version');
  }
}

async function recordChange(
  context: MemberContext,
  field: 'state' | 'targetDate',
  before: Release,
  after: Release,
): Promise<void> {
  if (before[field] === after[field]) return;
  await recordHistory(context, context.team.timeZone, [
    {
      kind: field === 'state' ? 'release_state' : 'release_moved',
      refType: 'release',
      refId: after.id,
      projectId: after.projectId,
      title: after.version,
      before: before[field],
      after: after[field],
    },
  ]);
}

export const releaseRoutes = {
  'GET /releases': route({
    summary: 'A project’s releases in timeline order, each with its progress',
    access: 'member',
    input: pageRequest.extend({ projectId: id, state: releaseState.optional() }),
    output: pageOf(timelineEntrySchema).and(z.object({ total: z.number() })),
    async run(context, { projectId, state, ...request }) {
      await requireProject(context, projectId, 'projectId');
      return readTimeline(context, { projectId, state }, request);
    },
  }),

  'GET /releases/:id': route({
    summary: 'A release with its path: the docs, designs, changes, tasks, builds and bugs tied to it',
    access: 'member',
    input: byId,
    output: releaseViewSchema,
    run: async (context, input) =>
      readReleaseView(context, await requireInProject(context, context.store.releases, input.id)),
  }),

  'GET /next-release': route({
    summary: 'The unshipped release that is due first, in one project or in any',
    access: 'member',
    input: z.object({ projectId: id.optional() }),
    output: z.object({ release: releaseViewSchema.nullable() }),
    async run(context, { projectId }) {
      if (projectId) await requireProject(context, projectId, 'projectId');
      const release = await findNextRelease(context, projectId);
      return { release: release && (await readReleaseView(context, release)) };
    },
  }),

  'POST /releases': route({
    summary: 'Plan a release',
    access: 'lead',
    input: newReleaseRequest,
    output: releaseSchema,
    status: 201,
    async run(context, { id: releaseId, projectId, ...plan }) {
      await requireProject(context, projectId, 'projectId');
      await checkVersionIsFree(context, projectId, plan.version);
      return context.store.releases.insert({
        ...context.stamp(releaseId),
        projectId,
        ...plannedRelease(plan),
      });
    },
  }),

  'PATCH /releases/:id': route({
    summary: 'Rename a release, move its date or edit its notes',
    access: 'lead',
    input: releaseChangesSchema.extend({ id }),
    output: releaseSchema,
    async run(context, { id: releaseId, ...changes }) {
      const release = await requireInProject(context, context.store.releases, releaseId);
      if (changes.version) await checkVersionIsFree(context, release.projectId, changes.version, release.id);
      if (release.state === 'shipped' && changes.targetDate && changes.targetDate !== release.targetDate) {
        throw conflict('release_shipped', 'A shipped release keeps its target date', 'targetDate');
      }
      const changed = await context.store.releases.update(release, releaseEdit(release, changes));
      await recordChange(notBefore(context, release), 'targetDate', release, changed);
      return changed;
    },
  }),

  'POST /releases/:id/state': route({
    summary: 'Move a release between planned and in review, or ship it',
    access: 'lead',
    input: z.object({ id, state: releaseState }),
    output: releaseSchema,
    async run(context, { id: releaseId, state }) {
      const { store, team, now } = context;
      const release = await requireInProject(context, store.releases, releaseId);
      const problem = releaseMoveProblem(release.state, state);
      if (problem) throw conflict('release_direction', problem, 'state');
      const moment = { at: now, day: dayInZone(now, team.timeZone) };
      const moved = await store.releases.update(release, releaseTransition(release, state, moment));
      await recordChange(atServerTime(context), 'state', release, moved);
      return moved;
    },
  }),

  'DELETE /releases/:id': route({
    summary: 'Delete a release. What was tied to it stays, untied',
    access: 'lead',
    input: byId,
    output: null,
    async run(context, { id: releaseId }) {
      const { store } = context;
      await requireInProject(context, store.releases, releaseId);
      for (const table of [store.tasks, store.changeRequests, store.docs, store.designs, store.bugs]) {
        await table.updateWhere({ releaseId }, { releaseId: null });
      }
      await store.history.remove({ refId: releaseId, refType: 'release' });
      await forgetMentionsOf(context, [releaseId]);
      await store.releases.remove({ id: releaseId });
    },
  }),
};
