import type { Meta, StoryObj } from '@storybook/react';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { SettingsScreenView } from './SettingsScreen.view';

const meta = {
  title: 'Settings',
  component: SettingsScreenView,
  args: {
    email: 'maya@example.com',
    isSessionExpired: false,
    isDeletingAccount: false,
    subscriptionStatus: { kind: 'active', level: 'plus', endDate: '2028-03-01' },
    appearance: 'system',
    ...createCallbacks(
      'onChangePreferences',
      'onOpenRoute',
      'onOpenSubscription',
      'onSignOut',
      'onDeleteAccount',
      'onBack',
    ),
  },
} satisfies Meta<typeof SettingsScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const SignedIn: Story = {};

export const SignedOut: Story = { args: { email: null, subscriptionStatus: { kind: 'free' } } };

export const SessionExpired: Story = {
  args: {
    isSessionExpired: true,
    subscriptionStatus: {
      kind: 'unverified',
      level: 'plus',
      remainingDayCount: 3,
      isSessionExpired: true,
    },
  },
};

export const LongText: Story = {
  args: { email: 'maximiliane.featherstonehaugh@alumni.mountain-university.example.org' },
};

export const DeletingAccount: Story = { args: { isDeletingAccount: true } };
