import type { FastifyRequest } from 'fastify';
import { lockAccount, type Account } from '../database/accounts';
import type { Queryable } from '../database/database';
import {
  deleteSession,
  extendSession,
  findValidSession,
  insertSession,
} from '../database/sessions';
import type { Dependencies } from '../dependencies';
import { addMilliseconds, DAY_MS } from '../durations';
import { ApiError } from '../http/ApiError';
import { generateToken, hashToken } from './secrets';

// Counted from the last use, so that no session expires during a six-month hike.
const SESSION_LIFETIME_MS = 365 * DAY_MS;
// Extending at most this often keeps most requests free of writes.
const EXTENSION_INTERVAL_MS = DAY_MS;

function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'Authorization must be the Bearer token of a valid session', {
    'WWW-Authenticate': 'Bearer',
  });
}

function readTokenHash(request: FastifyRequest): Buffer {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw createUnauthorizedError();
  }
  return hashToken(token);
}

/** Returns the new session's token, of which only the hash is stored. */
export async function startSession(
  database: Queryable,
  accountId: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  await insertSession(database, hashToken(token), accountId, expiresAt);
  return token;
}

export async function revokeSession(database: Queryable, request: FastifyRequest): Promise<void> {
  await deleteSession(database, readTokenHash(request));
}

/** Returns the account of the request's Bearer token, or throws `unauthorized`. */
export async function authenticateRequest(
  { database, getNow }: Dependencies,
  request: FastifyRequest,
): Promise<Account> {
  const tokenHash = readTokenHash(request);
  const now = getNow();
  const session = await findValidSession(database, tokenHash, now);
  if (!session) {
    throw createUnauthorizedError();
  }
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (expiresAt >= addMilliseconds(session.expiresAt, EXTENSION_INTERVAL_MS)) {
    await extendSession(database, tokenHash, expiresAt);
  }
  return session.account;
}

/** Locks the account, or throws `unauthorized` when it was deleted after authentication. */
export async function lockAuthenticatedAccount(
  transaction: Queryable,
  accountId: string,
): Promise<Account> {
  const account = await lockAccount(transaction, accountId);
  if (!account) {
    throw createUnauthorizedError();
  }
  return account;
}
