import { UserFacingError } from '../../../utils/UserFacingError';
import { MAX_DOCUMENT_MEGABYTES } from './archiveFormat';

const MESSAGES = {
  unreadable: 'This file isn’t a Ridgenote trip file, or only part of it was copied.',
  foreign: 'This isn’t a Ridgenote trip file. Choose a zip file made with Export trip.',
  damaged: 'This copy of the trip is damaged.',
  newer: 'A newer version of Ridgenote saved this trip. Update the app to open it.',
  unsafePath: 'This file isn’t safe to open: it refers to files outside its own trip.',
  documentTooLarge: `A journal page or the plan of this trip is over the ${MAX_DOCUMENT_MEGABYTES} MB limit.`,
  insufficientSpace: 'This phone doesn’t have enough free space for this trip.',
};

/** A refusal to read or write an archive. */
export class ArchiveError extends UserFacingError {
  readonly code: keyof typeof MESSAGES;

  constructor(code: keyof typeof MESSAGES) {
    super(MESSAGES[code]);
    this.name = 'ArchiveError';
    this.code = code;
  }
}
