import type { Meta, StoryObj } from '@storybook/react';
import { buildGearItem, buildTrip, TODAY, TRIP_ID } from '../../../../dev/fixtures/records';
import { buildSampleGear } from '../../../../dev/fixtures/sampleTrip/insertSampleGear';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { CategoryFilterSheet } from './CategoryFilterSheet';
import { CopyGearSheetView } from './CopyGearSheet.view';
import { GearDetailsSheet } from './GearDetailsSheet';
import { GearItemSheet } from './GearItemSheet';

const callbacks = createCallbacks(
  'onSave',
  'onDelete',
  'onSelect',
  'onCopy',
  'onUpgrade',
  'onClose',
);
const item = buildGearItem({
  weightGrams: 285,
  requiredDate: '2027-08-14',
  worn: true,
  note: 'Size M. In the Sunrise resupply box.',
});
const sourceTrips = [
  buildTrip({ id: 'enchantments', name: 'The Enchantments', coverName: 'autumn-ridge' }),
  buildTrip({
    id: 'pct',
    name: 'Pacific Crest Trail, Snoqualmie Pass to the Canadian border',
    coverName: 'summit-sunset',
    startDate: '2026-08-20',
    endDate: '2026-09-08',
  }),
].map(trip => ({ ...trip, coverPath: null, itemCount: trip.name.length }));

export default { title: 'Gear/Sheets' } satisfies Meta;

export const Add: StoryObj = {
  render: () => (
    <GearItemSheet
      {...callbacks}
      item={buildGearItem({ name: '', category: 'other' })}
      isNew
      tripDates={buildTrip()}
    />
  ),
};

export const Edit: StoryObj = {
  render: () => <GearItemSheet {...callbacks} item={item} isNew={false} tripDates={buildTrip()} />,
};

export const ReadOnly: StoryObj = { render: () => <GearDetailsSheet {...callbacks} item={item} /> };

export const Categories: StoryObj = {
  render: () => (
    <CategoryFilterSheet
      {...callbacks}
      items={buildSampleGear(TRIP_ID, TODAY, () => crypto.randomUUID())}
      selectedCategory={null}
    />
  ),
};

export const Copy: StoryObj = {
  render: () => (
    <CopyGearSheetView
      {...callbacks}
      sourceTrips={sourceTrips}
      today={TODAY}
      requiredDate={TODAY}
    />
  ),
};

export const NothingToCopy: StoryObj = {
  render: () => (
    <CopyGearSheetView {...callbacks} sourceTrips={[]} today={TODAY} requiredDate={TODAY} />
  ),
};
