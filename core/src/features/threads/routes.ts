import type { MemberContext } from '../../api/context';
import { forbidden, notFound } from '../../api/errors';
import { route } from '../../api/route';
import { projectRoom } from '../../ports/events';
import { canDeleteWriting } from '../../rules/authorship';
import { byId, id } from '../../schemas/fields';
import { pageOf, pageRequest } from '../../schemas/pages';
import {
  linkTargetSchema,
  linkType,
  newMessageRequest,
  threadMessageSchema,
  threadSchema,
  type ThreadMessage,
} from '../../schemas/threads';
import { listPage, NEWEST_FIRST, OLDEST_FIRST } from '../../store/paging';
import { requireInProject, requireProject } from '../projects/lookup';
import { listLinkTargets } from './linkTargets';

async function linkedTitle(
  { store }: MemberContext,
  { projectId, linkType: type, linkId }: Pick<ThreadMessage, 'projectId' | 'linkType' | 'linkId'>,
): Promise<string | null> {
  if (!type || !linkId) return null;
  const [target] = (await listLinkTargets(store, type, { projectId, id: linkId }, {})).items;
  if (!target) throw notFound('linkId');
  return target.title;
}

export const threadRoutes = {
  'GET /threads': route({
    summary: 'Each project’s thread, with its last message',
    access: 'member',
    input: pageRequest,
    output: pageOf(threadSchema),
    async run({ store }, request) {
      const page = await listPage(
        store.projects,
        { where: { archived: false }, orderBy: OLDEST_FIRST },
        request,
      );
      const items = page.items.map(async (project) => ({
        id: project.id,
        name: project.name,
        lastMessage: await store.messages.first({ where: { projectId: project.id }, orderBy: NEWEST_FIRST }),
      }));
      return { ...page, items: await Promise.all(items) };
    },
  }),

  'GET /messages': route({
    summary: 'A project’s messages, newest first',
    access: 'member',
    input: pageRequest.extend({ projectId: id }),
    output: pageOf(threadMessageSchema),
    async run(context, { projectId, ...request }) {
      await requireProject(context, projectId, 'projectId');
      return listPage(context.store.messages, { where: { projectId }, orderBy: NEWEST_FIRST }, request);
    },
  }),

  'POST /messages': route({
    summary: 'Post in a project’s thread. The socket’s `message:send` does the same.',
    access: 'member',
    input: newMessageRequest,
    output: threadMessageSchema,
    status: 201,
    async run(context, { id: messageId, ...draft }) {
      await requireProject(context, draft.projectId, 'projectId');
      const message = await context.store.messages.insert({
        ...context.stamp(messageId),
        ...draft,
        authorId: context.user.id,
        linkTitle: await linkedTitle(context, draft),
        // A thread reads in the order that the team saw it, so a message that waited is dated on arrival.
        sentAt: context.now,
      });
      context.events.publish([projectRoom(context.team.id, draft.projectId)], 'message:new', message);
      return message;
    },
  }),

  'DELETE /messages/:id': route({
    summary: 'Delete one’s own message. A Lead can delete any.',
    access: 'member',
    input: byId,
    output: null,
    async run(context, input) {
      const message = await requireInProject(context, context.store.messages, input.id);
      if (!canDeleteWriting(message, context.member)) {
        throw forbidden('not_author', 'Only its author or a Lead can delete a message');
      }
      await context.store.messages.remove({ id: message.id });
    },
  }),

  'GET /link-targets': route({
    summary: 'Items of one type that a message can link, newest first',
    access: 'member',
    input: pageRequest.extend({ projectId: id, type: linkType }),
    output: pageOf(linkTargetSchema),
    async run(context, { projectId, type, ...request }) {
      await requireProject(context, projectId, 'projectId');
      return listLinkTargets(context.store, type, { projectId }, request);
    },
  }),
};
