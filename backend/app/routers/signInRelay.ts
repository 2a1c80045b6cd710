import type { FastifyInstance } from 'fastify';
import type { RouterOptions } from './options';

export async function signInRelayRouter(_app: FastifyInstance, _options: RouterOptions): Promise<void> {}
