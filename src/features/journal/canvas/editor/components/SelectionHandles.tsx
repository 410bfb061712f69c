import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { canvasColors, radii } from '../../../../../theme/tokens';
import { createLineFrame } from '../../model/createElements';
import {
  convertToLocal,
  createFrame,
  getFramePoint,
  scalePoint,
  type Frame,
  type Point,
  type Size,
} from '../../model/geometry';
import type { HandleKind, SelectionGeometry } from '../../model/selection';
import { getSelectionColor } from '../../rendering/colors';
import { getFrameStyle } from '../../rendering/viewStyles';
import { useEditor } from '../state/editor';

const { selection: selectionColor, inks } = canvasColors;
const POINT_HANDLE_SIZE = { width: 14, height: 14 };
const HANDLE_SIZES: Record<HandleKind, Size> = {
  scale: POINT_HANDLE_SIZE,
  lineStart: POINT_HANDLE_SIZE,
  lineEnd: POINT_HANDLE_SIZE,
  tail: POINT_HANDLE_SIZE,
  rotate: { width: 24, height: 24 },
  width: { width: 8, height: 18 },
  height: { width: 18, height: 8 },
};

/** Returns the line from the rotation handle to the nearer edge of `outline`. */
function getStemFrame(outline: Frame, handlePoint: Point): Frame {
  const edgePoint = getFramePoint(outline, 0, Math.sign(convertToLocal(outline, handlePoint).y));
  return createLineFrame(handlePoint, edgePoint);
}

interface SelectionHandlesProps {
  selection: SelectionGeometry;
  scale: number;
  isLocked: boolean;
}

/** Only draws the handles. The page's gesture finds the one under a finger. */
export function SelectionHandles({ selection, scale, isLocked }: SelectionHandlesProps): ReactNode {
  const borderColor = getSelectionColor(useEditor().canvas);
  const { outline } = selection;
  const handles = isLocked ? [] : selection.handles;
  const rotationHandle = handles.find(handle => handle.kind === 'rotate');
  const isLine = handles.some(handle => handle.kind === 'lineStart');

  return (
    <>
      {!isLine && <View style={[styles.outline, getFrameStyle(outline, scale), { borderColor }]} />}
      {rotationHandle && (
        <View
          style={[
            styles.stem,
            getFrameStyle(getStemFrame(outline, rotationHandle.point), scale),
            { borderColor },
          ]}
        />
      )}
      {handles.map(({ kind, point }, index) => (
        <View
          key={index}
          testID={`${kind}-handle`}
          style={[
            styles.handle,
            kind === 'rotate' && styles.rotationHandle,
            getFrameStyle(
              createFrame(scalePoint(point, scale), HANDLE_SIZES[kind], outline.rotation),
              1,
            ),
          ]}
        >
          {kind === 'rotate' && <RotateCw color={inks.white} size={14} strokeWidth={2.5} />}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1.5 },
  stem: { borderTopWidth: 1.5 },
  handle: {
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: selectionColor,
    backgroundColor: inks.white,
  },
  rotationHandle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: selectionColor,
  },
});
