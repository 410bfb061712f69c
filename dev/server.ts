import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { buildApp } from '../server/src/app';
import { createCodeHasher } from '../server/src/auth/secrets';
import { authenticateRequest } from '../server/src/auth/sessions';
import { ENTITLEMENTS, updateEntitlement } from '../server/src/database/accounts';
import { createDatabase } from '../server/src/database/database';
import type { Dependencies } from '../server/src/dependencies';
import { openDirectoryMediaStore } from '../server/src/media/directoryMediaStore';
import { consoleMailer } from './backend/consoleMailer';
import { readDevConfig } from './backend/devConfig';
import { prepareDatabase } from './backend/devDatabases';
import { deleteObjectsWithoutContent, DEV_MEDIA_DIRECTORY } from './backend/devMediaDirectory';
import { loadDevPlaces } from './backend/devPlaces';
import { DEV_SERVER_PORT } from './ports';

const DEV_DATABASE_NAME = 'ridgenote_dev';

const entitlementBodySchema = z.object({
  entitlement: z.enum(ENTITLEMENTS),
  expiresAt: z.iso.datetime({ offset: true }).pipe(z.coerce.date()).nullable(),
});

/** Lets the fake billing service keep the server's record in step with its scenario. */
const registerDevRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  const schema = { body: entitlementBodySchema };
  app.put('/dev/entitlement', { schema }, async (request, reply) => {
    const account = await authenticateRequest(dependencies, request);
    const { entitlement, expiresAt } = request.body;
    await updateEntitlement(dependencies.database, account.email, entitlement, expiresAt);
    return reply.code(204).send();
  });
};

/** Returns the production API with the dev routes, and with CORS for the browser preview. */
export async function buildDevApp(
  dependencies: Dependencies,
  tilesDirectory?: string,
): Promise<FastifyInstance> {
  const app = await buildApp(dependencies, { log: { level: 'warn' }, tilesDirectory });
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['Content-Range', 'ETag', 'Retry-After'],
  });
  await app.register(registerDevRoutes, dependencies);
  return app;
}

/** Starts the dev backend. The places load in the background, because the first load is slow. */
export async function startDevServer(): Promise<void> {
  const config = readDevConfig();
  const database = createDatabase(await prepareDatabase(DEV_DATABASE_NAME));
  await deleteObjectsWithoutContent(database, DEV_MEDIA_DIRECTORY);
  const dependencies: Dependencies = {
    database,
    mailer: consoleMailer,
    mediaStore: await openDirectoryMediaStore(DEV_MEDIA_DIRECTORY),
    hashCode: createCodeHasher(),
    getNow: () => new Date(),
  };
  const app = await buildDevApp(dependencies, config.TILES_DIRECTORY);
  await app.listen({ host: config.HOST, port: DEV_SERVER_PORT });
  loadDevPlaces(database).catch((error: Error) => console.error(error.message));
}
