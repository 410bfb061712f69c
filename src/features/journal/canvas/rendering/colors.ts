import type { Canvas } from '../../../../database/schema/canvases';
import { canvasColors } from '../../../../theme/tokens';

/** Returns the channels of `color`, which is `#RRGGBB`. */
export function parseColor(color: string): [red: number, green: number, blue: number] {
  const parseChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

/** The weights are those of Rec. 601 luma. */
export function isLightColor(color: string): boolean {
  const [red, green, blue] = parseColor(color);
  return 0.299 * red + 0.587 * green + 0.114 * blue > 150;
}

/** Returns a translucent color on which `inkColor` stays legible above a photo or a map. */
export function getBackingColor(inkColor: string): string {
  return `${isLightColor(inkColor) ? canvasColors.nightSky[1] : canvasColors.paper}E6`;
}

export function getSelectionColor({ backgroundType }: Canvas): string {
  return backgroundType === 'nightSky' ? canvasColors.inks.periwinkle : canvasColors.selection;
}
