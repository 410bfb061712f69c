import { createHash, randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

export const CODE_LENGTH = 6;

const SALT_BYTES = 16;
const CODE_HASH_BYTES = 32;
const TOKEN_BYTES = 32;

const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

export type CodeHasher = (code: string, salt: Buffer) => Promise<Buffer>;

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function generateSalt(): Buffer {
  return randomBytes(SALT_BYTES);
}

/**
 * There are only a million codes, so a fast hash would hide none. With scrypt, trying them all
 * takes hours of CPU time; with a `pepper`, a copy of the database alone is of no use.
 */
export function createCodeHasher(pepper = ''): CodeHasher {
  return (code, salt) => deriveKey(pepper + code, salt, CODE_HASH_BYTES);
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
