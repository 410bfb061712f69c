import assert from 'node:assert';
import { addMilliseconds } from '../durations';
import type { Queryable } from './database';

interface RateLimitWindow {
  requestCount: number;
  expiresAt: Date;
}

/** Counts one request in the current window of `subject`, starting a window when none is open. */
export async function incrementWindow(
  database: Queryable,
  subject: string,
  durationMs: number,
  now: Date,
): Promise<RateLimitWindow> {
  const [currentWindow] = await database.query<RateLimitWindow>(
    `INSERT INTO rate_limit_windows AS stored (subject, duration_ms, request_count, expires_at)
     VALUES ($1, $2, 1, $4)
     ON CONFLICT (subject, duration_ms) DO UPDATE SET
       request_count = CASE WHEN stored.expires_at > $3 THEN stored.request_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > $3 AND stored.request_count > 0
                         THEN stored.expires_at ELSE $4 END
     RETURNING request_count AS "requestCount", expires_at AS "expiresAt"`,
    [subject, durationMs, now, addMilliseconds(now, durationMs)],
  );
  assert(currentWindow);
  return currentWindow;
}

export async function decrementWindow(
  database: Queryable,
  subject: string,
  durationMs: number,
): Promise<void> {
  await database.query(
    `UPDATE rate_limit_windows SET request_count = request_count - 1
     WHERE subject = $1 AND duration_ms = $2 AND request_count > 0`,
    [subject, durationMs],
  );
}

export async function deleteWindow(
  database: Queryable,
  subject: string,
  durationMs: number,
): Promise<void> {
  await database.query('DELETE FROM rate_limit_windows WHERE subject = $1 AND duration_ms = $2', [
    subject,
    durationMs,
  ]);
}

export async function deleteExpiredWindows(database: Queryable, now: Date): Promise<void> {
  // A request locks several windows, so waiting for a locked row could deadlock.
  await database.query(
    `DELETE FROM rate_limit_windows WHERE (subject, duration_ms) IN (
       SELECT subject, duration_ms FROM rate_limit_windows WHERE expires_at <= $1
       FOR UPDATE SKIP LOCKED
     )`,
    [now],
  );
}
