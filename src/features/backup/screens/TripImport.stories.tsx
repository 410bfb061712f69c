import type { Meta, StoryObj } from '@storybook/react';
import { buildTrip } from '../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { ArchiveError } from '../archive/ArchiveError';
import { ImportedTripView } from './ImportedTrip.view';
import { TripImportScreenView } from './TripImportScreen.view';

const importedProps = {
  trip: { ...buildTrip(), coverPath: null },
  counts: { gearItems: 24, todoItems: 18, waypoints: 9, canvases: 6, mediaAssets: 48 },
  ...createCallbacks('onClose', 'onOpenTrip', 'onUpgrade'),
};

const meta = {
  title: 'Backup/Import',
  component: TripImportScreenView,
  args: { state: { status: 'idle' }, ...createCallbacks('onClose', 'onPickFile') },
} satisfies Meta<typeof TripImportScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Start: Story = {};

export const Importing: Story = { args: { state: { status: 'reading', fraction: 0.35 } } };

export const Refused: Story = {
  args: { state: { status: 'failed', message: new ArchiveError('newer').message } },
};

export const Imported: Story = {
  render: () => <ImportedTripView {...importedProps} exceededLimit={null} />,
};

export const ImportedReadOnly: Story = {
  render: () => <ImportedTripView {...importedProps} exceededLimit="canvases" />,
};
