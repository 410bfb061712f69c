import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createBufferedEmitter } from '../../utils/createBufferedEmitter';
import type { Alert, AlertPermission, Alerts } from '../alerts';
import type { CrashReporter } from '../crashReporter';

const CHANNEL = {
  id: 'todo-alerts',
  name: 'To-do alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const PERMISSION_STATUSES: Record<AuthorizationStatus, AlertPermission['status']> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function convertToPermission(settings: NotificationSettings): Promise<AlertPermission> {
  // Android can block the channel while the app as a whole stays authorized.
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL.id);
  return {
    status: isChannelBlocked ? 'denied' : PERMISSION_STATUSES[settings.authorizationStatus],
    hasExactTiming: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

/** Notifee parses the title and the body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function scheduleAlert({ id, title, body, timestamp, isExact }: Alert): Promise<void> {
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: {
        type: isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}

/** Call at startup: Android delivers background events without mounting the app. */
export function createAlerts(crashReporter: CrashReporter): Alerts {
  const taps = createBufferedEmitter<string>();

  function emitTap(notification: Notification | undefined): void {
    if (notification?.id) {
      taps.emit(notification.id);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      emitTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(
    initial => emitTap(initial?.notification),
    (error: unknown) => crashReporter.reportError(error, 'getInitialNotification'),
  );

  return {
    getPermission: async () => convertToPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => convertToPermission(await notifee.requestPermission()),
    openExactTimingSettings: () => notifee.openAlarmPermissionSettings(),
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    scheduleAlert,
    cancelAlert: alertId => notifee.cancelTriggerNotification(alertId),
    addTapListener: taps.subscribe,
  };
}
