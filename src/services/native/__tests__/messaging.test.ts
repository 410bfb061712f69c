import { Linking, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { messaging } from '../messaging';

// The library's JavaScript runs unchanged; only its native module is replaced.
const sendNatively = jest.fn();
NativeModules.SendSMS = { send: sendNatively };

const draft = { phoneNumbers: ['555-0142', '555-0117'], body: 'Check-in' };

function mockResult(...flags: [isCompleted: boolean, isCancelled: boolean, hasFailed: boolean]) {
  sendNatively.mockImplementation((options, callback) => {
    if (!options.successTypes) {
      throw new Error('Must provide successTypes');
    }
    callback(...flags);
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  sendNatively.mockReset();
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
});

test.each(['ios', 'android'] as const)(
  'opens the composer without READ_SMS on %s',
  async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
    mockResult(true, false, false);

    await messaging.openComposer(draft);

    const [options] = sendNatively.mock.calls[0];
    expect(options).toMatchObject({ recipients: draft.phoneNumbers, body: draft.body });
  },
);

test('reports a cancelled message as closed', async () => {
  mockResult(false, true, false);

  expect(await messaging.openComposer(draft)).toBe('closed');
});

test('is unavailable when no app opens sms: links', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  expect(await messaging.openComposer(draft)).toBe('unavailable');
});

test('is unavailable when the native module reports an error', async () => {
  mockResult(false, false, true);

  expect(await messaging.openComposer(draft)).toBe('unavailable');
});

test('rejects when the native module throws', async () => {
  sendNatively.mockImplementation(() => {
    throw new Error('native failure');
  });

  await expect(messaging.openComposer(draft)).rejects.toThrow('native failure');
});
