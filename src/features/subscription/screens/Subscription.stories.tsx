import type { Meta, StoryObj } from '@storybook/react';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import type { LevelOffer } from '../../../services/billing';
import type { BillingOffer } from '../hooks/useBillingOffer';
import { SubscriptionScreenView } from './SubscriptionScreen.view';

const levels: LevelOffer[] = [
  { level: 'basic', monthlyPrice: '$1.99' },
  { level: 'plus', monthlyPrice: '$3.99' },
];
const unpricedLevels = levels.map(offer => ({ ...offer, monthlyPrice: null }));
const offerWithoutTrial: BillingOffer = { status: 'loaded', levels, isTrialEligible: false };

const meta = {
  title: 'Subscription',
  component: SubscriptionScreenView,
  args: {
    entitlement: 'free',
    status: { kind: 'free' },
    usage: [{ limit: 'activeTrips', usedCount: 1 }],
    offer: { status: 'loaded', levels, isTrialEligible: true },
    lastAttempt: null,
    ...createCallbacks('onRunAction', 'onReloadOffer', 'onClose'),
  },
} satisfies Meta<typeof SubscriptionScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Free: Story = {};

export const CanvasLimit: Story = {
  args: {
    limit: 'canvases',
    usage: [
      { limit: 'canvases', usedCount: 2 },
      { limit: 'waypoints', usedCount: 4 },
    ],
  },
};

export const BackupLimit: Story = { args: { limit: 'cloudBackup' } };

export const Trial: Story = {
  args: {
    entitlement: 'trial',
    status: { kind: 'active', level: 'trial', endDate: '2027-08-18' },
    offer: offerWithoutTrial,
  },
};

export const Plus: Story = {
  args: {
    entitlement: 'plus',
    status: { kind: 'active', level: 'plus', endDate: '2028-03-01' },
    offer: offerWithoutTrial,
  },
};

export const Expired: Story = {
  args: { status: { kind: 'expired', endDate: '2027-08-10' }, offer: offerWithoutTrial },
};

export const Unverified: Story = {
  args: {
    entitlement: 'plus',
    status: { kind: 'unverified', level: 'plus', remainingDayCount: 3, isSessionExpired: false },
    offer: { status: 'offline' },
  },
};

export const GraceEnded: Story = {
  args: {
    status: { kind: 'unverified', level: 'plus', remainingDayCount: 0, isSessionExpired: false },
    offer: { status: 'failed' },
  },
};

export const TrialOnly: Story = {
  args: { offer: { status: 'loaded', levels: unpricedLevels, isTrialEligible: true } },
};

export const NotOnSale: Story = { args: { ...TrialOnly.args, limit: 'cloudBackup' } };

export const LongPrices: Story = {
  args: {
    offer: {
      status: 'loaded',
      isTrialEligible: false,
      levels: [
        { level: 'basic', monthlyPrice: 'IDR 29,000.00' },
        { level: 'plus', monthlyPrice: 'IDR 59,000.00' },
      ],
    },
  },
};

export const Loading: Story = { args: { offer: { status: 'loading' } } };

export const Purchasing: Story = { args: { lastAttempt: { action: 'trial', outcome: null } } };

export const Pending: Story = { args: { lastAttempt: { action: 'basic', outcome: 'pending' } } };

export const Cancelled: Story = {
  args: { lastAttempt: { action: 'basic', outcome: 'cancelled' } },
};

export const Failed: Story = {
  args: { lastAttempt: { action: 'basic', outcome: 'serviceUnavailable' } },
};

export const NothingToRestore: Story = {
  args: { lastAttempt: { action: 'restore', outcome: 'nothingToRestore' } },
};

export const TrialUnavailable: Story = {
  args: { ...Expired.args, lastAttempt: { action: 'trial', outcome: 'trialUnavailable' } },
};
