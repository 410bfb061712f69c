import type { Database, Queryable } from '../database/database';
import { decrementWindow, deleteWindow, incrementWindow } from '../database/rateLimitWindows';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../durations';
import { ApiError } from '../http/ApiError';

// Every function locks an address's windows in this order, which prevents deadlocks.
const EMAIL_LIMITS = [
  { maxRequestCount: 1, durationMs: 30 * SECOND_MS },
  { maxRequestCount: 5, durationMs: HOUR_MS },
  { maxRequestCount: 20, durationMs: DAY_MS },
];
// Mobile carriers put many phones behind one IP address.
const CLIENT_LIMIT = { maxRequestCount: 30, durationMs: HOUR_MS };

/** Counts one request for a code, or throws `rate_limited` and counts nothing. */
export async function countCodeRequest(
  database: Database,
  email: string,
  clientAddress: string,
  now: Date,
): Promise<void> {
  const limits = [
    { ...CLIENT_LIMIT, subject: clientAddress },
    ...EMAIL_LIMITS.map(limit => ({ ...limit, subject: email })),
  ];
  await database.runTransaction(async transaction => {
    let delayMs = 0;
    for (const { subject, durationMs, maxRequestCount } of limits) {
      const usage = await incrementWindow(transaction, subject, durationMs, now);
      if (usage.requestCount > maxRequestCount) {
        delayMs = Math.max(delayMs, usage.expiresAt.getTime() - now.getTime());
      }
    }
    if (delayMs > 0) {
      const delaySeconds = Math.ceil(delayMs / SECOND_MS);
      throw new ApiError('rate_limited', `another code can be requested in ${delaySeconds} s`, {
        'Retry-After': String(delaySeconds),
      });
    }
  });
}

/** Takes back the count of a code that was not sent, so that the address can retry at once. */
export async function refundCodeRequest(database: Queryable, email: string): Promise<void> {
  for (const { durationMs } of EMAIL_LIMITS) {
    await decrementWindow(database, email, durationMs);
  }
}

export async function resetCodeRequests(database: Queryable, email: string): Promise<void> {
  for (const { durationMs } of EMAIL_LIMITS) {
    await deleteWindow(database, email, durationMs);
  }
}
