import { screen } from '@testing-library/react-native';
import { buildTodoItem, buildTrip, buildWaypoint } from '../../../../../dev/fixtures/records';
import {
  openTrip,
  pickDateTime,
  pressButton,
  pressControl,
  renderTripTab,
  restartApp,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import { findTodo } from '../../../../database/repositories/todoItems';

const todo = buildTodoItem({ title: 'Swim', time: '17:30' });

function getCheckbox(name: string) {
  return screen.getByRole('checkbox', { name });
}

test('opens at today, in order of time and with untimed to-dos last', async () => {
  await renderTripTab('To-Dos', {
    todoItems: [
      buildTodoItem({ title: 'Sketch' }),
      todo,
      buildTodoItem({ title: 'Break camp', time: '06:30' }),
      buildTodoItem({ title: 'Dry the tent', dayDate: '2027-08-12' }),
    ],
  });

  const titles = screen.getAllByRole('checkbox').map(checkbox => checkbox.props.accessibilityLabel);
  expect(titles).toEqual(['Break camp', 'Swim', 'Sketch']);
});

test('shows a day before the start from the strip', async () => {
  await renderTripTab('To-Dos', { todoItems: [{ ...todo, dayDate: '2027-08-02' }] });

  await pressControl('tab', '7 days before, Monday, Aug 2, 1 open');

  expect(getCheckbox('Swim')).toBeOnTheScreen();
});

test('jumps to a date of a 180-day trip', async () => {
  await renderTripTab('To-Dos', {
    trips: [buildTrip({ endDate: '2028-02-04' })],
    todoItems: [{ ...todo, dayDate: '2028-01-20' }],
  });

  await pickDateTime('Go to date', '2028-01-20');

  expect(getCheckbox('Swim')).toBeOnTheScreen();
});

test('moves to the new day at midnight and points to what is still open', async () => {
  const { clock } = await renderTripTab('To-Dos', { todoItems: [todo] });

  await runAndFlush(() => clock.setNow(Date.parse('2027-08-12T00:00-07:00')));

  expect(screen.getByRole('heading', { name: 'Thursday, Aug 12' })).toBeOnTheScreen();
  expect(screen.getByText('1 to-do open from earlier days')).toBeOnTheScreen();
});

test('completes a to-do of an earlier day from the overdue list', async () => {
  const { database } = await renderTripTab('To-Dos', {
    todoItems: [{ ...todo, dayDate: '2027-08-09' }],
  });

  await pressButton('Review');
  await pressControl('checkbox', 'Swim');

  expect(findTodo(database, todo.id)?.status).toBe('done');
});

test('Undo reopens a to-do that was completed in the overdue list', async () => {
  await renderTripTab('To-Dos', { todoItems: [{ ...todo, dayDate: '2027-08-09' }] });
  await pressButton('Review');
  await pressControl('checkbox', 'Swim');

  await pressButton('Undo');

  expect(getCheckbox('Swim')).not.toBeChecked();
});

test('acceptance check 5: a to-do ticked offline is still done after a restart', async () => {
  const services = await renderTripTab('To-Dos', {
    todoItems: [todo],
    waypoints: [buildWaypoint()],
    device: { connectionType: 'offline' },
  });

  await pressControl('checkbox', 'Swim');
  await restartApp(services);
  await openTrip('To-Dos');

  expect(getCheckbox('Swim')).toBeChecked();
});

test('a tick renders only the ticked row and the row that becomes next', async () => {
  const titles = ['First', 'Second', 'Third', 'Fourth'];
  await renderTripTab('To-Dos', { todoItems: titles.map(title => buildTodoItem({ title })) });
  // A host element gets a new props object only when its row renders.
  const previousProps = titles.map(title => getCheckbox(title).props);

  await pressControl('checkbox', 'First');

  const renderedTitles = titles.filter(
    (title, index) => getCheckbox(title).props !== previousProps[index],
  );
  expect(renderedTitles).toEqual(['First', 'Second']);
});

describe('in a read-only trip', () => {
  function renderReadOnlyTab() {
    return renderTripTab('To-Dos', {
      trips: [buildTrip(), buildTrip({ id: 'first', name: 'Lost Coast', startDate: '2027-08-01' })],
      todoItems: [{ ...todo, alertEnabled: true }],
      device: { notifications: 'granted' },
    });
  }

  test('nothing can be added, ticked or switched', async () => {
    await renderReadOnlyTab();

    expect(screen.queryByRole('button', { name: 'Add to-do' })).toBeNull();
    expect(getCheckbox('Swim')).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Alert for Swim' })).toBeDisabled();
  });

  test('a to-do can be deleted', async () => {
    const { database } = await renderReadOnlyTab();

    await pressButton('Swim, 17:30');
    await pressButton('Delete to-do');

    expect(findTodo(database, todo.id)).toBeNull();
  });

  test('alerts stay scheduled', async () => {
    const { alerts } = await renderReadOnlyTab();

    expect(await alerts.listPendingIds()).toEqual([todo.id]);
  });
});
