import { memo, useMemo, type ReactNode } from 'react';
import { useShallow } from 'zustand/shallow';
import { applyEdit, listElements, type CanvasDocument } from '../../model/document';
import { isInk } from '../../model/elements';
import { InkLayer, renderInkPaths } from '../../rendering/InkLayer';
import { getInkPaths } from '../../rendering/inkPaths';
import { PageSvg, type PageProjection } from '../../rendering/PageSvg';
import { useEditorState } from '../state/editor';

/** Returns the chunks that `selectChunks` selects, without the ink that is being dragged. */
function useStationaryChunks(
  selectChunks: (document: CanvasDocument) => CanvasDocument,
): CanvasDocument {
  const chunks = useEditorState(useShallow(state => selectChunks(state.history.document)));
  const draggedElements = useEditorState(state => state.selectionDrag && state.selection);
  return useMemo(
    () =>
      draggedElements
        ? applyEdit(chunks, { removed: draggedElements.filter(isInk), added: [] })
        : chunks,
    [chunks, draggedElements],
  );
}

/** Not batched, so that a new stroke sends only its own path to the native renderer. */
const RecentInk = memo(function RecentInk(): ReactNode {
  const chunks = useStationaryChunks(document => document.slice(-1));
  return renderInkPaths(getInkPaths(listElements(chunks)));
});

/** The last chunk has an `Svg` of its own, so that a new stroke redraws only that chunk. */
export const CommittedInk = memo(function CommittedInk({
  projection,
}: {
  projection: PageProjection;
}): ReactNode {
  const olderChunks = useStationaryChunks(document => document.slice(0, -1));
  return (
    <>
      <InkLayer chunks={olderChunks} projection={projection} />
      <PageSvg projection={projection}>
        <RecentInk />
      </PageSvg>
    </>
  );
});
