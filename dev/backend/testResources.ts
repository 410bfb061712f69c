import { readdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createCodeHasher } from '../../server/src/auth/secrets';
import { createDatabase } from '../../server/src/database/database';
import type { Dependencies } from '../../server/src/dependencies';
import { MINUTE_MS } from '../../server/src/durations';
import { createSmtpMailer } from '../../server/src/mail/smtpMailer';
import { openDirectoryMediaStore } from '../../server/src/media/directoryMediaStore';
import { createTemporaryDatabase } from './devDatabases';
import { startSmtpListener, TEST_MAIL_FROM, type SmtpListener } from './smtpListener';

/** An empty database, an SMTP listener and a media directory, which `dispose` removes. */
export interface TestResources {
  databaseUrl: string;
  smtp: SmtpListener;
  mediaDirectory: string;
  /** The production implementations, connected to these resources. */
  dependencies: Dependencies;
  countMediaFiles(): number;
  dispose(): Promise<void>;
}

export async function createTestResources(getNow = (): Date => new Date()): Promise<TestResources> {
  const temporaryDatabase = await createTemporaryDatabase();
  // On a busy machine, concurrent requests wait for the pool longer than the default allows.
  const database = createDatabase(temporaryDatabase.url, { connectionTimeoutMs: MINUTE_MS });
  const smtp = await startSmtpListener();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'ridgenote-test-media-'));
  return {
    databaseUrl: temporaryDatabase.url,
    smtp,
    mediaDirectory,
    dependencies: {
      database,
      mailer: createSmtpMailer(smtp.url, TEST_MAIL_FROM),
      mediaStore: await openDirectoryMediaStore(mediaDirectory),
      hashCode: createCodeHasher(),
      getNow,
    },
    countMediaFiles() {
      const entries = readdirSync(mediaDirectory, { recursive: true, withFileTypes: true });
      return entries.filter(entry => entry.isFile()).length;
    },
    async dispose() {
      await smtp.close();
      await database.close();
      await temporaryDatabase.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
