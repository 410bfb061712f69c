import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDialogs } from '../../../components/modals/dialogs';
import { findTripBackup } from '../../../database/repositories/tripBackups';
import { findTrip } from '../../../database/repositories/trips';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUser } from '../../../hooks/useUser';
import { runWithMediaApi } from '../cloud/mediaSession';
import { getTripDocumentObjects } from '../cloud/remoteTrips';
import { useBackupContext } from '../hooks/useBackupContext';
import type { BackupContext } from '../utils/backupContext';

/** Counts the backed-up trips that this phone neither has nor has deleted. */
async function countUnknownTrips(context: BackupContext, signal: AbortSignal): Promise<number> {
  const { database } = context;
  const listing = await runWithMediaApi(context, signal, api => api.listObjects());
  const tripIds = [...getTripDocumentObjects(listing).keys()];
  return tripIds.filter(id => !findTrip(database, id) && !findTripBackup(database, id)).length;
}

/** After a sign-in, on any level, offers to restore the account's trips. */
export function RestoreOfferTask(): null {
  const context = useBackupContext();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { formatCount } = useFormatters();
  const { accountId } = useUser();
  const previousAccountIdRef = useRef(accountId);

  const offerRestore = useEffectEvent(async (signal: AbortSignal) => {
    // Without an answer there is no offer; the Backup screen leads to the same restore.
    const tripCount = await countUnknownTrips(context, signal).catch(() => 0);
    const isRestoreOpen = navigation.getState()?.routes.some(route => route.name === 'Restore');
    if (tripCount === 0 || isRestoreOpen) {
      return;
    }
    const isAccepted = await confirm({
      type: 'info',
      title: 'Restore your trips?',
      message: `Your backup has ${formatCount(tripCount, 'trip')} that this phone doesn’t. You can also restore later, from Cloud backup in Settings.`,
      confirmLabel: 'Restore',
      cancelLabel: 'Not now',
    });
    if (isAccepted) {
      navigation.navigate('Restore', {});
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    if (accountId !== null && accountId !== previousAccountIdRef.current) {
      offerRestore(controller.signal);
    }
    previousAccountIdRef.current = accountId;
    return () => controller.abort();
  }, [accountId]);

  return null;
}
