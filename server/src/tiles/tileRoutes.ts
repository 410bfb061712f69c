import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../http/ApiError';
import { readTileArchives } from './tileArchives';

interface TileOptions {
  tilesDirectory?: string;
}

const schema = { params: z.object({ name: z.string() }) };

export const registerTileRoutes: FastifyPluginAsyncZod<TileOptions> = async (
  app,
  { tilesDirectory },
) => {
  const archives = tilesDirectory ? await readTileArchives(tilesDirectory) : [];
  await app.register(fastifyStatic, { root: tilesDirectory, serve: false });

  app.get('/tiles', async () => archives);

  app.get('/tiles/:name', { schema }, async (request, reply) => {
    const archive = archives.find(({ name }) => name === request.params.name);
    if (!archive) {
      throw new ApiError('not_found', 'name is not among the archives that GET /tiles lists');
    }
    return reply.sendFile(archive.name);
  });
};
