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

/** The real page also draws only the pins that have room. */
const MAX_PIN_COUNT = 20;

export interface FakeMapPage {
  /** Shows each pin as a button named "NAME pin". */
  WebView: ComponentType<WebViewProps>;
  /** What the app has sent to the current page. */
  receivedMessages: AppMessage[];
  sendMessage(message: PageMessage): void;
  killProcess(): void;
}

/** Returns a stand-in for the WebView and for the map page inside it. */
export function createFakeMapPage(): FakeMapPage {
  const pageMessages = createEmitter<PageMessage>();
  const processExits = createEmitter();
  const receivedMessages: AppMessage[] = [];

  function renderPin(type: 'waypoint' | 'place', { id, name }: WaypointPin | PlacePin): ReactNode {
    return (
      <Pressable
        key={id}
        role="button"
        aria-label={`${name} pin`}
        onPress={() => pageMessages.emit({ type: 'selected', selection: { type, id } })}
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
        receivedMessages.push(message);
        if (message.type === 'setWaypoints') {
          setWaypoints(message.waypoints);
        } else if (message.type === 'setPlaces') {
          setPlaces(message.places);
        } else if (message.type === 'captureSnapshot') {
          pageMessages.emit({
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
      receivedMessages.length = 0;
      pageMessages.emit({ type: 'ready' });
      pageMessages.emit({ type: 'rendered' });
    }, []);

    return (
      <View>
        {waypoints.slice(0, MAX_PIN_COUNT).map(waypoint => renderPin('waypoint', waypoint))}
        {places.map(place => renderPin('place', place))}
      </View>
    );
  }

  return {
    WebView: FakeWebView,
    receivedMessages,
    sendMessage: pageMessages.emit,
    killProcess: processExits.emit,
  };
}
