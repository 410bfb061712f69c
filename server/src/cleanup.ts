import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { listDueRemovals } from './database/mediaRemovals';
import { deleteExpiredWindows } from './database/rateLimitWindows';
import { deleteExpiredSessions } from './database/sessions';
import { deleteExpiredCodes } from './database/signInCodes';
import type { Dependencies } from './dependencies';
import { HOUR_MS } from './durations';
import { completeRemoval } from './media/completeRemoval';

const CLEANUP_INTERVAL_MS = HOUR_MS;

/** Deletes expired rows and unreferenced media. Several instances may run it at once. */
export async function runCleanup(
  dependencies: Dependencies,
  log: FastifyBaseLogger,
): Promise<void> {
  const { database } = dependencies;
  const now = dependencies.getNow();
  await deleteExpiredCodes(database, now);
  await deleteExpiredSessions(database, now);
  await deleteExpiredWindows(database, now);
  for (const storagePath of await listDueRemovals(database, now)) {
    await completeRemoval(dependencies, storagePath, log);
  }
}

/** Runs the cleanup when `app` starts listening, and then periodically until it closes. */
export function scheduleCleanup(app: FastifyInstance, dependencies: Dependencies): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  let lastRun = Promise.resolve();

  function startCleanup(): void {
    lastRun = runCleanup(dependencies, app.log).catch((error: unknown) =>
      app.log.error({ err: error }, 'cleanup failed'),
    );
  }

  app.addHook('onListen', async () => {
    startCleanup();
    timer = setInterval(startCleanup, CLEANUP_INTERVAL_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await lastRun;
  });
}
