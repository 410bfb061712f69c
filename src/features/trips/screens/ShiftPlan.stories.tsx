import type { Meta, StoryObj } from '@storybook/react';
import { buildTrip, TODAY } from '../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { ShiftPlanScreenView } from './ShiftPlanScreen.view';

const request = { fromDate: TODAY, direction: 'later', dayCountText: '3' } as const;

const meta = {
  title: 'Trips/ShiftPlan',
  component: ShiftPlanScreenView,
  args: {
    trip: buildTrip(),
    request,
    pendingEntries: [
      { id: '1', kind: 'todo', title: 'Pick up food cache', date: TODAY },
      { id: '2', kind: 'todo', title: 'Cross the Carbon River early', date: '2027-08-12' },
      { id: '3', kind: 'gear', title: 'Power bank', date: '2027-08-14' },
      { id: '4', kind: 'gear', title: 'Wool socks', date: '2027-08-14' },
    ],
    ...createCallbacks('onChange', 'onConfirm', 'onClose'),
  },
} satisfies Meta<typeof ShiftPlanScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Populated: Story = {};

export const NothingToMove: Story = { args: { request: { ...request, fromDate: '2027-08-20' } } };

export const EndBeforeStart: Story = {
  args: { request: { ...request, direction: 'earlier', dayCountText: '12' } },
};

export const LongText: Story = {
  args: {
    pendingEntries: Array.from({ length: 400 }, (_, index) => ({
      id: String(index),
      kind: 'todo',
      title: 'Collect the resupply box from the general store before it closes',
      date: TODAY,
    })),
  },
};
