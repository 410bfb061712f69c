import { canvasColors } from '../../../../theme/tokens';

/** Returns the `boxShadow` of a photo or panel that lies on the page. */
export function getPaperShadow(scale: number): string {
  return `0 ${scale}px ${4 * scale}px ${canvasColors.inks.graphite}3D`;
}
