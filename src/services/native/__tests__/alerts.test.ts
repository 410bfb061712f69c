import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createFakeCrashReporter } from '../../../../dev/fakes/recordingFakes';
import { createAlerts } from '../alerts';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 },
  AndroidImportance: { HIGH: 4 },
  AndroidNotificationSetting: { DISABLED: 0, ENABLED: 1 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  EventType: { PRESS: 1, DELIVERED: 3 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const mockedNotifee = jest.mocked(notifee);
const alert = {
  id: 'todo-1',
  title: 'Swim',
  body: 'Wonderland Trail',
  timestamp: 1e13,
  isExact: true,
};
const pressEvent = { type: EventType.PRESS, detail: { notification: { id: alert.id } } };

function createAdapter() {
  return createAlerts(createFakeCrashReporter());
}

function mockSettings(
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  mockedNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  } as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  mockedNotifee.getInitialNotification.mockResolvedValue(null);
  mockedNotifee.isChannelBlocked.mockResolvedValue(false);
});

test.each([
  ['undetermined', AuthorizationStatus.NOT_DETERMINED],
  ['denied', AuthorizationStatus.DENIED],
  ['granted', AuthorizationStatus.AUTHORIZED],
  ['granted', AuthorizationStatus.PROVISIONAL],
])('reports %s for the authorization status %d', async (status, authorizationStatus) => {
  mockSettings(authorizationStatus);

  expect(await createAdapter().getPermission()).toEqual({ status, hasExactTiming: true });
});

test('reports a blocked channel as denied', async () => {
  mockSettings(AuthorizationStatus.AUTHORIZED);
  mockedNotifee.isChannelBlocked.mockResolvedValue(true);

  expect(await createAdapter().getPermission()).toMatchObject({ status: 'denied' });
});

test('reports that exact alarms are disabled', async () => {
  mockSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.DISABLED);

  expect(await createAdapter().getPermission()).toMatchObject({ hasExactTiming: false });
});

test.each([
  [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('uses an alarm that fires while idle when isExact is %s', async (isExact, type) => {
  await createAdapter().scheduleAlert({ ...alert, isExact });

  const [, trigger] = mockedNotifee.createTriggerNotification.mock.calls[0];
  expect(trigger).toMatchObject({ timestamp: alert.timestamp, alarmManager: { type } });
});

test('posts to the channel that it creates, and opens the app on a press', async () => {
  await createAdapter().scheduleAlert(alert);

  const [channel] = mockedNotifee.createChannel.mock.calls[0];
  const [notification] = mockedNotifee.createTriggerNotification.mock.calls[0];
  expect(notification.android).toMatchObject({
    channelId: channel.id,
    pressAction: { id: 'default' },
  });
});

test.each([
  ['android', 'Salt &amp; &lt;b>Pepper'],
  ['ios', 'Salt & <b>Pepper'],
] as const)('keeps markup as plain text on %s', async (platform, expectedText) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createAdapter().scheduleAlert({
    ...alert,
    title: 'Salt & <b>Pepper',
    body: 'Salt & <b>Pepper',
  });

  const [notification] = mockedNotifee.createTriggerNotification.mock.calls[0];
  expect(notification).toMatchObject({ title: expectedText, body: expectedText });
});

test('rejects when the library throws synchronously for a past timestamp', async () => {
  mockedNotifee.createTriggerNotification.mockImplementationOnce(() => {
    throw new Error("'trigger.timestamp' date must be in the future.");
  });

  await expect(createAdapter().scheduleAlert({ ...alert, timestamp: 0 })).rejects.toThrow(
    'in the future',
  );
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  method => {
    const listener = jest.fn();
    createAdapter().addTapListener(listener);
    const [handleEvent] = mockedNotifee[method].mock.calls[0];

    handleEvent(pressEvent);

    expect(listener.mock.calls).toEqual([[alert.id]]);
  },
);

test('does not report a delivery as a tap', () => {
  const listener = jest.fn();
  createAdapter().addTapListener(listener);
  const [handleEvent] = mockedNotifee.onForegroundEvent.mock.calls[0];

  handleEvent({ ...pressEvent, type: EventType.DELIVERED });

  expect(listener).not.toHaveBeenCalled();
});

test('reports the press that launched the app to the first listener only', async () => {
  const initialNotification = Promise.resolve({
    ...pressEvent.detail,
    pressAction: { id: 'default' },
  });
  mockedNotifee.getInitialNotification.mockReturnValue(initialNotification);
  const alerts = createAdapter();
  await initialNotification;
  const listener = jest.fn();

  const removeListener = alerts.addTapListener(listener);
  removeListener();
  alerts.addTapListener(listener);

  expect(listener.mock.calls).toEqual([[alert.id]]);
});
