import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PhotoSource } from '../services/camera';
import type { Limit } from '../utils/LimitError';

export type TripTabParamList = {
  Gear: { tripId: string };
  /** `todoId` opens that to-do, as when its alert is tapped. */
  Todos: { tripId: string; todoId?: string };
  Map: { tripId: string };
  Journal: { tripId: string };
  Group: { tripId: string };
};

export type RootStackParamList = {
  Intro: undefined;
  Trips: undefined;
  TripEditor: { tripId?: string };
  Trip: { tripId: string } & Partial<NavigatorScreenParams<TripTabParamList>>;
  ShiftPlan: { tripId: string };
  GearImport: { tripId: string };
  RouteImport: { tripId: string };
  /** `path` is the absolute path of a JPEG in the cache. */
  SnapshotPreview: { tripId: string; path: string; width: number; height: number };
  Camera: { tripId: string };
  /** `path` is the temporary file of the photo that was taken or picked. */
  PhotoFilter: { tripId: string; source: PhotoSource; path: string };
  MediaViewer: { tripId: string; mediaId: string };
  CanvasEditor: { tripId: string; canvasId: string };
  CanvasExport: undefined;
  LinedStationery: undefined;
  SignIn: undefined;
  /** `limit` is the free limit that the hiker reached, in the trip `tripId`. */
  Subscription: { limit?: Limit; tripId?: string };
  Settings: undefined;
  About: undefined;
  Backup: undefined;
  /** `tripId` is the only trip that starts out selected. */
  Restore: { tripId?: string };
  TripExport: { tripId: string };
  TripImport: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TripTabProps<Name extends keyof TripTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TripTabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation`.
    interface RootParamList extends RootStackParamList {}
  }
}
