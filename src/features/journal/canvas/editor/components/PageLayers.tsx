import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { canvasColors, radii, shadows } from '../../../../../theme/tokens';
import { createDocument, listViewElements } from '../../model/document';
import type { DragContext } from '../../model/drag';
import { InkLayer } from '../../rendering/InkLayer';
import { PageBackground } from '../../rendering/PageBackground';
import type { PageProjection } from '../../rendering/PageSvg';
import { ViewLayer } from '../../rendering/ViewLayer';
import type { GestureState } from '../hooks/useGestureState';
import { useEditor, useEditorState, useIsPageEmpty } from '../state/editor';
import { AccessiblePage } from './AccessiblePage';
import { CommittedInk } from './CommittedInk';
import { DraggedLayer } from './DraggedLayer';
import { EmptyPageHint } from './EmptyPageHint';
import { LiveLayer } from './LiveLayer';

interface PageLayersProps {
  projection: PageProjection;
  context: DragContext;
  gestureState: GestureState;
}

/**
 * From the bottom: the background, the views, older ink, recent ink and the live gesture. While a
 * selection is dragged, copies of it follow the finger and the originals are hidden.
 */
export function PageLayers({ projection, context, gestureState }: PageLayersProps): ReactNode {
  const { canvas, isReadOnly } = useEditor();
  const isEmpty = useIsPageEmpty();
  const viewElements = useEditorState(
    useShallow(state => listViewElements(state.history.document)),
  );
  const selection = useEditorState(state => state.selection);
  const isTransforming = useEditorState(state => state.selectionDrag === 'transform');
  const frame = context.selection?.frame;
  const { scale } = projection;

  const selectedChunks = useMemo(() => createDocument(selection), [selection]);
  const hiddenIds = useMemo(
    () => (isTransforming ? new Set(selection.map(element => element.id)) : undefined),
    [selection, isTransforming],
  );

  return (
    <View testID="canvas-page" style={styles.page}>
      <PageBackground canvas={canvas} projection={projection} />
      <AccessiblePage context={context} />
      {isEmpty && !isReadOnly && <EmptyPageHint gestureState={gestureState} scale={scale} />}
      <ViewLayer elements={viewElements} scale={scale} hiddenIds={hiddenIds} />
      {frame && (
        // The copies mount with the selection, so that a photo has loaded before it is dragged.
        <DraggedLayer
          drag={gestureState.drag}
          frame={frame}
          scale={scale}
          isVisible={isTransforming}
        >
          <ViewLayer elements={listViewElements(selectedChunks)} scale={scale} />
        </DraggedLayer>
      )}
      <CommittedInk projection={projection} />
      {frame && isTransforming ? (
        <DraggedLayer drag={gestureState.drag} frame={frame} scale={scale} isVisible>
          <InkLayer chunks={selectedChunks} projection={projection} />
        </DraggedLayer>
      ) : (
        <LiveLayer projection={projection} context={context} gestureState={gestureState} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: canvasColors.paper,
    boxShadow: shadows.card,
  },
});
