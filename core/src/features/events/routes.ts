import * as z from 'zod';
import { ApiError, conflict } from '../../api/errors';
import { route } from '../../api/route';
import { eventEdit, scheduledEvent } from '../../rules/events';
import { limits } from '../../rules/limits';
import { agendaEventSchema, eventPlanSchema, newEventRequest, sprintEventSchema } from '../../schemas/events';
import { byId, id } from '../../schemas/fields';
import { pageOf, pageRequest } from '../../schemas/pages';
import { listPage, SOONEST_FIRST } from '../../store/paging';
import { openProjectIds, requireInProject } from '../projects/lookup';
import { cancelEvent, recordEventChange } from './changes';

export const eventRoutes = {
  'GET /events': route({
    summary: 'The agenda: every review and demo that has not ended, soonest first',
    access: 'member',
    input: pageRequest,
    output: pageOf(agendaEventSchema),
    async run(context, request) {
      const { store, now } = context;
      const where = {
        endsAt: { gt: now },
        cancelledAt: null,
        projectId: { in: await openProjectIds(context) },
      };
      const page = await listPage(
        store.events,
        {
          where,
          orderBy: SOONEST_FIRST,
        },
        request,
      );
      const sprints = await store.sprints.pick(['id', 'name'], {
        where: { id: { in: page.items.map(({ sprintId }) => sprintId) } },
      });
      const names = new Map(sprints.map((sprint) => [sprint.id, sprint.name]));
      return {
        ...page,
        items: page.items.map((event) => ({ ...event, sprintName: names.get(event.sprintId) ?? '' })),
      };
    },
  }),

  'POST /events/lookup': route({
    summary: 'The named events as they now are, cancelled ones too. An id that is out of reach is left out',
    access: 'member',
    readOnly: true,
    input: z.object({
      ids: z.array(id).max(limits.pageSize.max, `Ask for ${limits.pageSize.max} events or fewer`),
    }),
    output: z.object({ items: z.array(sprintEventSchema) }),
    run: async (context, { ids }) => ({
      items: await context.store.events.list({
        where: { id: { in: ids }, projectId: { in: await openProjectIds(context) } },
      }),
    }),
  }),

  'POST /events': route({
    summary: 'Schedule a review or demo',
    access: 'lead',
    input: newEventRequest,
    output: sprintEventSchema,
    status: 201,
    async run(context, { id: eventId, sprintId, ...plan }) {
      const { store } = context;
      const { projectId } = await requireInProject(context, store.sprints, sprintId, 'sprintId');
      if ((await store.events.count({ sprintId, cancelledAt: null })) >= limits.sprintEvents) {
        throw conflict('too_many', `A sprint holds up to ${limits.sprintEvents} reviews and demos`);
      }
      const event = await store.events.insert({
        ...context.stamp(eventId),
        projectId,
        sprintId,
        ...scheduledEvent(plan),
      });
      await recordEventChange(context, event, { kind: 'event_scheduled', after: event.startsAt });
      return event;
    },
  }),

  'PATCH /events/:id': route({
    summary: 'Move or rename a review or demo',
    access: 'lead',
    input: eventPlanSchema.partial().extend({ id }),
    output: sprintEventSchema,
    async run(context, { id: eventId, ...changes }) {
      const event = await requireInProject(context, context.store.events, eventId);
      if (event.cancelledAt) throw new ApiError(404, 'event_cancelled', `${event.title} was cancelled`);
      const changed = await context.store.events.update(event, eventEdit(event, changes));
      if (changed.startsAt !== event.startsAt) {
        await recordEventChange(context, changed, {
          kind: 'event_moved',
          before: event.startsAt,
          after: changed.startsAt,
        });
      }
      return changed;
    },
  }),

  'DELETE /events/:id': route({
    summary: 'Cancel a review or demo',
    access: 'lead',
    input: byId,
    output: null,
    run: async (context, input) =>
      cancelEvent(context, await requireInProject(context, context.store.events, input.id)),
  }),
};
