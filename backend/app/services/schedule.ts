import type { FastifyInstance } from 'fastify';

/** Runs a job once the server listens, then again so long after each run. Closing waits for a run to end. */
export function repeatWhileServing(
  app: FastifyInstance,
  name: string,
  pauseMs: number,
  job: () => Promise<void>,
): void {
  let timer: NodeJS.Timeout | undefined;
  let running = Promise.resolve();

  function run(): void {
    running = job()
      .catch((err: unknown) => app.log.warn({ err, job: name }, 'job failed'))
      .then(() => void (timer = setTimeout(run, pauseMs).unref()));
  }

  app.server.once('listening', run);
  app.addHook('onClose', async () => {
    await running;
    clearTimeout(timer);
  });
}
