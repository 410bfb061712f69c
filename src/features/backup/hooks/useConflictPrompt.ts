import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../../components/modals/dialogs';
import { tripBackups } from '../../../database/schema/tripBackups';
import type { Trip } from '../../../database/schema/trips';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { keepLocalCopy } from '../cloud/conflicts';
import { restartBackup } from './useBackupStore';

/** Returns a function that asks which copy of a trip in conflict to keep. */
export function useConflictPrompt(): (trip: Pick<Trip, 'id' | 'name'>) => Promise<void> {
  const navigation = useNavigation();
  const { showDialog } = useDialogs();
  const overwriteBackup = useDatabaseMutation({
    operation: 'keepLocalCopy',
    tables: [tripBackups],
    write: keepLocalCopy,
    onWritten: restartBackup,
  });

  return async trip => {
    const choice = await showDialog({
      type: 'warning',
      title: 'Which copy do you want?',
      message: `Another phone backed up “${trip.name}”. Restoring that backup lets you keep both copies. Overwriting it loses the other phone’s changes.`,
      buttons: [
        { value: 'restore', label: 'Restore the backup', variant: 'primary' },
        { value: 'overwrite', label: 'Overwrite the backup', variant: 'danger' },
        { value: 'cancel', label: 'Decide later', variant: 'link' },
      ],
    });
    if (choice === 'restore') {
      navigation.navigate('Restore', { tripId: trip.id });
    } else if (choice === 'overwrite') {
      overwriteBackup(trip.id);
    }
  };
}
