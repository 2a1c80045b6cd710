import { conflict, forbidden } from '../../api/errors';
import { route } from '../../api/route';
import { projectRoom } from '../../ports/events';
import { canDeleteWriting } from '../../rules/authorship';
import { limits } from '../../rules/limits';
import { designCommentSchema, newPinRequest } from '../../schemas/designs';
import { byId } from '../../schemas/fields';
import { requireInProject } from '../projects/lookup';

export const pinRoutes = {
  'POST /pins': route({
    summary: 'Pin a comment on a design, at fractions of its width and height',
    access: 'member',
    input: newPinRequest,
    output: designCommentSchema,
    status: 201,
    async run(context, { id, ...fields }) {
      const { store, team, user, events, stamp } = context;
      const { designItemId } = fields;
      const { projectId } = await requireInProject(context, store.designs, designItemId, 'designItemId');
      if ((await store.pins.count({ designItemId })) >= limits.designPins) {
        throw conflict('too_many', `A design holds up to ${limits.designPins} pins`);
      }
      const pin = await store.pins.insert({
        ...stamp(id),
        ...fields,
        projectId,
        authorId: user.id,
        resolved: false,
      });
      events.publish([projectRoom(team.id, projectId)], 'pin:new', pin);
      return pin;
    },
  }),

  'PATCH /pins/:id': route({
    summary: 'Resolve or reopen a pin',
    access: 'member',
    input: designCommentSchema.pick({ id: true, resolved: true }),
    output: designCommentSchema,
    async run(context, { id, resolved }) {
      const { pins } = context.store;
      return pins.update(await requireInProject(context, pins, id), { resolved });
    },
  }),

  'DELETE /pins/:id': route({
    summary: 'Delete a pin, as its author or a Lead',
    access: 'member',
    input: byId,
    output: null,
    async run(context, { id }) {
      const pin = await requireInProject(context, context.store.pins, id);
      if (!canDeleteWriting(pin, context.member)) {
        throw forbidden('not_author', 'Only its author or a Lead can delete a comment');
      }
      await context.store.pins.remove({ id });
    },
  }),
};
