import type { LngLat, Map as MapLibreMap, Point } from 'maplibre-gl';

const LONG_PRESS_DURATION_MS = 500;

interface PressListeners {
  onTap(point: Point): void;
  onLongPress(position: LngLat): void;
}

/** MapLibre has no long-press event, and iOS sends no `contextmenu`. */
export function addPressListeners(map: MapLibreMap, { onTap, onLongPress }: PressListeners): void {
  let timeoutId: number | undefined;
  let isLongPress = false;

  function cancelLongPress(): void {
    window.clearTimeout(timeoutId);
  }

  map.getCanvasContainer().addEventListener('pointerdown', event => {
    cancelLongPress();
    isLongPress = false;
    if (event.isPrimary) {
      timeoutId = window.setTimeout(() => {
        isLongPress = true;
        onLongPress(map.unproject([event.clientX, event.clientY]).wrap());
      }, LONG_PRESS_DURATION_MS);
    }
  });
  window.addEventListener('pointerup', cancelLongPress);
  window.addEventListener('pointercancel', cancelLongPress);
  map.on('movestart', cancelLongPress);
  map.on('click', event => {
    if (!isLongPress) {
      onTap(event.point);
    }
  });
}
