import { z } from 'zod';
import { emailSchema } from '../auth/emailSchema';
import { databaseConfigSchema, readConfig } from '../config';
import { ENTITLEMENTS, updateEntitlement } from '../database/accounts';
import { runWithDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrateDatabase';
import { runCommand } from './runCommand';

const USAGE = `npm run entitlement:set -w server -- EMAIL ${ENTITLEMENTS.join('|')} YYYY-MM-DD`;

function parseArgument<Value>(name: string, schema: z.ZodType<Value>, text = ''): Value {
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new Error(`invalid ${name} "${text}"; usage: ${USAGE}`);
  }
  return result.data;
}

function parseExpiry(dateText: string | undefined): Date {
  return new Date(`${parseArgument('date', z.iso.date(), dateText)}T23:59:59.999Z`);
}

runCommand(async () => {
  const [emailText, levelText, dateText] = process.argv.slice(2);
  const email = parseArgument('email', emailSchema, emailText);
  const level = parseArgument('level', z.enum(ENTITLEMENTS), levelText);
  const now = new Date();
  // The free level needs no date: it ends the current level at once.
  const expiresAt = level === 'free' ? now : parseExpiry(dateText);

  const { DATABASE_URL } = readConfig(databaseConfigSchema);
  await migrateDatabase(DATABASE_URL);
  const account = await runWithDatabase(DATABASE_URL, database =>
    updateEntitlement(database, email, level, expiresAt),
  );
  if (!account) {
    throw new Error(`no account has email ${email}; an account is created by its first sign-in`);
  }
  console.log(
    expiresAt > now
      ? `${email} has level ${level} until ${expiresAt.toISOString()}.`
      : `${email} has had level free since ${expiresAt.toISOString()}.`,
  );
});
