import type { Meta, StoryObj } from '@storybook/react';
import { buildTrip } from '../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { ArchiveError } from '../archive/ArchiveError';
import { TripExportScreenView } from './TripExportScreen.view';

const trip = { ...buildTrip(), coverPath: null };

const meta = {
  title: 'Backup/Export',
  component: TripExportScreenView,
  args: {
    trip,
    counts: { gearItems: 24, todoItems: 18, waypoints: 9, canvases: 6, mediaAssets: 48 },
    progress: null,
    failureMessage: null,
    ...createCallbacks('onClose', 'onExport'),
  },
} satisfies Meta<typeof TripExportScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Populated: Story = {};

export const Exporting: Story = { args: { progress: 0.6 } };

export const Failed: Story = {
  args: { failureMessage: new ArchiveError('insufficientSpace').message },
};

export const EmptyWithLongText: Story = {
  args: {
    trip: { ...trip, name: 'Pacific Crest Trail northbound, from Campo to Manning Park' },
    counts: { gearItems: 0, todoItems: 0, waypoints: 0, canvases: 0, mediaAssets: 0 },
  },
};
