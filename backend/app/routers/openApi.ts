import type { FastifyInstance } from 'fastify';
import { describeApi } from '../services/openApi';

export async function openApiRouter(app: FastifyInstance): Promise<void> {
  let document: string | undefined;
  app.get('/openapi.json', (_request, reply) =>
    reply.type('application/json').send((document ??= JSON.stringify(describeApi()))),
  );
}
