import { useEffect, useState, type ReactNode } from 'react';
import { showToast } from '../../../components/common/toasts';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import type { RootScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useSaveSnapshot } from '../hooks/useSaveSnapshot';
import { SnapshotPreviewScreenView } from './SnapshotPreviewScreen.view';

export function SnapshotPreviewScreen({
  navigation,
  route,
}: RootScreenProps<'SnapshotPreview'>): ReactNode {
  const { path, width, height } = route.params;
  const { files } = useServices();
  const { isSaving, isSaved, saveSnapshot } = useSaveSnapshot(route.params);
  const [isDirty, setIsDirty] = useState(false);

  useDiscardPrompt(isDirty && !isSaved);

  // Leaving waits for the render that turns the discard prompt off.
  useEffect(() => {
    if (isSaved) {
      showToast({ type: 'success', message: 'Snapshot saved to this trip’s photos' });
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <SnapshotPreviewScreenView
      source={{ uri: files.getUri(path) }}
      aspectRatio={width / height}
      isSaving={isSaving || isSaved}
      onDirtyChange={setIsDirty}
      onSave={saveSnapshot}
      onClose={() => navigation.goBack()}
    />
  );
}
