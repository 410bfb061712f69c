import type { Map as MapLibreMap } from 'maplibre-gl';
import type { MapInsets } from '../../src/features/map/bridge/messages';
import type { Coordinates } from '../../src/utils/geodesy';
import { containsPoint, getBounds, type Bounds } from './geometry';

// A single point is shown no closer than its tiles are useful. The hiker can zoom in further.
const MAX_BUNDLED_FIT_ZOOM = 9;
const MAX_DETAIL_FIT_ZOOM = 13.5;

/** Leaves room for the widest pin at each edge, and for the attribution. */
const FIT_PADDING = { top: 58, right: 86, bottom: 40, left: 86 };
const MIN_VISIBLE_HEIGHT = 140;
const MOVE_DURATION_MS = 500;

/** The part of the page that the app's controls leave uncovered, in CSS pixels. */
export interface VisibleRegion {
  top: number;
  width: number;
  height: number;
}

interface Camera {
  setInsets(insets: MapInsets): void;
  setDetailBounds(detailBounds: Bounds[]): void;
  /** Keeps `points` in view as the insets change, until the hiker moves the map. */
  fitPoints(points: readonly Coordinates[]): void;
  /** Centres `point`, and zooms in unless the map is already close. */
  showPoint(point: Coordinates): void;
  /** Stops following the fitted points. */
  releaseTarget(): void;
  getVisibleRegion(): VisibleRegion;
  getVisibleCenter(): Coordinates;
}

export function createCamera(map: MapLibreMap): Camera {
  let insets: MapInsets = { top: 0, bottom: 0 };
  let detailBounds: Bounds[] = [];
  let target: { points: readonly Coordinates[]; allowedZoom: number } | null = null;
  let isRendered = false;

  function getVisibleRegion(): VisibleRegion {
    const { clientWidth, clientHeight } = map.getContainer();
    const height = Math.max(clientHeight - insets.top - insets.bottom, MIN_VISIBLE_HEIGHT);
    return { top: insets.top, width: clientWidth, height };
  }

  function moveToTarget(): void {
    if (!target) {
      return;
    }
    const { points, allowedZoom } = target;
    const { top, height } = getVisibleRegion();
    const hasDetail = detailBounds.some(bounds =>
      points.some(point => containsPoint(bounds, point)),
    );
    map.fitBounds(getBounds(points), {
      maxZoom: Math.max(hasDetail ? MAX_DETAIL_FIT_ZOOM : MAX_BUNDLED_FIT_ZOOM, allowedZoom),
      padding: {
        ...FIT_PADDING,
        top: FIT_PADDING.top + top,
        bottom: FIT_PADDING.bottom + map.getContainer().clientHeight - top - height,
      },
      linear: true,
      duration: isRendered ? MOVE_DURATION_MS : 0,
    });
  }

  function releaseTarget(): void {
    target = null;
  }

  map.on('movestart', event => {
    if (event.originalEvent) {
      releaseTarget();
    }
  });
  map.on('resize', moveToTarget);
  map.once('idle', () => {
    isRendered = true;
  });

  return {
    getVisibleRegion,
    releaseTarget,
    setInsets(nextInsets) {
      insets = nextInsets;
      map.getContainer().style.setProperty('--bottom-inset', `${insets.bottom}px`);
      moveToTarget();
    },
    setDetailBounds(nextBounds) {
      detailBounds = nextBounds;
      moveToTarget();
    },
    fitPoints(points) {
      // Several points are spread apart even where only the bundled map lies below them.
      const allowedZoom = points.length > 1 ? MAX_DETAIL_FIT_ZOOM : 0;
      target = points.length > 0 ? { points, allowedZoom } : null;
      moveToTarget();
    },
    showPoint(point) {
      target = { points: [point], allowedZoom: map.getZoom() };
      moveToTarget();
    },
    getVisibleCenter() {
      const { top, width, height } = getVisibleRegion();
      const center = map.unproject([width / 2, top + height / 2]).wrap();
      return { lat: center.lat, lon: center.lng };
    },
  };
}
