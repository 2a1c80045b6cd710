import type { FastifyInstance } from 'fastify';
import type { RouterOptions } from './options';

export async function uploadsRouter(_app: FastifyInstance, _options: RouterOptions): Promise<void> {}
