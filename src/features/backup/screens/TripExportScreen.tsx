import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { showToast } from '../../../components/common/toasts';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RootScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useTrip } from '../../trips/hooks/useTripQueries';
import { exportTripFile } from '../archive/exportTripFile';
import { useBackupContext } from '../hooks/useBackupContext';
import { useFailureMessage } from '../hooks/useFailureMessage';
import { useRecordCounts } from '../hooks/useRecordCounts';
import { TripExportScreenView } from './TripExportScreen.view';

export function TripExportScreen({ navigation, route }: RootScreenProps<'TripExport'>): ReactNode {
  const { tripId } = route.params;
  const context = useBackupContext();
  const { share } = useServices();
  const { formatCount } = useFormatters();
  const trip = useTrip(tripId);
  const counts = useRecordCounts(tripId);
  const [progress, setProgress] = useState<number | null>(null);

  const { mutate: shareTripFile, error } = useMutation({
    async mutationFn() {
      setProgress(0);
      const { path, missingImageCount } = await exportTripFile(
        context,
        tripId,
        setProgress,
      ).finally(() => setProgress(null));
      await share.shareFile(path, 'application/zip');
      if (missingImageCount > 0) {
        const message = `Left out ${formatCount(missingImageCount, 'photo')} that this phone no longer has.`;
        showToast({ type: 'warning', message });
      }
    },
  });
  const failureMessage = useFailureMessage(
    error,
    'exportTripFile',
    'Check that this phone has free space, then try again.',
  );
  usePreventRemove(progress !== null, () => {});

  return (
    <TripExportScreenView
      trip={trip}
      counts={counts}
      progress={progress}
      failureMessage={failureMessage}
      onClose={() => navigation.goBack()}
      onExport={shareTripFile}
    />
  );
}
