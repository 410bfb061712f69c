import { timingSafeEqual } from 'node:crypto';
import { findOrCreateAccount } from '../database/accounts';
import { claimCodeAttempt, consumeCode, saveCode } from '../database/signInCodes';
import type { Dependencies } from '../dependencies';
import { addMilliseconds, MINUTE_MS } from '../durations';
import { ApiError } from '../http/ApiError';
import type { MailMessage } from '../mail/mailer';
import { countCodeRequest, refundCodeRequest, resetCodeRequests } from './codeRequestLimits';
import { generateCode, generateSalt } from './secrets';
import { startSession } from './sessions';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function buildCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Ridgenote sign-in code`,
    text: [
      `Your Ridgenote sign-in code is ${code}.`,
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
      "If you didn't ask for this code, you can ignore this email.",
    ].join('\n\n'),
  };
}

function createExpiredCodeError(): ApiError {
  return new ApiError('expired_code', 'code has expired, was used, or has no attempts left');
}

/** Mails a new code. It never reads the accounts, so it cannot reveal whether one exists. */
export async function sendSignInCode(
  { database, mailer, hashCode, getNow }: Dependencies,
  email: string,
  clientAddress: string,
): Promise<void> {
  await countCodeRequest(database, email, clientAddress, getNow());
  const code = generateCode();
  const salt = generateSalt();
  const codeHash = await hashCode(code, salt);
  try {
    await mailer.sendMail(buildCodeMessage(email, code));
  } catch (error) {
    await refundCodeRequest(database, email);
    throw error;
  }
  // Saved after sending, so that a failed resend leaves the previous code valid.
  const expiresAt = addMilliseconds(getNow(), CODE_LIFETIME_MINUTES * MINUTE_MS);
  await saveCode(database, { email, salt, codeHash }, expiresAt);
}

/** Returns a session token. The first sign-in of `email` creates its account. */
export async function verifySignInCode(
  { database, hashCode, getNow }: Dependencies,
  email: string,
  code: string,
): Promise<string> {
  const storedCode = await claimCodeAttempt(database, email, MAX_ATTEMPT_COUNT, getNow());
  if (!storedCode) {
    throw createExpiredCodeError();
  }
  if (!timingSafeEqual(await hashCode(code, storedCode.salt), storedCode.codeHash)) {
    throw new ApiError('wrong_code', 'code does not match the last code sent to email');
  }
  return database.runTransaction(async transaction => {
    if (!(await consumeCode(transaction, storedCode))) {
      throw createExpiredCodeError();
    }
    await resetCodeRequests(transaction, email);
    const account = await findOrCreateAccount(transaction, email);
    return startSession(transaction, account.id, getNow());
  });
}
