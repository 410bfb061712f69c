import type { Map as MapLibreMap, Point } from 'maplibre-gl';
import type { MapSelection } from '../../../src/features/map/bridge/messages';
import { buildPoint, unwrapLongitude } from '../geometry';
import { setFeatures } from '../setFeatures';
import { drawPin, measurePin } from './drawPin';
import { layoutPins, type PinLayout, type ProjectedPin } from './layoutPins';
import type { Pin } from './pin';

/** Pins this far outside the page are drawn too, so that they are there during a pan. */
const OVERSCAN_PIXELS = 300;
const TAP_RADIUS_PIXELS = 16;

interface PinLayer {
  setPins(pins: readonly Pin[]): void;
  /** Returns what a tap at `point` selects. */
  findSelection(point: Point): MapSelection | null;
}

/** Draws only the pins that are near the view and have room, so that thousands stay fast. */
export function createPinLayer(map: MapLibreMap): PinLayer {
  const addedImageIds = new Set<string>();
  let allPins: readonly Pin[] = [];
  let layout: PinLayout = { pins: [], dots: [] };

  function getImageId(pin: Pin): string {
    return JSON.stringify(pin.appearance);
  }

  function projectNearbyPins(): ProjectedPin[] {
    const { clientWidth, clientHeight } = map.getContainer();
    const centerLon = map.getCenter().lng;
    return allPins.flatMap(pin => {
      const { x, y } = map.project([unwrapLongitude(pin.lon, centerLon), pin.lat]);
      const distanceOutside = Math.max(-x, -y, x - clientWidth, y - clientHeight);
      return distanceOutside < OVERSCAN_PIXELS ? [{ ...pin, x, y }] : [];
    });
  }

  function addImage(pin: Pin): void {
    const imageId = getImageId(pin);
    if (!addedImageIds.has(imageId)) {
      const pixelRatio = map.getPixelRatio();
      map.addImage(imageId, drawPin(pin.appearance, pixelRatio), { pixelRatio });
      addedImageIds.add(imageId);
    }
  }

  function removeUnusedImages(): void {
    const usedImageIds = new Set(layout.pins.map(getImageId));
    for (const imageId of addedImageIds) {
      if (!usedImageIds.has(imageId)) {
        map.removeImage(imageId);
        addedImageIds.delete(imageId);
      }
    }
  }

  function drawPins(): void {
    layout = layoutPins(projectNearbyPins(), measurePin);
    layout.pins.forEach(addImage);
    setFeatures(
      map,
      'pins',
      layout.pins.map((pin, index) =>
        buildPoint(pin, {
          selection: JSON.stringify(pin.selection),
          imageId: getImageId(pin),
          zIndex: -index,
        }),
      ),
    );
    setFeatures(
      map,
      'points',
      layout.dots.map(dot =>
        buildPoint(dot, { selection: JSON.stringify(dot.selection), color: dot.appearance.color }),
      ),
    );
  }

  map.on('moveend', drawPins);
  map.on('idle', removeUnusedImages);

  return {
    setPins(pins) {
      allPins = pins;
      drawPins();
    },
    findSelection({ x, y }) {
      const [feature] = [
        ...map.queryRenderedFeatures([x, y], { layers: ['pins'] }),
        ...map.queryRenderedFeatures(
          [
            [x - TAP_RADIUS_PIXELS, y - TAP_RADIUS_PIXELS],
            [x + TAP_RADIUS_PIXELS, y + TAP_RADIUS_PIXELS],
          ],
          { layers: ['points'] },
        ),
      ];
      return feature ? JSON.parse(feature.properties.selection) : null;
    },
  };
}
