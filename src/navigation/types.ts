import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Limit } from '../utils/LimitError';
import type { AccountParams } from './params/accountParams';
import type { BackupParams } from './params/backupParams';
import type { CanvasParams } from './params/canvasParams';
import type { GearParams } from './params/gearParams';
import type { JournalParams } from './params/journalParams';
import type { MapParams } from './params/mapParams';
import type { MediaParams } from './params/mediaParams';
import type { RouteParams } from './params/routeParams';
import type { TodoParams } from './params/todoParams';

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
  ShiftPlan: { tripId: string };
  Trip: { tripId: string } & Partial<NavigatorScreenParams<TripTabParamList>>;
  RouteImport: { tripId: string };
  Camera: { tripId: string };
  CanvasEditor: { tripId: string; canvasId: string };
  CanvasExport: undefined;
  LinedStationery: undefined;
  SignIn: undefined;
  /** `limit` is the free limit that the hiker reached, in the trip `tripId`. */
  Subscription: { limit?: Limit; tripId?: string };
  Settings: undefined;
  Backup: undefined;
  TripExport: { tripId: string };
  TripImport: undefined;
} & AccountParams &
  BackupParams &
  CanvasParams &
  GearParams &
  JournalParams &
  MapParams &
  MediaParams &
  RouteParams &
  TodoParams;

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
