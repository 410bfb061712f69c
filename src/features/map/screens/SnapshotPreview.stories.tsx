import type { Meta, StoryObj } from '@storybook/react';
import sampleSnapshot from '../../../../dev/fixtures/sampleTrip/map-snapshot.jpg';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { SnapshotPreviewScreenView } from './SnapshotPreviewScreen.view';

const meta = {
  title: 'Map/Snapshot',
  component: SnapshotPreviewScreenView,
  args: {
    source: sampleSnapshot,
    aspectRatio: 600 / 800,
    isSaving: false,
    ...createCallbacks('onDirtyChange', 'onSave', 'onClose'),
  },
} satisfies Meta<typeof SnapshotPreviewScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Captured: Story = {};

export const Saving: Story = { args: { isSaving: true } };
