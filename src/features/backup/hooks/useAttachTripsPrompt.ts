import { useDialogs } from '../../../components/modals/dialogs';
import {
  BACKUP_STATE_TABLES,
  findAccountBackup,
  updateAccountBackup,
} from '../../../database/repositories/backup';
import { attachTrip } from '../../../database/repositories/tripBackups';
import { trips as tripsTable, type Trip } from '../../../database/schema/trips';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUser } from '../../../hooks/useUser';

interface AttachDecision {
  accountId: string;
  tripIds: string[];
  isAccepted: boolean;
}

type PromptAttachTrips = (trips: readonly Pick<Trip, 'id' | 'name'>[]) => Promise<void>;

/** Returns a function that asks whether to upload another account's trips to the signed-in one. */
export function useAttachTripsPrompt(): PromptAttachTrips {
  const user = useUser();
  const { showDialog } = useDialogs();
  const { formatCount } = useFormatters();
  const saveDecision = useDatabaseMutation({
    operation: 'attachTrips',
    tables: [...BACKUP_STATE_TABLES, tripsTable],
    write(transaction, { accountId, tripIds, isAccepted }: AttachDecision) {
      if (isAccepted) {
        tripIds.forEach(tripId => attachTrip(transaction, tripId, accountId));
      } else {
        const previousIds = findAccountBackup(transaction, accountId)?.declinedTripIds ?? [];
        const declinedTripIds = [...new Set([...previousIds, ...tripIds])];
        updateAccountBackup(transaction, accountId, { declinedTripIds });
      }
    },
  });

  return async trips => {
    const names = trips.map(trip => `“${trip.name}”`).join(', ');
    const choice = await showDialog({
      type: 'info',
      title: `Back up ${formatCount(trips.length, 'trip')} to this account?`,
      message: `${names} came from another account. Backing up uploads a copy to ${user.email}.`,
      buttons: [
        { value: 'decline', label: 'Don’t upload', variant: 'secondary' },
        { value: 'accept', label: 'Back up', variant: 'primary' },
      ],
    });
    if (choice !== null && user.accountId !== null) {
      const tripIds = trips.map(trip => trip.id);
      saveDecision({ accountId: user.accountId, tripIds, isAccepted: choice === 'accept' });
    }
  };
}
