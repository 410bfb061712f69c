import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const ENV_FILE_PATH = path.resolve(__dirname, '../../.env');

/** Resolves against the directory where npm was run; a workspace script starts in `server/`. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}

const directorySchema = z.string('must be a directory path').transform(resolveUserPath);

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string('must be set').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  // For `localhost`, Fastify opens a second listener, whose requests a shutdown does not wait for.
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be set').includes('@', 'must contain an email address'),
  MEDIA_DIRECTORY: directorySchema,
  TILES_DIRECTORY: directorySchema.optional(),
  TRUSTED_PROXIES: z.string().optional(),
  SIGN_IN_CODE_PEPPER: z.string().min(32, 'must have at least 32 characters').optional(),
});

/** Validates the environment, which `.env` completes. An empty variable counts as unset. */
export function readConfig<Config>(schema: z.ZodType<Config>): Config {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(['invalid configuration (see .env.example)', ...problems].join('\n  '));
  }
  return result.data;
}
