import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../../../components/ui/Banner';
import { retryUnsavedEdits } from '../state/editCommands';
import { useEditor, useHasUnsavedEdits } from '../state/editor';

export function EditorNotices({ unreadableCount }: { unreadableCount: number }): ReactNode {
  const editor = useEditor();
  const hasUnsavedEdits = useHasUnsavedEdits();
  const [isDismissed, setIsDismissed] = useState(false);

  return (
    <>
      {hasUnsavedEdits && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title="Couldn’t save your latest changes"
          message="They’re still on the page. Check that your phone has free storage."
          action={{ label: 'Retry', onPress: () => retryUnsavedEdits(editor) }}
          style={styles.banner}
        />
      )}
      {unreadableCount > 0 && !isDismissed && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={`${unreadableCount} ${unreadableCount === 1 ? 'item' : 'items'} can’t be shown`}
          message="Nothing was deleted, and the rest of the page works as usual."
          action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
