import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { MediaApi } from '../../../api/media';
import { users } from '../../../database/schema/users';
import { TRIP_TABLES } from '../../../database/tripTables';
import { refreshQueries } from '../../../hooks/queryClient';
import { IMPORT_SCOPE, type ImportMode } from '../archive/importArchive';
import { runWithMediaApi } from '../cloud/mediaSession';
import { restoreTrip } from '../cloud/restoreTrip';
import { useBackupContext } from './useBackupContext';
import { useFailureMessage } from './useFailureMessage';
import { useImportModePrompt } from './useImportModePrompt';

export interface RestoreProgress {
  tripId: string;
  /** From 0 to 1. */
  fraction: number;
}

interface RestorePlan {
  accountId: string;
  modesByTripId: Map<string, ImportMode>;
}

interface RestoreCallbacks {
  onTripRestored(tripId: string): void;
  onFinished(missingImageCount: number): void;
}

interface TripsRestore {
  /** Null unless a restore is running. */
  progress: RestoreProgress | null;
  failureMessage: string | null;
  /** Asks about every trip that is already on this phone, then restores the trips one by one. */
  startRestore(accountId: string, tripIds: readonly string[]): Promise<void>;
  cancelRestore(): void;
}

export function useRestoreTrips({ onTripRestored, onFinished }: RestoreCallbacks): TripsRestore {
  const context = useBackupContext();
  const queryClient = useQueryClient();
  const chooseMode = useImportModePrompt();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<RestoreProgress | null>(null);

  async function restoreTrips(
    api: MediaApi,
    { accountId, modesByTripId }: RestorePlan,
  ): Promise<number> {
    let missingImageCount = 0;
    for (const [tripId, mode] of modesByTripId) {
      const onProgress = (fraction: number): void => setProgress({ tripId, fraction });
      onProgress(0);
      missingImageCount += await restoreTrip(context, api, { accountId, tripId, mode, onProgress });
      await refreshQueries(queryClient, TRIP_TABLES);
      onTripRestored(tripId);
    }
    return missingImageCount;
  }

  const { mutate, error } = useMutation({
    scope: IMPORT_SCOPE,
    mutationFn(plan: RestorePlan) {
      controllerRef.current = new AbortController();
      return runWithMediaApi(context, controllerRef.current.signal, api => restoreTrips(api, plan));
    },
    // A 401 changes the user's row.
    onError: () => refreshQueries(queryClient, [users]),
    onSettled: () => setProgress(null),
  });
  const failureMessage = useFailureMessage(
    error,
    'restoreTrips',
    'Check your connection and free space. Restoring again continues where it stopped.',
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startRestore(accountId: string, tripIds: readonly string[]): Promise<void> {
    const modesByTripId = new Map<string, ImportMode>();
    for (const tripId of tripIds) {
      const mode = await chooseMode(tripId);
      if (mode === null) {
        return;
      }
      modesByTripId.set(tripId, mode);
    }
    mutate({ accountId, modesByTripId }, { onSuccess: onFinished });
  }

  return {
    progress,
    failureMessage,
    startRestore,
    cancelRestore: () => controllerRef.current?.abort(),
  };
}
