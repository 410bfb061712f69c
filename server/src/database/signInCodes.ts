import type { Queryable } from './database';

interface SignInCode {
  email: string;
  salt: Buffer;
  codeHash: Buffer;
}

/** Replaces any earlier code of the same address. */
export async function saveCode(
  database: Queryable,
  code: SignInCode,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email, salt, code_hash, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE SET salt = $2, code_hash = $3, expires_at = $4, attempt_count = 0`,
    [code.email, code.salt, code.codeHash, expiresAt],
  );
}

/**
 * Counts one attempt and returns the code, or undefined when it has expired or has no attempt
 * left. It is one statement, so concurrent requests cannot exceed `maxAttemptCount`.
 */
export async function claimCodeAttempt(
  database: Queryable,
  email: string,
  maxAttemptCount: number,
  now: Date,
): Promise<SignInCode | undefined> {
  const [code] = await database.query<SignInCode>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND attempt_count < $2 AND expires_at > $3
     RETURNING email, salt, code_hash AS "codeHash"`,
    [email, maxAttemptCount, now],
  );
  return code;
}

/** Deletes `code`. Returns false when another request has already used or replaced it. */
export async function consumeCode(database: Queryable, code: SignInCode): Promise<boolean> {
  const rows = await database.query(
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING email',
    [code.email, code.codeHash],
  );
  return rows.length > 0;
}

export async function deleteCode(database: Queryable, email: string): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
}

export async function deleteExpiredCodes(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}
