import { createHash } from 'node:crypto';
import { dispatch } from '@cockpit/core/api/dispatch';
import { invalid } from '@cockpit/core/api/errors';
import { route, type Route } from '@cockpit/core/api/route';
import { checkImageInReach, uploadRoute } from '@cockpit/core/features/designs/images';
import { imageTooLarge } from '@cockpit/core/rules/designs';
import { limits } from '@cockpit/core/rules/limits';
import { imageRequest, pictureSchema, type Picture } from '@cockpit/core/schemas/designs';
import { nothing } from '@cockpit/core/schemas/fields';
import { fastifyMultipart } from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { cookieToken } from '../services/credentials';
import { toPicture } from '../services/images/pictures';
import { createSmallPictures } from '../services/images/smallPictures';
import { requestEnvelope } from './envelope';
import type { RouterOptions } from './options';

const UPLOAD = 'POST /uploads';

const IMAGE_HEADERS = {
  // An image never changes. Varying by credentials keeps it from the next person who signs in on the device.
  'cache-control': 'private, max-age=31536000, immutable',
  vary: 'authorization, cookie',
  'content-security-policy': "default-src 'none'; sandbox",
  'cross-origin-resource-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
};

const senderCheck = route({
  summary: 'Turns a stranger away before the file is read',
  access: 'member',
  readOnly: true,
  input: nothing,
  output: null,
  run: async () => undefined,
});

function createImageRoute(): Route {
  const smallPicture = createSmallPictures();
  return route({
    summary: 'An image that the team uploaded',
    access: 'member',
    input: imageRequest,
    output: pictureSchema,
    async run(context, { id, size }) {
      await checkImageInReach(context, id);
      const load = (): Promise<Picture> => context.store.images.require(id);
      return size === 'small' ? smallPicture(`${context.team.id} ${id}`, load) : load();
    },
  });
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file().catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) throw imageTooLarge();
  if (!bytes || part?.fieldname !== 'file') {
    throw invalid('file', 'Send the image as multipart form data, in a field named file');
  }
  return bytes;
}

export async function uploadsRouter(app: FastifyInstance, { ports, settings }: RouterOptions): Promise<void> {
  await app.register(fastifyMultipart, {
    limits: { fileSize: limits.imageBytes, files: 1, fields: 10, fieldSize: limits.note },
  });

  app.post('/uploads', async (request, reply) => {
    const envelope = { ...requestEnvelope(settings, request), route: UPLOAD };
    await dispatch(ports, senderCheck, { ...envelope, input: {} });
    const bytes = await readUpload(request);
    const { status, body } = await dispatch(ports, uploadRoute(await toPicture(bytes)), {
      ...envelope,
      admit: undefined,
      input: { digest: createHash('sha256').update(bytes).digest('hex') },
    });
    return reply.code(status).header('cache-control', 'no-store').send(body);
  });

  const imageRoute = createImageRoute();
  app.get('/uploads/:id', async (request, reply) => {
    const envelope = requestEnvelope(settings, request);
    const { body } = await dispatch(ports, imageRoute, {
      ...envelope,
      // An img element sends no header, so here the cookie counts without one.
      token: envelope.token ?? cookieToken(request.headers),
      route: 'GET /uploads/:id',
      input: { ...(request.query as object), ...(request.params as object) },
    });
    const { contentType, bytes } = body as Picture;
    return reply.headers(IMAGE_HEADERS).type(contentType).send(bytes);
  });
}
