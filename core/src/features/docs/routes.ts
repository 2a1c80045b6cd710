import { forbidden } from '../../api/errors';
import { route } from '../../api/route';
import { decisionFields, mayDeleteDoc } from '../../rules/docs';
import { limits } from '../../rules/limits';
import {
  docSaveRequest,
  docSchema,
  docSummarySchema,
  docViewSchema,
  newDocRequest,
  savedDocSchema,
  type DocSummary,
} from '../../schemas/docs';
import { byId, id } from '../../schemas/fields';
import { pageOf, pageRequest } from '../../schemas/pages';
import { listPage } from '../../store/paging';
import { forgetMentionsOf } from '../activity/forget';
import { checkLink, requireInProject, requireProject } from '../projects/lookup';
import { saveDoc } from './saveDoc';

const SUMMARY_COLUMNS = docSummarySchema.keyof().options;
const LAST_UPDATED_FIRST = [
  ['updatedAt', 'desc'],
  ['seq', 'desc'],
] as const;

export const docRoutes = {
  'GET /docs': route({
    summary: 'A project’s docs without their bodies, last updated first',
    access: 'member',
    input: pageRequest.extend({ projectId: id, kind: docSchema.shape.kind.optional() }),
    output: pageOf(docSummarySchema),
    async run(context, { projectId, kind, ...request }) {
      await requireProject(context, projectId, 'projectId');
      return listPage<DocSummary>(
        { list: (query) => context.store.docs.pick(SUMMARY_COLUMNS, query) },
        { where: { projectId, kind }, orderBy: LAST_UPDATED_FIRST },
        request,
      );
    },
  }),

  'GET /docs/:id': route({
    summary: 'One doc, with its latest conflicted copies',
    access: 'member',
    input: byId,
    output: docViewSchema,
    async run(context, input) {
      const { docs } = context.store;
      const doc = await requireInProject(context, docs, input.id);
      const conflictedCopies = await docs.pick(SUMMARY_COLUMNS, {
        where: { conflictOfId: doc.id },
        orderBy: LAST_UPDATED_FIRST,
        limit: limits.pageSize.usual,
      });
      return { ...doc, conflictedCopies };
    },
  }),

  'POST /docs': route({
    summary: 'Write a spec, note or decision',
    access: 'member',
    input: newDocRequest,
    output: docSchema,
    status: 201,
    async run(context, { id: docId, ...fields }) {
      const { store, user, stamp, now } = context;
      await requireProject(context, fields.projectId, 'projectId');
      await checkLink(store.releases, fields.releaseId, fields.projectId, 'releaseId');
      return store.docs.insert({
        ...stamp(docId),
        ...fields,
        ...decisionFields(fields),
        revision: 1,
        writer: '',
        writerSince: 0,
        conflictOfId: null,
        createdBy: user.id,
        updatedAt: now,
        updatedBy: user.id,
      });
    },
  }),

  'PATCH /docs/:id': route({
    summary: 'Save a doc. A body that someone else changed meanwhile stays, and this one becomes a copy',
    access: 'member',
    input: docSaveRequest,
    output: savedDocSchema,
    run: saveDoc,
  }),

  'DELETE /docs/:id': route({
    summary: 'Delete a doc. Its conflicted copies stay as docs of their own',
    access: 'member',
    input: byId,
    output: null,
    async run(context, input) {
      const { store, member } = context;
      const doc = await requireInProject(context, store.docs, input.id);
      if (!mayDeleteDoc(member, doc)) throw forbidden('lead_only', 'Only a Lead can delete a doc');
      await store.designs.updateWhere({ projectId: doc.projectId, specDocId: doc.id }, { specDocId: null });
      await store.docs.updateWhere({ conflictOfId: doc.id }, { conflictOfId: null });
      await forgetMentionsOf(context, [doc.id]);
      await store.docs.remove({ id: doc.id });
    },
  }),
};
