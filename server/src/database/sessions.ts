import { ACCOUNT_COLUMNS, type Account } from './accounts';
import type { Queryable } from './database';

export async function insertSession(
  database: Queryable,
  tokenHash: Buffer,
  accountId: string,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO sessions (token_hash, account_id, expires_at) VALUES ($1, $2, $3)',
    [tokenHash, accountId, expiresAt],
  );
}

export async function findValidSession(
  database: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<{ account: Account; expiresAt: Date } | undefined> {
  const rows = await database.query<Account & { expiresAt: Date }>(
    `SELECT ${ACCOUNT_COLUMNS}, expires_at AS "expiresAt"
     FROM sessions JOIN accounts ON accounts.id = sessions.account_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
  const [session] = rows.map(({ expiresAt, ...account }) => ({ account, expiresAt }));
  return session;
}

export async function extendSession(
  database: Queryable,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await database.query('UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [
    tokenHash,
    expiresAt,
  ]);
}

export async function deleteSession(database: Queryable, tokenHash: Buffer): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteExpiredSessions(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
