import type { Meta, StoryObj } from '@storybook/react';
import { TODAY } from '../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import type { TripSummary } from '../../../database/repositories/tripSummaries';
import { TripsScreenView } from './TripsScreen.view';

function buildSummary(
  name: string,
  startDate: string,
  endDate: string,
  values: Partial<TripSummary> = {},
): TripSummary {
  return {
    id: name,
    name,
    startDate,
    endDate,
    coverName: 'alpine-trail',
    coverPath: null,
    unpackedGearCount: 0,
    openTodoCount: 0,
    nextWaypointName: null,
    ...values,
  };
}

const pastTrips = [
  buildSummary('Lost Coast', '2026-10-02', '2026-10-05', { coverName: 'evening-meadow' }),
  buildSummary('Timberline Loop', '2027-06-28', '2027-07-01', { coverName: 'summit-sunset' }),
];
const currentTrip = buildSummary('Wonderland Trail', '2027-08-09', '2027-08-17', {
  unpackedGearCount: 5,
  openTodoCount: 14,
  nextWaypointName: 'Mowich Lake',
});
const upcomingTrips = [
  buildSummary('Hoh River Trail', '2027-09-04', '2027-09-06', {
    coverName: 'forest-creek',
    unpackedGearCount: 9,
    openTodoCount: 4,
    nextWaypointName: 'Five Mile Island',
  }),
  buildSummary('The Enchantments', '2027-10-02', '2027-10-05', {
    coverName: 'autumn-ridge',
    unpackedGearCount: 21,
    openTodoCount: 7,
    nextWaypointName: 'Colchuck Lake',
  }),
  buildSummary('Art Loeb Trail', '2027-11-06', '2027-11-08', { coverName: 'summit-sunset' }),
];

const meta = {
  title: 'Trips/List',
  component: TripsScreenView,
  args: {
    trips: [...pastTrips, currentTrip, ...upcomingTrips],
    today: TODAY,
    ...createCallbacks(
      'onCreateTrip',
      'onImportTrip',
      'onOpenTrip',
      'onDeleteTrip',
      'onOpenSettings',
    ),
  },
} satisfies Meta<typeof TripsScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Populated: Story = {};

export const Empty: Story = { args: { trips: [] } };

export const OneUpcoming: Story = { args: { trips: upcomingTrips.slice(2) } };

export const OnlyPast: Story = { args: { trips: pastTrips } };

const largeValues = {
  unpackedGearCount: 1240,
  openTodoCount: 400,
  nextWaypointName: 'Kennedy Meadows General Store and Campground',
};

export const LongText: Story = {
  args: {
    trips: [
      buildSummary(
        'Pacific Crest Trail northbound, from Campo to Manning Park',
        '2027-04-20',
        '2027-09-22',
        largeValues,
      ),
      buildSummary(
        'Te Araroa, Cape Reinga to Bluff, with the Whanganui by canoe',
        '2027-11-01',
        '2028-03-15',
        largeValues,
      ),
    ],
  },
};
