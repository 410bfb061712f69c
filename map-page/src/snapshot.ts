import type { Map as MapLibreMap } from 'maplibre-gl';
import type { MapSnapshot } from '../../src/features/map/bridge/messages';
import type { VisibleRegion } from './camera';
import { createCanvasContext, encodeImage } from './canvas';
import { ATTRIBUTION } from './style/buildStyle';
import { FONT_FAMILY, mapColors, overlayColors } from './style/palette';

const JPEG_QUALITY = 0.9;
const ATTRIBUTION_HEIGHT = 14;
const ATTRIBUTION_PADDING = 5;

/** Paints the bottom left corner, which a snapshot keeps when it is cropped on a journal page. */
function paintAttribution(context: CanvasRenderingContext2D, { height }: VisibleRegion): void {
  context.font = `9px ${FONT_FAMILY}`;
  const boxWidth = context.measureText(ATTRIBUTION).width + 2 * ATTRIBUTION_PADDING;
  context.fillStyle = overlayColors.attributionBackground;
  context.fillRect(0, height - ATTRIBUTION_HEIGHT, boxWidth, ATTRIBUTION_HEIGHT);
  context.fillStyle = mapColors.town;
  context.textBaseline = 'middle';
  context.fillText(ATTRIBUTION, ATTRIBUTION_PADDING, height - ATTRIBUTION_HEIGHT / 2);
}

/** Returns `region` of the map as a JPEG, once its tiles and labels have been drawn. */
export async function captureSnapshot(
  map: MapLibreMap,
  region: VisibleRegion,
): Promise<MapSnapshot> {
  const context = createCanvasContext(region.width, region.height, map.getPixelRatio());
  const mapCanvas = map.getCanvas();

  map.triggerRepaint();
  await map.once('idle');
  // WebGL clears its buffer after each frame, so only the render callback can read it.
  map.once('render', () => {
    context.drawImage(mapCanvas, 0, -region.top, mapCanvas.clientWidth, mapCanvas.clientHeight);
  });
  map.redraw();

  paintAttribution(context, region);
  return {
    jpegBase64: encodeImage(context, 'image/jpeg', JPEG_QUALITY),
    width: context.canvas.width,
    height: context.canvas.height,
  };
}
