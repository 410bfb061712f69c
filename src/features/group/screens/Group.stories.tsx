import type { Meta, StoryObj } from '@storybook/react';
import {
  buildContact,
  buildGroupMembers,
  buildNumberedContacts,
  GROUP_CONTACTS,
  SAMPLE_CONTACTS,
} from '../../../../dev/fixtures/contacts';
import { buildTrip } from '../../../../dev/fixtures/records';
import {
  buildTripHeader,
  createCallbacks,
  withTabBar,
} from '../../../../dev/fixtures/storyHelpers';
import { withSampleWaypoints } from '../../../../dev/fixtures/withSampleWaypoints';
import { Dialog } from '../../../components/modals/Dialog';
import { MessageTemplateSheet } from '../components/MessageTemplateSheet';
import { PhoneNumberSheet } from '../components/PhoneNumberSheet';
import { MESSAGING_UNAVAILABLE_NOTICE } from '../hooks/useOpenComposer';
import { indexContacts, type AddressBook } from '../utils/addressBook';
import { GroupScreenView } from './GroupScreen.view';

const members = buildGroupMembers(GROUP_CONTACTS);

const meta = {
  title: 'Group',
  component: GroupScreenView,
  decorators: [withTabBar('Group')],
  args: {
    header: buildTripHeader(),
    members,
    addressBook: { status: 'granted', contacts: indexContacts(SAMPLE_CONTACTS) },
    ...createCallbacks(
      'onSelectContact',
      'onDeselectMember',
      'onRemoveMember',
      'onRequestPermission',
      'onOpenSettings',
      'onRetry',
      'onOpenMessages',
      'onOpenTemplates',
    ),
  },
} satisfies Meta<typeof GroupScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

function createEmptyStory(status: AddressBook['status']): Story {
  return { args: { members: [], addressBook: { status, contacts: [] } } };
}

export const Populated: Story = {};

export const NoMembers: Story = { args: { members: [] } };

export const Loading = createEmptyStory('loading');

export const PermissionNotAsked = createEmptyStory('undetermined');

export const PermissionDenied: Story = {
  args: { addressBook: { status: 'denied', contacts: [] } },
};

export const NoContacts = createEmptyStory('granted');

export const NoSharedContacts = createEmptyStory('limited');

export const Failed = createEmptyStory('failed');

export const LimitedAccess: Story = {
  args: { addressBook: { status: 'limited', contacts: indexContacts(GROUP_CONTACTS.slice(0, 2)) } },
};

export const RemovedContact: Story = {
  args: { addressBook: { status: 'granted', contacts: indexContacts(SAMPLE_CONTACTS.slice(1)) } },
};

const unusualContacts = indexContacts([
  buildContact('', '+1 509 555 0100'),
  buildContact(
    'Alexandra Wolfeschlegelstein-Montgomery (Longmire ranger station)',
    '+44 20 7946 0958',
  ),
]);

export const FullWithLongText: Story = {
  args: {
    members: buildGroupMembers([
      ...unusualContacts,
      ...GROUP_CONTACTS,
      ...buildNumberedContacts(14),
    ]),
    addressBook: {
      status: 'granted',
      contacts: indexContacts([
        ...unusualContacts,
        ...SAMPLE_CONTACTS,
        ...buildNumberedContacts(14),
      ]),
    },
  },
};

export const ReadOnly: Story = { args: { header: buildTripHeader({ isReadOnly: true }) } };

export const ReadOnlyEmpty: Story = { args: { ...ReadOnly.args, members: [] } };

export const NumberChoice: Story = {
  render: () => (
    <PhoneNumberSheet
      contact={buildContact('Grace Kim', '(206) 555-0151', '(206) 555-0152', '(360) 555-0153')}
      {...createCallbacks('onSelect', 'onClose')}
    />
  ),
};

export const MessageTemplates: Story = {
  decorators: [withSampleWaypoints],
  render: () => (
    <MessageTemplateSheet trip={buildTrip()} {...createCallbacks('onSelect', 'onClose')} />
  ),
};

export const MessagingUnavailable: Story = {
  render: () => (
    <Dialog
      {...MESSAGING_UNAVAILABLE_NOTICE}
      buttons={[{ value: 'ok', label: 'OK', variant: 'primary' }]}
      {...createCallbacks('onClose')}
    />
  ),
};
