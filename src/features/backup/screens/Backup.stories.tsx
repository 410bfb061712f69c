import type { Meta, StoryObj } from '@storybook/react';
import { millisecondsInDay } from 'date-fns/constants';
import { NOW } from '../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { BYTES_PER_MEGABYTE } from '../../../utils/units';
import type { TripWithBackupStatus } from '../utils/tripBackupStatus';
import { BackupScreenView } from './BackupScreen.view';

const usage = {
  lastSuccessAt: NOW,
  usedBytes: 312 * BYTES_PER_MEGABYTE,
  quotaBytes: 10_240 * BYTES_PER_MEGABYTE,
};
const earlierUsage = { ...usage, lastSuccessAt: NOW - 3 * millisecondsInDay };

/** Returns three backed-up trips, with `values` applied to the first. */
function buildTrips(values: Partial<TripWithBackupStatus> = {}): TripWithBackupStatus[] {
  const trips = [
    { name: 'Wonderland Trail', coverName: 'alpine-trail', mediaCount: 48 },
    { name: 'Timberline Loop', coverName: 'summit-sunset', mediaCount: 112 },
    { name: 'Lost Coast', coverName: 'evening-meadow', mediaCount: 0 },
  ] as const;
  return trips.map((trip, index) => ({
    ...trip,
    id: trip.name,
    accountId: 'account',
    coverPath: null,
    documentState: 'uploaded',
    conflictEtag: null,
    uploadedMediaCount: trip.mediaCount,
    failedMediaCount: 0,
    status: 'uploaded',
    ...(index === 0 && values),
  }));
}

const pendingArgs = {
  usage: earlierUsage,
  trips: buildTrips({ status: 'pending', uploadedMediaCount: 9 }),
};

const meta = {
  title: 'Backup/Status',
  component: BackupScreenView,
  args: {
    status: 'uploaded',
    usage,
    trips: buildTrips(),
    isWifiOnly: true,
    ...createCallbacks(
      'onBack',
      'onSignIn',
      'onUpgrade',
      'onBackUp',
      'onChangeWifiOnly',
      'onOpenRestore',
      'onReviewTrip',
    ),
  },
} satisfies Meta<typeof BackupScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const BackedUp: Story = {};

export const NoTrips: Story = { args: { trips: [], usage: { ...usage, usedBytes: 0 } } };

export const WithoutPlus: Story = { args: { status: 'plusRequired', usage: null } };

export const SignedOut: Story = { args: { status: 'signedOut', usage: null, trips: [] } };

export const SessionExpired: Story = { args: { ...pendingArgs, status: 'sessionExpired' } };

export const Running: Story = { args: { ...pendingArgs, status: 'running' } };

export const Pending: Story = {
  args: { status: 'pending', trips: buildTrips({ status: 'pending' }) },
};

export const Offline: Story = { args: { ...pendingArgs, status: 'offline' } };

export const WaitingForWifi: Story = { args: { ...pendingArgs, status: 'wifiRequired' } };

export const ServerUnreachable: Story = {
  args: {
    ...pendingArgs,
    status: 'network',
    usage: { lastSuccessAt: null, usedBytes: null, quotaBytes: null },
  },
};

export const UnexpectedFailure: Story = { args: { ...pendingArgs, status: 'unexpected' } };

export const FailedPhotos: Story = {
  args: { status: 'failed', trips: buildTrips({ status: 'failed', failedMediaCount: 2 }) },
};

export const FailedChanges: Story = {
  args: {
    status: 'failed',
    usage: earlierUsage,
    trips: buildTrips({ status: 'failed', documentState: 'failed' }),
  },
};

export const QuotaExceeded: Story = {
  args: {
    ...pendingArgs,
    status: 'quotaExceeded',
    usage: { ...earlierUsage, usedBytes: usage.quotaBytes },
  },
};

export const Conflict: Story = {
  args: { status: 'conflict', usage: earlierUsage, trips: buildTrips({ status: 'conflict' }) },
};

export const OtherAccountWithLongText: Story = {
  args: {
    status: 'otherAccount',
    trips: buildTrips({
      status: 'otherAccount',
      name: 'Pacific Crest Trail northbound, from Campo to Manning Park',
    }),
  },
};
