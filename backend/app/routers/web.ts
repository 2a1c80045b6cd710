import { notFound } from '@cockpit/core/api/errors';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { isPageAddress } from '../services/webPage';

// These carry a hash of their content in their names.
const HASHED_FILES = /[\\/]assets[\\/][^\\/]+$/;

/** Serves the web build, with its page for any address that the app routes itself. */
export async function serveWebBuild(app: FastifyInstance, folder: string | undefined): Promise<void> {
  if (folder) {
    await app.register(fastifyStatic, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, file) =>
        response.setHeader(
          'cache-control',
          HASHED_FILES.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && isPageAddress(request.url);
    if (!folder || !isPage) throw notFound();
    return reply.sendFile('index.html');
  });
}
