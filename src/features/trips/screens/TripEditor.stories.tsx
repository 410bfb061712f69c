import type { Meta, StoryObj } from '@storybook/react';
import { buildTrip, TODAY } from '../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { buildNewTripValues, convertToTripFormValues } from '../utils/tripForm';
import { TripEditorScreenView } from './TripEditorScreen.view';

const initialValues = convertToTripFormValues({ ...buildTrip(), coverPath: null });

const meta = {
  title: 'Trips/Editor',
  component: TripEditorScreenView,
  args: {
    title: 'Edit trip',
    initialValues,
    isPickingPhoto: false,
    onPickPhoto: async () => null,
    isReadOnly: false,
    ...createCallbacks('onDirtyChange', 'onSave', 'onUpgrade', 'onClose'),
  },
} satisfies Meta<typeof TripEditorScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Populated: Story = {};

export const Empty: Story = {
  args: { title: 'New trip', initialValues: buildNewTripValues(TODAY) },
};

export const ReadOnly: Story = { args: { isReadOnly: true } };

export const PickingPhoto: Story = { args: { isPickingPhoto: true } };

export const LongText: Story = {
  args: {
    initialValues: {
      ...initialValues,
      name: 'Pacific Crest Trail northbound, from Campo to Manning Park',
      endDate: '2028-01-12',
      notes:
        'Permit 27-04118 starts at Campo. Mail the ice axe and the bear canister to Kennedy Meadows by the first of June.',
    },
  },
};
