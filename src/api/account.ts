import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { ENTITLEMENTS } from '../database/schema/users';
import { buildAuthHeaders } from './httpClient';

const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  entitlement: z.enum(ENTITLEMENTS),
  entitlementExpiresAt: z.iso
    .datetime()
    .transform(text => Date.parse(text))
    .nullable(),
  isTrialEligible: z.boolean(),
});

export type Account = z.infer<typeof accountSchema>;

export async function fetchAccount(httpClient: AxiosInstance, token: string): Promise<Account> {
  const response = await httpClient.get('/account', { headers: buildAuthHeaders(token) });
  return accountSchema.parse(response.data);
}

export async function startTrial(httpClient: AxiosInstance, token: string): Promise<Account> {
  // Without a JSON body, axios labels a POST as a form, which the backend does not accept.
  const response = await httpClient.post(
    '/account/trial',
    {},
    { headers: buildAuthHeaders(token) },
  );
  return accountSchema.parse(response.data);
}

export async function deleteAccount(httpClient: AxiosInstance, token: string): Promise<void> {
  await httpClient.delete('/account', { headers: buildAuthHeaders(token) });
}
