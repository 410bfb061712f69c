import type { ViewStyle } from 'react-native';
import { canvasColors } from '../../../../theme/tokens';
import type { Frame } from '../model/geometry';

/** Returns the `boxShadow` of a photo or panel that lies on the page. */
export function getPaperShadow(scale: number): string {
  return `0 ${scale}px ${4 * scale}px ${canvasColors.inks.graphite}3D`;
}

export function getFrameStyle({ x, y, width, height, rotation }: Frame, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
    transform: [{ rotate: `${rotation}deg` }],
  };
}
