import type { Meta, StoryObj } from '@storybook/react';
import { buildGearItem, TODAY, TRIP_ID } from '../../../../dev/fixtures/records';
import { buildSampleGear } from '../../../../dev/fixtures/sampleTrip/insertSampleGear';
import {
  buildTripHeader,
  createCallbacks,
  withTabBar,
} from '../../../../dev/fixtures/storyHelpers';
import { buildGearListActions } from '../utils/gearListActions';
import { EMPTY_GEAR_FILTER } from '../utils/gearSections';
import { GearScreenView } from './GearScreen.view';

const items = buildSampleGear(TRIP_ID, TODAY, () => crypto.randomUUID());

const meta = {
  title: 'Gear/List',
  component: GearScreenView,
  decorators: [withTabBar('Gear')],
  args: {
    header: buildTripHeader(),
    items,
    filter: EMPTY_GEAR_FILTER,
    listActions: buildGearListActions({
      isEmpty: true,
      isReadOnly: false,
      ...createCallbacks('onImport', 'onCopy', 'onExport'),
    }),
    ...createCallbacks('onChangeFilter', 'onAddItem', 'onOpenItem', 'onSetPacked', 'onPackSection'),
  },
} satisfies Meta<typeof GearScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Populated: Story = {};

export const Empty: Story = { args: { items: [] } };

export const AllPacked: Story = { args: { items: items.map(item => ({ ...item, packed: true })) } };

export const WithoutWeights: Story = {
  args: { items: items.slice(0, 4).map(item => ({ ...item, weightGrams: null })) },
};

export const Filtered: Story = { args: { filter: { query: '', category: 'electronics' } } };

export const Searching: Story = { args: { filter: { query: 'water', category: null } } };

export const NoMatches: Story = { args: { filter: { query: 'ice axe', category: null } } };

export const LongText: Story = {
  args: {
    items: [
      buildGearItem({
        name: 'Three-layer waterproof shell with pit zips, helmet-compatible hood and a patched left sleeve',
        quantity: 999,
        weightGrams: 1285,
        requiredDate: '2028-01-15',
        consumable: true,
      }),
      ...items.slice(0, 3),
    ],
  },
};

export const ReadOnly: Story = { args: { header: buildTripHeader({ isReadOnly: true }) } };

export const ReadOnlyEmpty: Story = { args: { ...ReadOnly.args, items: [] } };
