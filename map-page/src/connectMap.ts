import type { Map as MapLibreMap } from 'maplibre-gl';
import type { AppMessage, MapSelection } from '../../src/features/map/bridge/messages';
import type { Coordinates } from '../../src/utils/geodesy';
import { addAppMessageListener, postPageMessage } from './bridge';
import { createCamera } from './camera';
import { setMapStyle } from './createMap';
import { buildLegLines, buildLine, buildPoint, preferNearbyPoints } from './geometry';
import { buildPins, type PinContent } from './pins/pin';
import { createPinLayer } from './pins/pinLayer';
import { addPressListeners } from './pressGestures';
import { setFeatures } from './setFeatures';
import { captureSnapshot } from './snapshot';
import { rangeRequests } from './tiles/archives';

interface MapContent extends PinContent {
  trackPoints: readonly Coordinates[];
  location: Coordinates | null;
}

/** Applies the app's messages to `map`, and reports the hiker's gestures to the app. */
export function connectMap(map: MapLibreMap): void {
  const camera = createCamera(map);
  const pinLayer = createPinLayer(map);
  const content: MapContent = {
    waypoints: [],
    places: [],
    selection: null,
    trackPoints: [],
    location: null,
  };

  function drawTrack(): void {
    const { trackPoints } = content;
    setFeatures(map, 'track', trackPoints.length > 0 ? [buildLine(trackPoints)] : []);
  }

  /** Redraws everything except the track, which may have many thousands of points. */
  function updateContent(changes: Partial<MapContent>): void {
    const { waypoints, trackPoints, location } = Object.assign(content, changes);
    setFeatures(map, 'legs', trackPoints.length > 0 ? [] : buildLegLines(waypoints));
    setFeatures(map, 'location', location ? [buildPoint(location)] : []);
    pinLayer.setPins(buildPins(content));
  }

  async function handleMessage(message: AppMessage): Promise<void> {
    switch (message.type) {
      case 'setStyle':
        setMapStyle(map, message.archives, message.unitSystem);
        camera.setDetailBounds(message.archives.map(archive => archive.bounds));
        updateContent({});
        drawTrack();
        break;
      case 'setInsets':
        camera.setInsets(message.insets);
        break;
      case 'setTrack':
        updateContent({ trackPoints: message.points });
        drawTrack();
        break;
      case 'setWaypoints':
        updateContent({ waypoints: message.waypoints });
        break;
      case 'setPlaces':
        updateContent({ places: message.places });
        if (message.places.length > 0) {
          // An exact name on another continent must not pull the view away from the local results.
          camera.fitPoints(preferNearbyPoints(message.places, camera.getVisibleCenter()));
        }
        break;
      case 'setSelection':
        updateContent({ selection: message.selection });
        break;
      case 'setLocation':
        updateContent({ location: message.location });
        break;
      case 'showRoute':
        camera.fitPoints([...content.trackPoints, ...content.waypoints]);
        break;
      case 'showPoint':
        camera.showPoint(message.point);
        break;
      case 'captureSnapshot':
        postPageMessage({
          type: 'snapshotCaptured',
          requestId: message.requestId,
          snapshot: await captureSnapshot(map, camera.getVisibleRegion()),
        });
        break;
      case 'rangeRead':
        rangeRequests.resolveRequest(message.requestId, message.base64);
        break;
    }
  }

  function postSelection(selection: MapSelection | null): void {
    // The card that opens changes the insets, which must not move the map under the finger.
    camera.releaseTarget();
    postPageMessage({ type: 'selected', selection });
  }

  addAppMessageListener(handleMessage);
  addPressListeners(map, {
    onTap: point => postSelection(pinLayer.findSelection(point)),
    onLongPress: ({ lat, lng }) =>
      postSelection({ type: 'droppedPin', coordinates: { lat, lon: lng } }),
  });
  map.on('moveend', () => postPageMessage({ type: 'moved', center: camera.getVisibleCenter() }));
  map.once('idle', () => postPageMessage({ type: 'rendered' }));
  postPageMessage({ type: 'ready' });
}
