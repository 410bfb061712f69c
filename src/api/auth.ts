import { isAxiosError, type AxiosInstance } from 'axios';
import { z } from 'zod';
import { buildAuthHeaders } from './httpClient';

const sessionSchema = z.object({ token: z.string().min(1) });
const retryAfterSchema = z.coerce.number().positive();

export async function requestSignInCode(httpClient: AxiosInstance, email: string): Promise<void> {
  await httpClient.post('/auth/code', { email });
}

/** Returns a session token. A code works only once. */
export async function verifySignInCode(
  httpClient: AxiosInstance,
  email: string,
  code: string,
): Promise<string> {
  const response = await httpClient.post('/auth/verify', { email, code });
  return sessionSchema.parse(response.data).token;
}

export async function revokeSession(httpClient: AxiosInstance, token: string): Promise<void> {
  await httpClient.delete('/auth/session', { headers: buildAuthHeaders(token) });
}

/** Returns the `Retry-After` header of a rate-limited request, if it has one. */
export function getRetryAfterSeconds(error: unknown): number | undefined {
  const header: unknown = isAxiosError(error) ? error.response?.headers['retry-after'] : null;
  return retryAfterSchema.safeParse(header).data;
}
