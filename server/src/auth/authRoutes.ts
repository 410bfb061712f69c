import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { emailSchema } from './emailSchema';
import { CODE_LENGTH } from './secrets';
import { revokeSession } from './sessions';
import { sendSignInCode, verifySignInCode } from './signIn';

const MAX_REQUESTS_PER_MINUTE = 60;

const codeBodySchema = z.object({ email: emailSchema });
const verifyBodySchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(CODE_LENGTH).regex(/^\d*$/, 'must contain only digits'),
});

export const registerAuthRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  dependencies,
) => {
  const config = { rateLimit: { max: MAX_REQUESTS_PER_MINUTE } };

  app.post('/auth/code', { config, schema: { body: codeBodySchema } }, async (request, reply) => {
    // One IPv6 client has a whole /64 network, which normalizeIP reduces to one address.
    await sendSignInCode(dependencies, request.body.email, normalizeIP(request.ip));
    return reply.code(204).send();
  });

  app.post('/auth/verify', { config, schema: { body: verifyBodySchema } }, async request => ({
    token: await verifySignInCode(dependencies, request.body.email, request.body.code),
  }));

  app.delete('/auth/session', async (request, reply) => {
    await revokeSession(dependencies.database, request);
    return reply.code(204).send();
  });
};
