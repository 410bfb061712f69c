import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDatabase } from '../../../../../database/DatabaseContext';
import type { Canvas } from '../../../../../database/schema/canvases';
import { useServices } from '../../../../../services/ServicesContext';
import { useEntitlement } from '../../../../subscription/hooks/useEntitlement';
import { useUpgradePrompt } from '../../../../subscription/hooks/useUpgradePrompt';
import { isLimitLifted } from '../../../../subscription/utils/limits';
import { readElements } from '../../canvasContent';
import { createEditorStore, type Editor } from '../state/editor';
import { useSaveEdits } from './useSaveEdits';

/** Opens `canvas`. Its elements are read once, before any edit can happen; the store then holds them. */
export function useCanvasEditor(
  canvas: Canvas,
  lineSpacing: number,
  isReadOnly: boolean,
): { editor: Editor; unreadableCount: number } {
  const navigation = useNavigation();
  const database = useDatabase();
  const { createId } = useServices();
  const promptUpgrade = useUpgradePrompt();
  const hasLinedPanelAccess = isLimitLifted(useEntitlement(), 'linedPanels');
  const saveEdits = useSaveEdits(canvas.id);
  const [{ store, unreadableCount }] = useState(() => {
    const page = readElements(database, canvas.id);
    return {
      store: createEditorStore(canvas, page.elements),
      unreadableCount: page.unreadableCount,
    };
  });

  // A selection made before the subscription expired must not keep its elements editable.
  useEffect(() => {
    if (isReadOnly || !hasLinedPanelAccess) {
      store.setState({ selection: [] });
    }
  }, [store, isReadOnly, hasLinedPanelAccess]);

  const editor = useMemo<Editor>(
    () => ({
      store,
      canvas,
      lineSpacing,
      isReadOnly,
      hasLinedPanelAccess,
      createId,
      saveEdits,
      promptPanelUpgrade: onUpgraded =>
        promptUpgrade({ limit: 'linedPanels', tripId: canvas.tripId, onUpgraded }),
      openLinedStationery: () => navigation.navigate('LinedStationery'),
    }),
    [
      store,
      canvas,
      lineSpacing,
      isReadOnly,
      hasLinedPanelAccess,
      createId,
      saveEdits,
      promptUpgrade,
      navigation,
    ],
  );
  return { editor, unreadableCount };
}
