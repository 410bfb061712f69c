import type { Canvas } from '../../../../database/schema/canvases';
import { canvasColors } from '../../../../theme/tokens';

/** `color` is `#RRGGBB`. The weights are those of Rec. 601 luma. */
export function isLightColor(color: string): boolean {
  const getChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16);
  return 0.299 * getChannel(1) + 0.587 * getChannel(3) + 0.114 * getChannel(5) > 150;
}

/** Returns a translucent color on which `inkColor` stays legible above a photo or a map. */
export function getBackingColor(inkColor: string): string {
  return `${isLightColor(inkColor) ? canvasColors.nightSky[1] : canvasColors.paper}E6`;
}

export function getSelectionColor({ backgroundType }: Canvas): string {
  return backgroundType === 'nightSky' ? canvasColors.inks.periwinkle : canvasColors.selection;
}
