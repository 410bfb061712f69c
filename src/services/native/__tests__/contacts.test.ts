import { PermissionsAndroid, Platform } from 'react-native';
import NativeContacts from 'react-native-contacts';
import { createContacts } from '../contacts';

let mockSettings: Record<string, unknown> = {};

jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: {
    get: (key: string) => mockSettings[key],
    set: (values: object) => Object.assign(mockSettings, values),
  },
}));

// `checkPermission` on iOS and `requestPermission` on Android can stay pending forever.
jest.mock('react-native-contacts', () => ({
  checkPermission: () => new Promise(() => {}),
  requestPermission: jest.fn(),
  getAllWithoutPhotos: jest.fn(),
}));

const mockedContacts = jest.mocked(NativeContacts);

beforeEach(() => {
  jest.restoreAllMocks();
  mockSettings = {};
  mockedContacts.requestPermission.mockReset().mockReturnValue(new Promise(() => {}));
});

describe('on iOS', () => {
  test('reports undetermined, without a prompt, before the first request', async () => {
    expect(await createContacts().getPermission()).toBe('undetermined');
    expect(mockedContacts.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['authorized', 'granted'],
    ['limited', 'limited'],
    ['denied', 'denied'],
  ] as const)('reports the answer %s as %s after a restart', async (answer, expectedPermission) => {
    mockedContacts.requestPermission.mockResolvedValue(answer);

    await createContacts().requestPermission();

    expect(await createContacts().getPermission()).toBe(expectedPermission);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test.each([
    [true, 'granted'],
    [false, 'undetermined'],
  ])('reports a check of %s as %s before a request', async (isGranted, expectedPermission) => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);

    expect(await createContacts().getPermission()).toBe(expectedPermission);
  });

  test('reports denied after a refused request', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
    const contacts = createContacts();

    await contacts.requestPermission();

    expect(await contacts.getPermission()).toBe('denied');
  });
});

test.each([
  [{ displayName: 'Dr Ana Torres', givenName: 'Ana', familyName: 'Torres' }, 'Dr Ana Torres'],
  [{ givenName: 'Ana', familyName: 'Torres' }, 'Ana Torres'],
  [{ givenName: '', familyName: '', company: 'Longmire Shuttle' }, 'Longmire Shuttle'],
  [{ displayName: null, givenName: null, familyName: '', company: null }, ''],
])('names the contact %j %j', async (fields, name) => {
  const phoneNumbers = [{ label: 'mobile', number: '555-0142' }];
  mockedContacts.getAllWithoutPhotos.mockResolvedValue([
    { recordID: '7', phoneNumbers, ...fields } as never,
  ]);

  expect(await createContacts().listContacts()).toEqual([{ id: '7', name, phoneNumbers }]);
});
