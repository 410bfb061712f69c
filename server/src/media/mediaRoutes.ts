import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Readable } from 'node:stream';
import { z } from 'zod';
import { getCurrentEntitlement } from '../accounts/entitlements';
import { authenticateRequest } from '../auth/sessions';
import { listObjects } from '../database/mediaObjects';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { disableBodyParsing } from '../http/disableBodyParsing';
import { deleteObject } from './deleteObject';
import { openObject } from './openObject';
import { uploadObject } from './uploadObject';
import { QUOTA_BYTES } from './uploadRules';

const MAX_KEY_LENGTH = 255;

const keySchema = z
  .string()
  .max(MAX_KEY_LENGTH)
  .regex(
    /^[\w-][\w.-]*(\/[\w-][\w.-]*){0,5}$/,
    'key must be 1 to 6 segments of [A-Za-z0-9_-][A-Za-z0-9._-]*, separated by /',
  );
const schema = { params: z.object({ '*': keySchema }) };

async function* readBody(body: Readable): AsyncGenerator<Buffer> {
  try {
    // Destroying the body of a refused upload would close the socket before the reply is sent.
    yield* body.iterator({ destroyOnReturn: false });
  } catch {
    throw new ApiError('invalid_request', 'the connection closed before the end of the body');
  } finally {
    body.resume();
  }
}

export const registerMediaRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  dependencies,
) => {
  disableBodyParsing(app);
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  });

  app.get('/media', async request => {
    const account = await authenticateRequest(dependencies, request);
    const objects = await listObjects(dependencies.database, account.id);
    return {
      objects: objects.map(({ key, sizeBytes, etag, updatedAt }) => ({
        key,
        sizeBytes,
        etag,
        updatedAt,
      })),
      usedBytes: objects.reduce((sum, object) => sum + object.sizeBytes, 0),
      quotaBytes: QUOTA_BYTES,
    };
  });

  app.put('/media/*', { schema }, async (request, reply) => {
    const account = await authenticateRequest(dependencies, request);
    const entitlement = getCurrentEntitlement(account, dependencies.getNow());
    if (entitlement !== 'plus') {
      throw new ApiError('plus_required', `entitlement must be plus, but is ${entitlement}`);
    }
    const upload = {
      accountId: account.id,
      key: request.params['*'],
      content: readBody(request.raw),
      declaredSizeBytes: Number(request.headers['content-length'] ?? 0),
      ifMatch: request.headers['if-match'],
      ifNoneMatch: request.headers['if-none-match'],
    };
    const { etag } = await uploadObject(dependencies, upload, request.log);
    return reply.header('ETag', `"${etag}"`).send({ etag });
  });

  app.get('/media/*', { schema }, async (request, reply) => {
    const account = await authenticateRequest(dependencies, request);
    const { object, content } = await openObject(dependencies, account.id, request.params['*']);
    return reply
      .type('application/octet-stream')
      .headers({ 'Content-Length': object.sizeBytes, ETag: `"${object.etag}"` })
      .send(content);
  });

  app.delete('/media/*', { schema }, async (request, reply) => {
    const account = await authenticateRequest(dependencies, request);
    await deleteObject(dependencies, account.id, request.params['*'], request.log);
    return reply.code(204).send();
  });
};
