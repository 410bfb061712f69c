import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Pressable, View } from 'react-native';
import {
  parseAppMessage,
  type AppMessage,
  type PageMessage,
  type PlacePin,
  type WaypointPin,
} from '../../src/features/map/bridge/messages';
import type { WebViewProps } from '../../src/services/webView';
import { createEmitter } from '../../src/utils/createEmitter';

/** The two markers that start and end a JPEG. */
const SNAPSHOT = { jpegBase64: '/9j/2Q==', width: 780, height: 660 };

export interface FakeMapPage {
  /** What the app has sent to the current page. */
  receivedMessages: AppMessage[];
  sendMessage(message: PageMessage): void;
  killProcess(): void;
}

/** Returns a WebView that plays the map page's part. Each pin is a button named "NAME pin". */
export function createFakeMapPage(): {
  mapPage: FakeMapPage;
  WebView: ComponentType<WebViewProps>;
} {
  const pageMessages = createEmitter<PageMessage>();
  const processExits = createEmitter();
  const mapPage: FakeMapPage = {
    receivedMessages: [],
    sendMessage: pageMessages.emit,
    killProcess: processExits.emit,
  };

  function renderPin(type: 'waypoint' | 'place', { id, name }: WaypointPin | PlacePin): ReactNode {
    return (
      <Pressable
        key={id}
        role="button"
        aria-label={`${name} pin`}
        onPress={() => mapPage.sendMessage({ type: 'selected', selection: { type, id } })}
      />
    );
  }

  function FakeWebView({ ref, onMessage, onProcessGone }: WebViewProps): ReactNode {
    const [waypoints, setWaypoints] = useState<WaypointPin[]>([]);
    const [places, setPlaces] = useState<PlacePin[]>([]);
    const deliverMessage = useEffectEvent((message: PageMessage) =>
      onMessage(JSON.stringify(message)),
    );

    useImperativeHandle(ref, () => ({
      postMessage(json) {
        const message = parseAppMessage(json);
        mapPage.receivedMessages.push(message);
        if (message.type === 'setWaypoints') {
          setWaypoints(message.waypoints);
        } else if (message.type === 'setPlaces') {
          setPlaces(message.places);
        } else if (message.type === 'captureSnapshot') {
          mapPage.sendMessage({
            type: 'snapshotCaptured',
            requestId: message.requestId,
            snapshot: SNAPSHOT,
          });
        }
      },
    }));
    useEffect(() => processExits.subscribe(onProcessGone), [onProcessGone]);
    useEffect(() => pageMessages.subscribe(message => deliverMessage(message)), []);
    useEffect(() => {
      mapPage.receivedMessages.length = 0;
      mapPage.sendMessage({ type: 'ready' });
      mapPage.sendMessage({ type: 'rendered' });
    }, []);

    return (
      <View>
        {waypoints.map(waypoint => renderPin('waypoint', waypoint))}
        {places.map(place => renderPin('place', place))}
      </View>
    );
  }

  return { mapPage, WebView: FakeWebView };
}
