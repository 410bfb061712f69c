import type { Meta, StoryObj } from '@storybook/react';
import { buildTrip } from '../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { TripEditorScreenView } from './TripEditorScreen.view';

const meta = {
  title: 'Trips/Editor',
  component: TripEditorScreenView,
  args: {
    title: 'Edit trip',
    initialValues: buildTrip(),
    isReadOnly: false,
    ...createCallbacks('onDirtyChange', 'onSave', 'onUpgrade', 'onClose'),
  },
} satisfies Meta<typeof TripEditorScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Populated: Story = {};

export const Empty: Story = { args: { title: 'New trip', initialValues: buildTrip({ name: '' }) } };

export const ReadOnly: Story = { args: { isReadOnly: true } };
