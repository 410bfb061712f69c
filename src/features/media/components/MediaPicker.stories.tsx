import type { Meta, StoryObj } from '@storybook/react';
import { withSampleJournal } from '../../../../dev/fixtures/journalStories';
import { TRIP_ID } from '../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { MediaPickerSheet } from './MediaPickerSheet';

const meta = {
  title: 'Media/Picker',
  component: MediaPickerSheet,
  args: { tripId: TRIP_ID, kind: 'photo', ...createCallbacks('onSelect', 'onClose') },
} satisfies Meta<typeof MediaPickerSheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Photos: Story = { decorators: withSampleJournal };

export const Snapshots: Story = { decorators: withSampleJournal, args: { kind: 'mapSnapshot' } };

export const NoPhotos: Story = {};

export const NoSnapshots: Story = { args: { kind: 'mapSnapshot' } };
