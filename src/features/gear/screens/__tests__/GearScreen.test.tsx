import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { buildGearItem, buildTrip, TODAY, TRIP_ID } from '../../../../../dev/fixtures/records';
import {
  enterText,
  openTrip,
  pickDateTime,
  pressButton,
  pressControl,
  renderTripTab,
  restartApp,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import { listGearItems } from '../../../../database/repositories/gearItems';
import { parseGearCsv } from '../../utils/parseGearCsv';

const jacket = buildGearItem({ name: 'Rain jacket', category: 'clothing', weightGrams: 300 });
const stove = buildGearItem({ name: 'Stove', category: 'cook', weightGrams: 80 });
const tent = buildGearItem({ name: 'Tent', category: 'shelter', requiredDate: '2027-08-14' });

function listSectionTitles() {
  return screen
    .getAllByRole('heading', { name: /^(Overdue|Due today|Upcoming|Packed)$/ })
    .map(heading => heading.props.children);
}

describe('sections', () => {
  test('acceptance check 2: an overdue item moves to Packed when ticked', async () => {
    await renderTripTab('Gear', { gearItems: [{ ...jacket, requiredDate: '2027-08-10' }] });
    expect(listSectionTitles()).toEqual(['Overdue']);

    await pressControl('checkbox', 'Rain jacket');

    expect(listSectionTitles()).toEqual(['Packed']);
  });

  test('acceptance check 5: an item ticked offline is still packed after a restart', async () => {
    const services = await renderTripTab('Gear', {
      gearItems: [jacket],
      device: { connectionType: 'offline' },
    });

    await pressControl('checkbox', 'Rain jacket');
    await restartApp(services);
    await openTrip('Gear');

    expect(screen.getByRole('checkbox', { name: 'Rain jacket' })).toBeChecked();
  });

  test.each([
    ['America/Los_Angeles', '2027-12-03T23:30:00-08:00'],
    ['Pacific/Auckland', '2027-12-03T00:30:00+13:00'],
  ])('an item due on 3 December is due today in %s at %s', async (timeZone, time) => {
    const { clock } = await renderTripTab('Gear', {
      gearItems: [{ ...jacket, requiredDate: '2027-12-03' }],
    });

    await runAndFlush(() => {
      clock.setTimeZone(timeZone);
      clock.setNow(Date.parse(time));
    });

    expect(listSectionTitles()).toEqual(['Due today']);
  });

  test('Due today becomes Overdue at midnight without a restart', async () => {
    const { clock } = await renderTripTab('Gear', { gearItems: [jacket] });

    await runAndFlush(() => clock.setNow(Date.parse('2027-08-12T00:00:00-07:00')));

    expect(listSectionTitles()).toEqual(['Overdue']);
  });

  test('a tick renders only the ticked row again', async () => {
    await renderTripTab('Gear', { gearItems: [jacket, stove, tent] });
    const names = [jacket.name, stove.name, tent.name];
    // React gives an element a new props object each time that its parent renders.
    const previousProps = names.map(name => screen.getByText(name).props);

    await pressControl('checkbox', 'Rain jacket');

    const renderedNames = names.filter(
      (name, index) => screen.getByText(name).props !== previousProps[index],
    );
    expect(renderedNames).toEqual(['Rain jacket']);
  });

  test('Pack all packs only its own section', async () => {
    await renderTripTab('Gear', { gearItems: [jacket, stove, tent] });

    await pressButton('Pack all in Due today');

    expect(screen.getByRole('checkbox', { checked: false })).toHaveAccessibleName('Tent');
  });

  test('Undo after Pack all leaves an item that was packed before', async () => {
    await renderTripTab('Gear', { gearItems: [jacket, stove, { ...tent, packed: true }] });

    await pressButton('Pack all in Due today');
    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Tent');
  });

  test('the summary leaves worn weight out of the base weight', async () => {
    await renderTripTab('Gear', { gearItems: [{ ...jacket, worn: true }, stove] });

    expect(screen.getByLabelText('Base weight 80 g')).toBeOnTheScreen();
  });
});

describe('search and filter', () => {
  test('a search hides the other items', async () => {
    await renderTripTab('Gear', { gearItems: [jacket, stove] });

    await enterText('Search gear', 'sto');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Stove');
  });

  test('a category hides the other items', async () => {
    await renderTripTab('Gear', { gearItems: [jacket, stove] });

    await pressButton('Category filter, All');
    await pressControl('radio', 'Cook, 1 item, 80 g');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Stove');
  });

  test('adding an item clears a search that would hide it', async () => {
    await renderTripTab('Gear', { gearItems: [stove] });
    await enterText('Search gear', 'sto');

    await pressButton('Add gear');
    await enterText('Name', 'Compass');
    await pressButton('Add to list');

    expect(screen.getByRole('checkbox', { name: 'Compass' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('saves every field of a new item', async () => {
    const { database } = await renderTripTab('Gear');

    await pressButton('Add gear');
    await enterText('Name', 'Boots');
    await pressButton('Increase quantity');
    await enterText('Weight each', '1,5');
    await pressButton('Weight unit, g');
    await pickDateTime(/^Required date/, '2027-08-14');
    await pressControl('radio', 'Clothing');
    await pressControl('checkbox', 'Worn');
    await enterText('Note (optional)', 'Size 43');
    await pressButton('Add to list');

    expect(listGearItems(database, TRIP_ID)).toMatchObject([
      {
        name: 'Boots',
        quantity: 2,
        weightGrams: 1500,
        requiredDate: '2027-08-14',
        category: 'clothing',
        worn: true,
        note: 'Size 43',
      },
    ]);
  });

  test('an edit replaces the item', async () => {
    await renderTripTab('Gear', { gearItems: [stove] });

    await pressButton(/^Stove,/);
    await enterText('Name', 'Gas stove');
    await pressButton('Save');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Gas stove');
  });

  test('shows an error beside an invalid quantity', async () => {
    await renderTripTab('Gear', { gearItems: [stove] });

    await pressButton(/^Stove,/);
    await enterText('Quantity', '0');
    await pressButton('Save');

    expect(screen.getByText('Enter a quantity from 1 to 999')).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await renderTripTab('Gear');

    await pressButton('Add gear');
    await enterText('Name', 'Compass');
    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('Retry saves the input of a failed write', async () => {
    const { database } = await renderTripTab('Gear');
    await pressButton('Add gear');
    await enterText('Name', 'Compass');
    database.run(sql`PRAGMA query_only = ON`);
    await pressButton('Add to list');
    database.run(sql`PRAGMA query_only = OFF`);

    await pressButton('Retry');

    expect(screen.getByRole('checkbox', { name: 'Compass' })).toBeOnTheScreen();
  });

  test('Undo restores a deleted item', async () => {
    const { database } = await renderTripTab('Gear', { gearItems: [stove] });
    await pressButton(/^Stove,/);
    await pressButton('Delete item');

    await pressButton('Undo');

    expect(listGearItems(database, TRIP_ID)).toEqual([stove]);
  });
});

describe('copy and export', () => {
  test('copies the gear of another trip, unpacked and due today', async () => {
    const { database } = await renderTripTab('Gear', {
      trips: [
        buildTrip(),
        buildTrip({
          id: 'past',
          name: 'Lost Coast',
          startDate: '2027-06-01',
          endDate: '2027-06-03',
        }),
      ],
      gearItems: [{ ...stove, tripId: 'past', packed: true, requiredDate: '2027-06-01' }],
    });

    await pressButton('Copy from another trip');
    await pressButton('Copy 1 item from Lost Coast');

    expect(listGearItems(database, TRIP_ID)).toMatchObject([
      { name: 'Stove', weightGrams: 80, packed: false, requiredDate: TODAY },
    ]);
  });

  test('exports a trip named PCT 1/2, "south" as a readable file with a valid name', async () => {
    const { share } = await renderTripTab('Gear', {
      trips: [buildTrip({ name: 'PCT 1/2, "south"' })],
      gearItems: [stove],
    });

    await pressButton('Trip menu');
    await pressButton('Export CSV');

    const [{ name, bytes }] = share.sharedFiles;
    expect(name).toBe('PCT 1 2, south gear.csv');
    expect(parseGearCsv(new TextDecoder().decode(bytes)).items).toMatchObject([{ name: 'Stove' }]);
  });
});

describe('on the second active trip of a free hiker', () => {
  const seed = {
    trips: [buildTrip(), buildTrip({ id: 'first', name: 'Hoh River', startDate: '2027-08-01' })],
    gearItems: [stove],
  };

  test('items cannot be ticked', async () => {
    await renderTripTab('Gear', seed);

    expect(screen.getByRole('checkbox', { name: 'Stove' })).toBeDisabled();
  });

  test('items cannot be added', async () => {
    await renderTripTab('Gear', seed);

    expect(screen.queryByRole('button', { name: 'Add gear' })).toBeNull();
  });

  test('items can be deleted', async () => {
    const { database } = await renderTripTab('Gear', seed);

    await pressButton(/^Stove,/);
    await pressButton('Delete item');

    expect(listGearItems(database, TRIP_ID)).toEqual([]);
  });
});
