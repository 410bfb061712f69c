import type { Map as MapLibreMap } from 'maplibre-gl';
import { createCanvasContext, readImageData, strokePath } from './canvas';
import { mapColors } from './style/palette';

export const ICON_VIEW_BOX_SIZE = 24;

/** Outlines from Lucide (ISC), the same icons as in the app's lists. */
export const ICON_PATHS = {
  mountain: 'm8 3 4 8 5-5 5 15H2z',
  water: 'M2 12q2.5 2 5 0t5 0 5 0 5 0M2 19q2.5 2 5 0t5 0 5 0 5 0M2 5q2.5 2 5 0t5 0 5 0 5 0',
  tree: 'm17 14 3 3.3a1 1 0 0 1-.7 1.7H4.7a1 1 0 0 1-.7-1.7L7 14h-.3a1 1 0 0 1-.7-1.7L9 9h-.2A1 1 0 0 1 8 7.3L12 3l4 4.3a1 1 0 0 1-.8 1.7H15l3 3.3a1 1 0 0 1-.7 1.7zM12 22v-3',
  signpost:
    'M12 13v8M12 3v3M2.354 10.354a1.207 1.207 0 0 1 0-1.708l2.06-2.06A2 2 0 0 1 5.828 6h12.344a2 2 0 0 1 1.414.586l2.06 2.06a1.207 1.207 0 0 1 0 1.708l-2.06 2.06a2 2 0 0 1-1.414.586H5.828a2 2 0 0 1-1.414-.586z',
  tent: 'M3.5 21 14 3M20.5 21 10 3M15.5 21 12 15l-3.5 6M2 21h20',
  house:
    'M15 21v-8a1 1 0 0 0-1-1h-4a1 1 0 0 0-1 1v8M3 10a2 2 0 0 1 .709-1.528l7-6a2 2 0 0 1 2.582 0l7 6A2 2 0 0 1 21 10v9a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2z',
  pin: 'M20 10c0 4.993-5.539 10.193-7.399 11.799a1 1 0 0 1-1.202 0C9.539 20.193 4 14.993 4 10a8 8 0 0 1 16 0M15 10a3 3 0 1 1-6 0 3 3 0 0 1 6 0',
};

const LANDMARK_ICON_SIZE = 14;

/** Keyed by the image id that the style uses. */
const LANDMARK_ICONS: Record<string, { path: string; color: string; isSolid?: boolean }> = {
  town: { path: 'M16 12a4 4 0 1 1-8 0 4 4 0 0 1 8 0', color: mapColors.town, isSolid: true },
  peak: { path: 'M12 5 20 19H4z', color: mapColors.peak, isSolid: true },
  viewpoint: {
    path: 'M12 18 2 12l3-4zM12 18 9 5h6zM12 18l7-10 3 4z',
    color: mapColors.peak,
    isSolid: true,
  },
  spring: {
    path: 'M12 3c2 5 6 7 6 12a6 6 0 0 1-12 0c0-5 4-7 6-12',
    color: mapColors.waterLabel,
    isSolid: true,
  },
  saddle: { path: 'M6 5q6 7 0 14M18 5q-6 7 0 14', color: mapColors.peak },
  alpine_hut: { path: ICON_PATHS.house, color: mapColors.trail },
  wilderness_hut: { path: ICON_PATHS.house, color: mapColors.peak },
  camp_site: { path: ICON_PATHS.tent, color: mapColors.peak },
};

export function addLandmarkIcons(map: MapLibreMap): void {
  const pixelRatio = map.getPixelRatio();
  const scale = (pixelRatio * LANDMARK_ICON_SIZE) / ICON_VIEW_BOX_SIZE;
  for (const [imageId, icon] of Object.entries(LANDMARK_ICONS)) {
    const context = createCanvasContext(ICON_VIEW_BOX_SIZE, ICON_VIEW_BOX_SIZE, scale);
    const path = new Path2D(icon.path);
    strokePath(context, path, mapColors.halo, icon.isSolid ? 3 : 5);
    if (icon.isSolid) {
      context.fillStyle = icon.color;
      context.fill(path);
    } else {
      strokePath(context, path, icon.color, 2.6);
    }
    map.addImage(imageId, readImageData(context), { pixelRatio });
  }
}
