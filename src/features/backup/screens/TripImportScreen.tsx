import { usePreventRemove } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { showToast } from '../../../components/common/toasts';
import { TRIP_TABLES } from '../../../database/tripTables';
import { refreshQueries } from '../../../hooks/queryClient';
import type { FileImportState } from '../../../hooks/useFileImport';
import type { RootScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { IMPORT_SCOPE } from '../archive/importArchive';
import { importTripFile } from '../archive/importTripFile';
import { useBackupContext } from '../hooks/useBackupContext';
import { useFailureMessage } from '../hooks/useFailureMessage';
import { useImportModePrompt } from '../hooks/useImportModePrompt';
import { ImportedTrip } from './ImportedTrip';
import { TripImportScreenView } from './TripImportScreen.view';

function getImportState(
  progress: number | null,
  failureMessage: string | null,
): FileImportState<never> {
  if (progress !== null) {
    return { status: 'reading', fraction: progress };
  }
  return failureMessage === null
    ? { status: 'idle' }
    : { status: 'failed', message: `${failureMessage} Nothing was changed.` };
}

export function TripImportScreen({ navigation }: RootScreenProps<'TripImport'>): ReactNode {
  const context = useBackupContext();
  const { documentPicker } = useServices();
  const queryClient = useQueryClient();
  const chooseMode = useImportModePrompt();
  const [progress, setProgress] = useState<number | null>(null);

  const {
    mutate: pickFile,
    data: importedTripId,
    error,
  } = useMutation({
    scope: IMPORT_SCOPE,
    async mutationFn() {
      const pickedFile = await documentPicker.pickDocument();
      if (!pickedFile) {
        return null;
      }
      setProgress(0);
      return importTripFile(context, pickedFile, { chooseMode, onProgress: setProgress });
    },
    onSuccess: () => refreshQueries(queryClient, TRIP_TABLES),
    onSettled: () => setProgress(null),
  });
  const failureMessage = useFailureMessage(
    error,
    'importTripFile',
    'Check that this phone has free space, then try again.',
  );
  usePreventRemove(progress !== null, () =>
    showToast({ type: 'info', message: 'Wait for the import to finish.' }),
  );

  if (importedTripId) {
    return <ImportedTrip navigation={navigation} tripId={importedTripId} />;
  }
  return (
    <TripImportScreenView
      state={getImportState(progress, failureMessage)}
      onClose={() => navigation.goBack()}
      onPickFile={pickFile}
    />
  );
}
