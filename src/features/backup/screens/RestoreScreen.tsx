import { useState, type ReactNode } from 'react';
import { showToast } from '../../../components/common/toasts';
import { useDialogs } from '../../../components/modals/dialogs';
import { useConnectionType } from '../../../hooks/useConnectionType';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUser } from '../../../hooks/useUser';
import type { RootScreenProps } from '../../../navigation/types';
import { useTripSummaries } from '../../trips/hooks/useTripQueries';
import { useRemoteTrips } from '../hooks/useRemoteTrips';
import { useRestoreTrips } from '../hooks/useRestoreTrips';
import { RestoreScreenView, type RestoreStatus } from './RestoreScreen.view';

export function RestoreScreen({ navigation, route }: RootScreenProps<'Restore'>): ReactNode {
  const { tripId: requestedTripId } = route.params;
  const { accountId, isSessionExpired } = useUser();
  const connectionType = useConnectionType();
  const { showNotice } = useDialogs();
  const { formatCount } = useFormatters();
  const localTrips = useTripSummaries();
  const isSignedIn = accountId !== null && !isSessionExpired;
  const isOffline = connectionType === 'offline';
  const { data: backup, isFetching, refetch } = useRemoteTrips(isSignedIn && !isOffline);
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());

  function selectTrip(tripId: string, isSelected: boolean): void {
    setChoices(previousChoices => new Map(previousChoices).set(tripId, isSelected));
  }

  const { progress, failureMessage, startRestore, cancelRestore } = useRestoreTrips({
    onTripRestored: tripId => selectTrip(tripId, false),
    onFinished(missingImageCount) {
      navigation.popToTop();
      if (missingImageCount === 0) {
        showToast({ type: 'success', message: 'Restored from your backup.' });
      } else {
        showNotice({
          type: 'warning',
          title: `Restored without ${formatCount(missingImageCount, 'photo')}`,
          message:
            'The other phone deleted them, or hadn’t uploaded them yet. If it still has them, let it finish its backup and restore again before you change the trip here.',
        });
      }
    },
  });

  const trips = (backup?.trips ?? []).map(trip => {
    const isOnPhone = localTrips.some(localTrip => localTrip.id === trip.id);
    const isPreselected = requestedTripId === undefined ? !isOnPhone : trip.id === requestedTripId;
    return { ...trip, isOnPhone, isSelected: choices.get(trip.id) ?? isPreselected };
  });
  const selectedTripIds = trips.filter(trip => trip.isSelected).map(trip => trip.id);

  function getStatus(): RestoreStatus {
    if (!isSignedIn) {
      return 'signedOut';
    }
    if (backup) {
      return backup.trips.length + backup.unreadableReasons.length > 0 ? 'ready' : 'empty';
    }
    if (isOffline) {
      return 'offline';
    }
    return isFetching ? 'loading' : 'failed';
  }

  return (
    <RestoreScreenView
      status={getStatus()}
      trips={trips}
      unreadableReasons={backup?.unreadableReasons ?? []}
      isOnCellular={connectionType === 'cellular'}
      progress={progress}
      failureMessage={failureMessage}
      onBack={() => navigation.goBack()}
      onSignIn={() => navigation.navigate('SignIn')}
      onReload={refetch}
      onSelectTrip={selectTrip}
      onRestore={() => isSignedIn && startRestore(accountId, selectedTripIds)}
      onCancel={cancelRestore}
    />
  );
}
