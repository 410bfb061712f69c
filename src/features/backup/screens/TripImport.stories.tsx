import type { Meta, StoryObj } from '@storybook/react';
import { buildTrip } from '../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { ArchiveError } from '../archive/ArchiveError';
import { ImportedTripView, TripImportScreenView } from './TripImportScreen.view';

const importedProps = {
  trip: { ...buildTrip(), coverPath: null },
  counts: { gearItems: 24, todoItems: 18, waypoints: 9, canvases: 6, mediaAssets: 48 },
  ...createCallbacks('onClose', 'onOpenTrip', 'onUpgrade'),
};

const meta = {
  title: 'Backup/Import',
  component: TripImportScreenView,
  args: { progress: null, failureMessage: null, ...createCallbacks('onClose', 'onChooseFile') },
} satisfies Meta<typeof TripImportScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Start: Story = {};

export const Importing: Story = { args: { progress: 0.35 } };

export const Refused: Story = { args: { failureMessage: new ArchiveError('newer').message } };

export const Imported: Story = {
  render: () => <ImportedTripView {...importedProps} exceededLimit={null} />,
};

export const ImportedReadOnly: Story = {
  render: () => <ImportedTripView {...importedProps} exceededLimit="canvases" />,
};
