import type { TeamScope } from '../../api/context';
import { route } from '../../api/route';
import {
  designFieldsSchema,
  designItemSchema,
  designViewSchema,
  newDesignRequest,
  type DesignFields,
} from '../../schemas/designs';
import { byId, id } from '../../schemas/fields';
import { pageOf, pageRequest } from '../../schemas/pages';
import { listPage, NEWEST_FIRST } from '../../store/paging';
import { forgetMentionsOf } from '../activity/forget';
import { checkLink, requireInProject, requireProject } from '../projects/lookup';
import { claimImage, removeImage } from './images';
import { pinRoutes } from './pinRoutes';

async function checkLinks(
  { store }: TeamScope,
  projectId: string,
  fields: Partial<DesignFields>,
): Promise<void> {
  await checkLink(store.docs, fields.specDocId, projectId, 'specDocId');
  await checkLink(store.releases, fields.releaseId, projectId, 'releaseId');
}

export const designRoutes = {
  ...pinRoutes,

  'GET /designs': route({
    summary: 'A project’s designs, newest first',
    access: 'member',
    input: pageRequest.extend({ projectId: id }),
    output: pageOf(designItemSchema),
    async run(context, { projectId, ...request }) {
      await requireProject(context, projectId, 'projectId');
      return listPage(context.store.designs, { where: { projectId }, orderBy: NEWEST_FIRST }, request);
    },
  }),

  'GET /designs/:id': route({
    summary: 'One design, with its pins',
    access: 'member',
    input: byId,
    output: designViewSchema,
    async run(context, input) {
      const design = await requireInProject(context, context.store.designs, input.id);
      return { ...design, pins: await context.store.pins.list({ where: { designItemId: design.id } }) };
    },
  }),

  'POST /designs': route({
    summary: 'Add a design, from an image sent to POST /uploads',
    access: 'member',
    input: newDesignRequest,
    output: designItemSchema,
    status: 201,
    async run(context, { id: designId, ...fields }) {
      await requireProject(context, fields.projectId, 'projectId');
      await checkLinks(context, fields.projectId, fields);
      return context.store.designs.insert({
        ...context.stamp(designId),
        ...fields,
        ...(await claimImage(context, fields)),
        createdBy: context.user.id,
      });
    },
  }),

  'PATCH /designs/:id': route({
    summary: 'Change a design’s title, spec or release',
    access: 'member',
    input: designFieldsSchema.partial().extend({ id }),
    output: designItemSchema,
    async run(context, { id: designId, ...changes }) {
      const design = await requireInProject(context, context.store.designs, designId);
      await checkLinks(context, design.projectId, changes);
      return context.store.designs.update(design, changes);
    },
  }),

  'DELETE /designs/:id': route({
    summary: 'Delete a design with its image and pins',
    access: 'lead',
    input: byId,
    output: null,
    async run(context, input) {
      const { store } = context;
      const design = await requireInProject(context, store.designs, input.id);
      await store.pins.remove({ designItemId: design.id });
      await removeImage(context, design.imageUrl);
      await forgetMentionsOf(context, [design.id]);
      await store.designs.remove({ id: design.id });
    },
  }),
};
