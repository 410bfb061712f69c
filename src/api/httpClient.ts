import { create, isAxiosError, type AxiosInstance } from 'axios';
import { z } from 'zod';

const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = z.object({ error: z.object({ code: z.string() }) });

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

export function buildAuthHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** Returns the HTTP status of a failed request, or null when no response arrived. */
export function getErrorStatus(error: unknown): number | null {
  return isAxiosError(error) ? (error.response?.status ?? null) : null;
}

/** Returns the `code` of the backend's error body, or null when `error` carries none. */
export function getErrorCode(error: unknown): string | null {
  const body: unknown = isAxiosError(error) ? error.response?.data : null;
  return errorBodySchema.safeParse(body).data?.error.code ?? null;
}

export function isTimeoutError(error: unknown): boolean {
  return isAxiosError(error) && error.code === 'ETIMEDOUT';
}
