import type { Database } from '../../../database/database';
import type { Services } from '../../../services/services';

/** What reading and writing an archive needs. */
export interface ArchiveContext extends Pick<Services, 'createId' | 'files' | 'zipArchives'> {
  database: Database;
}

/** What the cloud backup needs. */
export type BackupContext = ArchiveContext &
  Pick<Services, 'clock' | 'crashReporter' | 'credentialStore' | 'fileTransfer' | 'httpClient'>;
