import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { authenticateRequest } from '../auth/sessions';
import type { Account, Entitlement } from '../database/accounts';
import type { Dependencies } from '../dependencies';
import { disableBodyParsing } from '../http/disableBodyParsing';
import { deleteAccount } from './deleteAccount';
import { getCurrentEntitlement, isTrialEligible } from './entitlements';
import { startTrial } from './startTrial';

interface AccountBody {
  id: string;
  email: string;
  entitlement: Entitlement;
  entitlementExpiresAt: Date | null;
  isTrialEligible: boolean;
}

function buildAccountBody(account: Account, now: Date): AccountBody {
  return {
    id: account.id,
    email: account.email,
    entitlement: getCurrentEntitlement(account, now),
    entitlementExpiresAt: account.entitlementExpiresAt,
    isTrialEligible: isTrialEligible(account, now),
  };
}

export const registerAccountRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  dependencies,
) => {
  // No route here has a body, but HTTP clients give an empty POST a content type.
  disableBodyParsing(app);

  app.get('/account', async (request, reply) => {
    const account = await authenticateRequest(dependencies, request);
    reply.header('Cache-Control', 'no-store');
    return buildAccountBody(account, dependencies.getNow());
  });

  app.post('/account/trial', async request => {
    const account = await authenticateRequest(dependencies, request);
    return buildAccountBody(await startTrial(dependencies, account.id), dependencies.getNow());
  });

  app.delete('/account', async (request, reply) => {
    const account = await authenticateRequest(dependencies, request);
    await deleteAccount(dependencies, account, request.log);
    return reply.code(204).send();
  });
};
