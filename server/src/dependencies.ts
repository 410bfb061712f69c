import type { CodeHasher } from './auth/secrets';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/mediaStore';

/** What the server needs from outside. Only entry points construct it. */
export interface Dependencies {
  database: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
  hashCode: CodeHasher;
  getNow(): Date;
}
