import type { Meta, StoryObj } from '@storybook/react';
import { buildTrip, NOW, TRIP_ID } from '../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { BYTES_PER_MEGABYTE } from '../../../utils/units';
import { ArchiveError } from '../archive/ArchiveError';
import type { SelectableTrip } from '../components/RemoteTripRow';
import { RestoreScreenView } from './RestoreScreen.view';

function buildRemoteTrip(values: Partial<SelectableTrip> = {}): SelectableTrip {
  return {
    ...buildTrip(),
    canvasCount: 6,
    mediaCount: 48,
    sizeBytes: 92 * BYTES_PER_MEGABYTE,
    backedUpAt: NOW,
    isOnPhone: false,
    isSelected: true,
    ...values,
  };
}

const meta = {
  title: 'Backup/Restore',
  component: RestoreScreenView,
  args: {
    status: 'ready',
    trips: [
      buildRemoteTrip(),
      buildRemoteTrip({
        id: 'timberline',
        name: 'Timberline Loop',
        startDate: '2027-06-28',
        endDate: '2027-07-01',
        coverName: 'summit-sunset',
        mediaCount: 112,
        sizeBytes: 220 * BYTES_PER_MEGABYTE,
        backedUpAt: Date.parse('2027-07-02T18:00:00Z'),
      }),
      buildRemoteTrip({
        id: 'lost-coast',
        name: 'Lost Coast',
        startDate: '2026-10-02',
        endDate: '2026-10-05',
        coverName: 'evening-meadow',
        canvasCount: 1,
        mediaCount: 0,
        sizeBytes: 40_000,
        isOnPhone: true,
        isSelected: false,
      }),
    ],
    unreadableReasons: [],
    isOnCellular: false,
    progress: null,
    failureMessage: null,
    ...createCallbacks('onBack', 'onSignIn', 'onReload', 'onSelectTrip', 'onRestore', 'onCancel'),
  },
} satisfies Meta<typeof RestoreScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Populated: Story = {};

export const Restoring: Story = { args: { progress: { tripId: TRIP_ID, fraction: 0.4 } } };

export const RestoreFailed: Story = {
  args: { failureMessage: new ArchiveError('insufficientSpace').message },
};

export const UnreadableTrip: Story = {
  args: {
    trips: [buildRemoteTrip({ isOnPhone: true, isSelected: false })],
    unreadableReasons: [new ArchiveError('newer').message],
  },
};

export const LongTextOnCellular: Story = {
  args: {
    isOnCellular: true,
    trips: [
      buildRemoteTrip({
        name: 'Te Araroa, Cape Reinga to Bluff, with the Whanganui by canoe',
        startDate: '2026-11-01',
        endDate: '2027-03-15',
        canvasCount: 135,
        mediaCount: 2480,
        sizeBytes: 4700 * BYTES_PER_MEGABYTE,
      }),
    ],
  },
};

export const Loading: Story = { args: { status: 'loading' } };

export const Empty: Story = { args: { status: 'empty' } };

export const SignedOut: Story = { args: { status: 'signedOut' } };

export const Offline: Story = { args: { status: 'offline' } };

export const LoadFailed: Story = { args: { status: 'failed' } };
