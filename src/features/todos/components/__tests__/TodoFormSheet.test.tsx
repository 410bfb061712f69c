import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import {
  buildTodoItem,
  buildTrip,
  buildWaypoint,
  TODAY,
} from '../../../../../dev/fixtures/records';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  renderTripTab,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import type { Database } from '../../../../database/database';
import { todoItems } from '../../../../database/schema/todoItems';
import { waypoints } from '../../../../database/schema/waypoints';

const todo = buildTodoItem({ title: 'Swim', time: '17:30' });

function listTodos(database: Database) {
  return database.select().from(todoItems).all();
}

async function enterNewTodo(title: string) {
  await pressButton('Add to-do');
  await enterText('Title', title);
}

test('adds a to-do to the selected day', async () => {
  const { database } = await renderTripTab('To-Dos');
  await pressControl('tab', /^Day 4,/);

  await enterNewTodo(' Dry the tent ');
  await pressButton('Add to plan');

  expect(listTodos(database)).toMatchObject([
    { title: 'Dry the tent', dayDate: '2027-08-12', time: null },
  ]);
});

test('asks for a title', async () => {
  await renderTripTab('To-Dos');

  await enterNewTodo('');
  await pressButton('Add to plan');

  expect(screen.getByText('Give this to-do a title')).toBeOnTheScreen();
});

test('a double tap adds one to-do', async () => {
  const { database } = await renderTripTab('To-Dos');
  await enterNewTodo('Swim');
  const button = screen.getByRole('button', { name: 'Add to plan' });

  await runAndFlush(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(listTodos(database)).toHaveLength(1);
});

test('stores 27 August when it is picked at 00:15 in London', async () => {
  const { clock, database } = await renderTripTab('To-Dos');
  await runAndFlush(() => {
    clock.setTimeZone('Europe/London');
    clock.setNow(Date.parse('2027-08-12T00:15+01:00'));
  });

  await enterNewTodo('Swim');
  await pickDateTime(/^Day,/, '2027-08-27');
  await pressButton('Add to plan');

  expect(listTodos(database)).toMatchObject([{ dayDate: '2027-08-27' }]);
});

test('accepts a to-do at 23:59 on a one-day trip', async () => {
  await renderTripTab('To-Dos', { trips: [buildTrip({ startDate: TODAY, endDate: TODAY })] });

  await enterNewTodo('Watch for meteors');
  await pickDateTime(/^Time,/, '23:59');
  await pressButton('Add to plan');

  expect(screen.getByRole('button', { name: 'Watch for meteors, 23:59' })).toBeOnTheScreen();
});

test('shows the day that an edited to-do moved to', async () => {
  await renderTripTab('To-Dos', { todoItems: [todo] });

  await pressButton('Swim, 17:30');
  await pickDateTime(/^Day,/, '2027-08-14');
  await pressButton('Save changes');

  expect(screen.getByRole('heading', { name: 'Saturday, Aug 14' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Swim' })).toBeOnTheScreen();
});

test('clears the time', async () => {
  await renderTripTab('To-Dos', { todoItems: [todo] });

  await pressButton('Swim, 17:30');
  await pressButton('Clear time');
  await pressButton('Save changes');

  expect(screen.getByRole('button', { name: 'Swim, Any time' })).toBeOnTheScreen();
});

test('links a waypoint found by search among 3,000', async () => {
  const mileMarkers = Array.from({ length: 2999 }, (_, index) =>
    buildWaypoint({ name: `Mile ${index}`, order: index + 1 }),
  );
  await renderTripTab('To-Dos', {
    todoItems: [todo],
    waypoints: [...mileMarkers, buildWaypoint({ name: 'Bélâbre', order: 3000 })],
  });

  await pressButton('Swim, 17:30');
  await pressButton('Waypoint, None');
  await enterText('Search waypoints', 'belabre');
  await pressControl('radio', 'Bélâbre');
  await pressButton('Save changes');

  expect(screen.getByRole('button', { name: 'Swim, 17:30, Bélâbre' })).toBeOnTheScreen();
});

test('asks before discarding a typed title', async () => {
  await renderTripTab('To-Dos');
  await enterNewTodo('Swim');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('Retry saves the input of a failed write', async () => {
  const { database } = await renderTripTab('To-Dos');
  await enterNewTodo('Swim');
  database.run(sql`PRAGMA query_only = ON`);
  await pressButton('Add to plan');
  database.run(sql`PRAGMA query_only = OFF`);

  await pressButton('Retry');

  expect(screen.getByRole('checkbox', { name: 'Swim' })).toBeOnTheScreen();
});

test('adds a to-do to every day of a range', async () => {
  const { database } = await renderTripTab('To-Dos');

  await enterNewTodo('Stretch');
  await pressControl('switch', 'Repeat every day');
  await pickDateTime(/^Last day,/, '2027-08-13');
  await pressButton('Add to plan');

  expect(listTodos(database).map(({ dayDate }) => dayDate)).toEqual([
    '2027-08-11',
    '2027-08-12',
    '2027-08-13',
  ]);
});

test('Undo removes the to-dos of a range and no others', async () => {
  const { database } = await renderTripTab('To-Dos', { todoItems: [todo] });
  await enterNewTodo(todo.title);
  await pressControl('switch', 'Repeat every day');
  await pressButton('Add to plan');

  await pressButton('Undo');

  expect(listTodos(database)).toEqual([todo]);
});

describe('Undo after deleting a linked to-do', () => {
  const waypoint = buildWaypoint();
  const linkedTodo = { ...todo, waypointId: waypoint.id };

  async function deleteLinkedTodo() {
    const services = await renderTripTab('To-Dos', {
      todoItems: [linkedTodo],
      waypoints: [waypoint],
    });
    await pressButton(/^Swim,/);
    await pressButton('Delete to-do');
    return services;
  }

  test('restores it unchanged', async () => {
    const { database } = await deleteLinkedTodo();

    await pressButton('Undo');

    expect(listTodos(database)).toEqual([linkedTodo]);
  });

  test('restores it without the link when the waypoint has been deleted', async () => {
    const { database } = await deleteLinkedTodo();
    database.delete(waypoints).run();

    await pressButton('Undo');

    expect(listTodos(database)).toEqual([todo]);
  });
});

test('keeps the typed title when the trip becomes read-only during an edit', async () => {
  const { device, lifecycle } = await renderTripTab('To-Dos', {
    entitlement: 'basic',
    trips: [buildTrip(), buildTrip({ id: 'first', name: 'Lost Coast', startDate: '2027-08-01' })],
    todoItems: [todo],
  });
  await pressButton('Swim, 17:30');
  await enterText('Title', 'Swim at the lake');

  await runAndFlush(() => {
    device.setState({ billingScenario: 'expired' });
    lifecycle.enterForeground();
  });
  await screen.findAllByText('This trip is read-only', { includeHiddenElements: true });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Swim at the lake');
});
