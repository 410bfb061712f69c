import { useDialogs } from '../../../components/modals/dialogs';
import { useDatabase } from '../../../database/DatabaseContext';
import { findTrip } from '../../../database/repositories/trips';
import type { ChooseImportMode } from '../archive/importArchive';

/** Returns a function that asks whether to keep both or replace, when the trip is on this phone. */
export function useImportModePrompt(): ChooseImportMode {
  const database = useDatabase();
  const { showDialog } = useDialogs();

  return async tripId => {
    const trip = findTrip(database, tripId);
    if (!trip) {
      return 'replace';
    }
    const choice = await showDialog({
      type: 'warning',
      title: 'You already have this trip',
      message: `Replacing “${trip.name}” deletes anything that the other copy doesn’t have. This can’t be undone.`,
      buttons: [
        { value: 'keepBoth', label: 'Keep both', variant: 'primary' },
        { value: 'replace', label: 'Replace', variant: 'danger' },
        { value: 'cancel', label: 'Cancel', variant: 'link' },
      ],
    });
    return choice === 'cancel' ? null : choice;
  };
}
