import closeWithGrace from 'close-with-grace';
import { buildApp } from './app';
import { createCodeHasher } from './auth/secrets';
import { runCommand } from './commands/runCommand';
import { readConfig, serverConfigSchema } from './config';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';
import { SECOND_MS } from './durations';
import { createSmtpMailer } from './mail/smtpMailer';
import { openDirectoryMediaStore } from './media/directoryMediaStore';

// Shorter than the app's request timeout of 15 s, so that the app receives the error.
const QUERY_TIMEOUT_MS = 8 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

runCommand(async () => {
  const config = readConfig(serverConfigSchema);
  await migrateDatabase(config.DATABASE_URL);
  const database = createDatabase(config.DATABASE_URL, { queryTimeoutMs: QUERY_TIMEOUT_MS });
  const app = await buildApp(
    {
      database,
      mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      mediaStore: await openDirectoryMediaStore(config.MEDIA_DIRECTORY),
      hashCode: createCodeHasher(config.SIGN_IN_CODE_PEPPER),
      getNow: () => new Date(),
    },
    {
      log: { level: 'info' },
      tilesDirectory: config.TILES_DIRECTORY,
      trustedProxies: config.TRUSTED_PROXIES,
    },
  );
  await app.listen({ host: config.HOST, port: config.PORT });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    app.log[err ? 'fatal' : 'info']({ err, signal }, 'shutting down');
    await app.close();
    await database.close();
  });
});
