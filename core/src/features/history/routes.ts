import { route } from '../../api/route';
import { nothing } from '../../schemas/fields';
import {
  digestMarkSchema,
  digestSchema,
  dismissDigestRequest,
  historyEntrySchema,
  historyRequest,
} from '../../schemas/history';
import { pageOf } from '../../schemas/pages';
import { listPage, NEWEST_FIRST } from '../../store/paging';
import { openProjectIds, requireInProject } from '../projects/lookup';
import { dismissDigest, readDigest } from './digest';

export const historyRoutes = {
  'GET /history': route({
    summary: 'What happened to one item, or in a sprint or on one of its days, newest first',
    access: 'member',
    input: historyRequest,
    output: pageOf(historyEntrySchema),
    async run(context, { refId, sprintId, day, kinds, ...request }) {
      const { store } = context;
      if (sprintId) await requireInProject(context, store.sprints, sprintId, 'sprintId');
      const projectId = sprintId ? undefined : { in: await openProjectIds(context) };
      const where = { refId, sprintId, day, projectId, kind: kinds && { in: kinds } };
      return listPage(store.history, { where, orderBy: NEWEST_FIRST }, request);
    },
  }),

  'GET /digest': route({
    summary: 'What teammates changed since the caller last dismissed the digest',
    access: 'member',
    input: nothing,
    output: digestSchema,
    run: readDigest,
  }),

  'POST /digest/dismiss': route({
    summary: 'Mark the digest as read, on all of the caller’s devices',
    access: 'member',
    input: dismissDigestRequest,
    output: digestMarkSchema,
    run: (context, { throughSeq }) => dismissDigest(context, throughSeq),
  }),
};
