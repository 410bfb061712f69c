import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { buildGearItem, buildTodoItem, TRIP_ID } from '../../../../../dev/fixtures/records';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  renderTripTab,
} from '../../../../../dev/testing/renderApp';
import { findTrip } from '../../../../database/repositories/trips';
import { gearItems } from '../../../../database/schema/gearItems';
import { todoItems } from '../../../../database/schema/todoItems';

const ORIGINAL_DATES = {
  todos: ['2027-08-10', '2027-08-11', '2027-08-12'],
  gear: ['2027-08-14', '2027-08-14'],
  endDate: '2027-08-17',
};

async function openTripMenuAction(actionLabel) {
  const services = await renderTripTab('Gear', {
    todoItems: [
      buildTodoItem({ dayDate: '2027-08-10' }),
      buildTodoItem({ dayDate: '2027-08-11' }),
      buildTodoItem({ dayDate: '2027-08-12', status: 'done' }),
    ],
    gearItems: [
      buildGearItem({ requiredDate: '2027-08-14' }),
      buildGearItem({ requiredDate: '2027-08-14', packed: true }),
    ],
  });
  await pressButton('Trip menu');
  await pressButton(actionLabel);
  return services;
}

function readDates(database) {
  return {
    todos: database
      .select()
      .from(todoItems)
      .all()
      .map(todo => todo.dayDate),
    gear: database
      .select()
      .from(gearItems)
      .all()
      .map(item => item.requiredDate),
    endDate: findTrip(database, TRIP_ID).endDate,
  };
}

test('previews the new end date', async () => {
  await openTripMenuAction('Shift plan');

  await enterText('Days', '3');

  expect(
    screen.getByLabelText('End of the trip, from Tue, Aug 17 to Fri, Aug 20'),
  ).toBeOnTheScreen();
});

test('moves open to-dos, unpacked gear and the end date from the chosen day', async () => {
  const { database } = await openTripMenuAction('Shift plan');

  await enterText('Days', '21');
  await pressButton('Move 21 days later');

  expect(readDates(database)).toEqual({
    todos: ['2027-08-10', '2027-09-01', '2027-08-12'],
    gear: ['2027-09-04', '2027-08-14'],
    endDate: '2027-09-07',
  });
});

test('Undo moves back only what was moved', async () => {
  const { database } = await openTripMenuAction('Shift plan');
  await pressControl('radio', 'Earlier');
  await pressButton('Move 1 day earlier');

  await pressButton('Undo');

  expect(readDates(database)).toEqual(ORIGINAL_DATES);
});

test('moves nothing when the last write of the shift fails', async () => {
  const { database } = await openTripMenuAction('Shift plan');
  database.run(
    sql`CREATE TRIGGER fail BEFORE UPDATE OF end_date ON trips BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );

  await pressButton('Move 1 day later');

  expect(readDates(database)).toEqual(ORIGINAL_DATES);
});

test('refuses a shift that ends the trip before it starts', async () => {
  await openTripMenuAction('Shift plan');

  await pressControl('radio', 'Earlier');
  await enterText('Days', '9');

  expect(screen.getByText('The trip would end before it starts')).toBeOnTheScreen();
});

test.each(['', '0', '366', '1.5'])('refuses the day count "%s"', async dayCountText => {
  await openTripMenuAction('Shift plan');

  await enterText('Days', dayCountText);

  expect(screen.getByText('Enter 1 to 365 days')).toBeOnTheScreen();
});

describe('after a change of the start date', () => {
  async function moveStartByTwoDays() {
    const services = await openTripMenuAction('Edit trip');
    await pickDateTime(/^Start date/, '2027-08-11');
    await pressButton('Save trip');
    return services;
  }

  test('accepting the offer moves the whole remaining plan', async () => {
    const { database } = await moveStartByTwoDays();

    await pressButton('Shift plan');

    expect(readDates(database)).toEqual({
      todos: ['2027-08-12', '2027-08-13', '2027-08-12'],
      gear: ['2027-08-16', '2027-08-14'],
      endDate: '2027-08-19',
    });
  });

  test('declining the offer moves nothing', async () => {
    const { database } = await moveStartByTwoDays();

    await pressButton('Leave as is');

    expect(readDates(database)).toEqual(ORIGINAL_DATES);
  });
});
