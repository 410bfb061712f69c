import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import type { FakeContacts } from '../../../../../dev/fakes/fakeContacts';
import {
  buildGroupMembers,
  buildNumberedContacts,
  GROUP_CONTACTS,
} from '../../../../../dev/fixtures/contacts';
import { buildTrip, buildWaypoint, TRIP_ID } from '../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../dev/fixtures/seed';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import {
  enterText,
  launchApp,
  openTrip,
  pressButton,
  pressControl,
  restartApp,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import { listGroupMembers } from '../../../../database/repositories/groupMembers';

const groupMembers = buildGroupMembers(GROUP_CONTACTS.slice(0, 2));
const EXPECTED_DRAFT = { phoneNumbers: ['(206) 555-0142', '(253) 555-0117'], body: '' };

async function renderGroupTab(seed: Seed = {}, contacts: Partial<FakeContacts> = {}) {
  const services = await createTestServices({
    trips: [buildTrip()],
    device: { contacts: 'granted' },
    ...seed,
  });
  Object.assign(services.contacts, contacts);
  await launchApp(services);
  await openTrip('Group');
  return services;
}

describe('choosing members', () => {
  test('acceptance check 7: a 21st contact is blocked, and the counter shows 20/20', async () => {
    const addressBook = buildNumberedContacts(21);
    await renderGroupTab(
      { groupMembers: buildGroupMembers(addressBook.slice(2)) },
      { addressBook },
    );
    await pressControl('checkbox', /^Hiker 01/);

    await pressControl('checkbox', /^Hiker 02/);

    expect(screen.getByRole('checkbox', { name: /^Hiker 02/ })).not.toBeChecked();
    expect(screen.getByText(/^A group holds up to 20 people/)).toBeOnTheScreen();
    expect(screen.getByText('20/20')).toBeOnTheScreen();
  });

  test('the selection survives a restart', async () => {
    const services = await renderGroupTab();

    await pressControl('checkbox', /^Ana Torres/);
    await restartApp(services);
    await openTrip('Group');

    expect(await screen.findByRole('checkbox', { name: /^Ana Torres/ })).toBeChecked();
  });

  test('the members of another trip are not selected', async () => {
    const otherTrip = buildTrip({ id: 'other', name: 'Hoh River', startDate: '2027-08-16' });

    await renderGroupTab({
      trips: [buildTrip(), otherTrip],
      groupMembers: buildGroupMembers(GROUP_CONTACTS, otherTrip.id),
    });

    expect(screen.getByText('0/20')).toBeOnTheScreen();
  });

  test('unticking a contact removes the member', async () => {
    await renderGroupTab({ groupMembers });

    await pressControl('checkbox', /^Ana Torres/);

    expect(screen.getByText('1/20')).toBeOnTheScreen();
  });

  test('Undo restores a member removed from the card', async () => {
    await renderGroupTab({ groupMembers });
    await pressButton('Remove Ana Torres');

    await pressButton('Undo');

    expect(screen.getByText('2/20')).toBeOnTheScreen();
  });

  test('a contact without a number is disabled', async () => {
    await renderGroupTab();

    expect(
      await screen.findByRole('checkbox', { name: 'Dev Patel, No phone number' }),
    ).toBeDisabled();
  });

  test('saves the chosen number of a contact with several', async () => {
    const { database } = await renderGroupTab();

    await pressControl('checkbox', 'Grace Kim, 3 numbers');
    await pressButton('(206) 555-0152');

    expect(listGroupMembers(database, TRIP_ID)).toMatchObject([{ phoneNumber: '(206) 555-0152' }]);
  });

  test('search lists only the matching contacts', async () => {
    await renderGroupTab();

    await enterText('Search contacts', 'renee');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Renée O’Neill/);
  });

  test('the card gives way to the keyboard and keeps its counter', async () => {
    await renderGroupTab({ groupMembers });

    await runAndFlush(() =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300, screenY: 500 } }),
    );

    expect(screen.queryByRole('button', { name: 'Remove Ana Torres' })).toBeNull();
    expect(screen.getByText('2/20')).toBeOnTheScreen();
  });
});

describe('the address book', () => {
  test('opening the tab does not request the permission', async () => {
    const { contacts } = await renderGroupTab({ device: { contacts: 'willGrant' } });

    expect(await contacts.getPermission()).toBe('undetermined');
  });

  test('lists the contacts once the permission is granted', async () => {
    await renderGroupTab({ device: { contacts: 'willGrant' } });

    await pressButton('Choose contacts');

    expect(screen.getByRole('checkbox', { name: /^Ana Torres/ })).toBeOnTheScreen();
  });

  test('a denied permission links to the system settings', async () => {
    const { links } = await renderGroupTab({ device: { contacts: 'willDeny' } });

    await pressButton('Choose contacts');
    await pressButton('Open settings');

    expect(links.openedUrls).toEqual(['app-settings:']);
  });

  test('limited access is explained, and unlisted members are not reported as removed', async () => {
    await renderGroupTab(
      { groupMembers },
      { isLimited: true, addressBook: GROUP_CONTACTS.slice(1) },
    );

    expect(await screen.findByText(/^Only the contacts you’ve shared/)).toBeOnTheScreen();
    expect(screen.queryByText(/no longer in your contacts/)).toBeNull();
  });

  test('says so when the phone has no contacts', async () => {
    await renderGroupTab({}, { addressBook: [] });

    expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
  });

  test('keeps and flags a member who was removed from the phone in the background', async () => {
    const { contacts, lifecycle } = await renderGroupTab({ groupMembers });

    contacts.addressBook = GROUP_CONTACTS.slice(1);
    await runAndFlush(lifecycle.enterForeground);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Ana Torres.*no longer in your contacts/);
    expect(screen.getByText('2/20')).toBeOnTheScreen();
  });

  test('Retry reads the contacts after a failure', async () => {
    const listContacts = jest
      .fn()
      .mockRejectedValueOnce(new Error('native failure'))
      .mockResolvedValue(GROUP_CONTACTS);
    await renderGroupTab({}, { listContacts });

    await pressButton('Retry');

    expect(screen.getByRole('checkbox', { name: /^Ana Torres/ })).toBeOnTheScreen();
  });
});

describe('messages', () => {
  test('Open messages fills in the recipients, even without the contacts permission', async () => {
    const { messaging } = await renderGroupTab({ groupMembers, device: { contacts: 'denied' } });

    await pressButton('Open messages');

    expect(messaging.openedDrafts).toEqual([EXPECTED_DRAFT]);
  });

  test.each([
    ['Check-in', 'Next: Mowich Lake'],
    ['Trip plan', 'Route: Mowich Lake'],
  ])('%s fills in the recipients and the message', async (templateName, expectedText) => {
    const { messaging } = await renderGroupTab({ groupMembers, waypoints: [buildWaypoint()] });

    await pressButton('Send update');
    await pressButton(templateName);

    expect(messaging.openedDrafts).toEqual([
      { ...EXPECTED_DRAFT, body: expect.stringContaining(expectedText) },
    ]);
  });

  test('says so when the device cannot send messages', async () => {
    const { messaging } = await renderGroupTab({ groupMembers });
    messaging.isAvailable = false;

    await pressButton('Open messages');

    expect(screen.getByText('Messaging not available')).toBeOnTheScreen();
  });
});

describe('in a read-only trip', () => {
  const trips = [
    buildTrip(),
    buildTrip({ id: 'first', name: 'Lost Coast', startDate: '2027-08-01' }),
  ];

  test('the members are listed in place of the contacts', async () => {
    await renderGroupTab({ trips, groupMembers });

    expect(screen.getByText('Ana Torres')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('the group can still be messaged', async () => {
    const { messaging } = await renderGroupTab({ trips, groupMembers });

    await pressButton('Open messages');

    expect(messaging.openedDrafts).toEqual([EXPECTED_DRAFT]);
  });
});
