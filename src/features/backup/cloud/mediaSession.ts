import { getErrorStatus } from '../../../api/httpClient';
import { createMediaApi, type MediaApi } from '../../../api/media';
import { markSessionExpired } from '../../../database/repositories/users';
import { UserFacingError } from '../../../utils/UserFacingError';
import type { BackupContext } from '../utils/backupContext';

export class SessionExpiredError extends UserFacingError {
  constructor() {
    super('Sign in again to reach your backup.');
    this.name = 'SessionExpiredError';
  }
}

/**
 * Calls `runTask` with the signed-in account's objects. A missing or rejected token marks the
 * session as expired, unless `signal` is aborted, as it is by a sign-out.
 */
export async function runWithMediaApi<Result>(
  context: BackupContext,
  signal: AbortSignal,
  runTask: (api: MediaApi) => Promise<Result>,
): Promise<Result> {
  const token = await context.credentialStore.getToken();
  if (token !== null) {
    try {
      return await runTask(createMediaApi(context, token, signal));
    } catch (error) {
      if (getErrorStatus(error) !== 401) {
        throw error;
      }
    }
  }

  if (!signal.aborted) {
    markSessionExpired(context.database);
  }
  throw new SessionExpiredError();
}
