import { screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { buildTodoItem, buildTrip, NOW } from '../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../dev/fixtures/seed';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import {
  enterText,
  launchApp,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  renderTripTab,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import { findTodo } from '../../../../database/repositories/todoItems';
import { OVERFLOW_ALERT_ID } from '../../utils/reconcileAlerts';

const todo = buildTodoItem({ title: 'Swim', time: '17:30', alertEnabled: true });
const seed: Seed = {
  trips: [buildTrip()],
  todoItems: [todo],
  device: { notifications: 'granted' },
};

test('acceptance check 3: an alert set 2 minutes ahead arrives then, with the title', async () => {
  const { alerts, clock } = await renderTripTab('To-Dos');
  const expectedTimestamp = NOW + 2 * millisecondsInMinute;

  await pressButton('Add to-do');
  await enterText('Title', 'Filter water');
  await pickDateTime(/^Time,/, '09:43');
  await pressControl('switch', 'Alert');
  await pressButton('Add to plan');
  await runAndFlush(() => clock.setNow(expectedTimestamp));

  expect(alerts.store.getState().delivered).toMatchObject([
    { title: 'Filter water', timestamp: expectedTimestamp },
  ]);
});

test('acceptance check 12: deleting a trip removes its to-dos, and no alert fires', async () => {
  const { alerts, clock, database } = await renderApp(seed);
  expect(await alerts.listPendingIds()).toEqual([todo.id]);

  await pressButton('Delete Wonderland Trail');
  await pressButton('Delete');
  await runAndFlush(() => clock.setNow(NOW + millisecondsInDay));

  expect(findTodo(database, todo.id)).toBeNull();
  expect(alerts.store.getState().delivered).toEqual([]);
});

test('ticking a to-do cancels its alert', async () => {
  const { alerts } = await renderTripTab('To-Dos', seed);

  await pressControl('checkbox', 'Swim');

  expect(await alerts.listPendingIds()).toEqual([]);
});

test('reopening a to-do restores its alert', async () => {
  const { alerts } = await renderTripTab('To-Dos', seed);
  await pressControl('checkbox', 'Swim');

  await pressControl('checkbox', 'Swim');

  expect(await alerts.listPendingIds()).toEqual([todo.id]);
});

test('the bell of a row turns its alert off', async () => {
  const { alerts } = await renderTripTab('To-Dos', seed);

  await pressControl('switch', 'Alert for Swim');

  expect(await alerts.listPendingIds()).toEqual([]);
});

test('a change of time zone moves the alert while the app is open', async () => {
  const { alerts, clock } = await renderApp(seed);

  await runAndFlush(() => clock.setTimeZone('America/Denver'));

  expect(alerts.store.getState().pending).toMatchObject([
    { timestamp: Date.parse('2027-08-11T17:30-06:00') },
  ]);
});

describe('an alert whose time has passed', () => {
  const pastSeed = { todoItems: [buildTodoItem({ title: 'Swim', time: '09:00' })] };

  test('gets a warning in the form', async () => {
    await renderTripTab('To-Dos', pastSeed);

    await pressButton('Swim, 09:00');
    await pressControl('switch', 'Alert');

    expect(screen.getByText(/^This time has passed/)).toBeOnTheScreen();
  });

  test('gets a warning from the bell of its row', async () => {
    await renderTripTab('To-Dos', pastSeed);

    await pressControl('switch', 'Alert for Swim');

    expect(screen.getByText('That time has passed, so no alert was set.')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test('a denied request shows a banner that opens the system settings', async () => {
    const { links } = await renderTripTab('To-Dos', {
      todoItems: [{ ...todo, alertEnabled: false }],
      device: { notifications: 'willDeny' },
    });

    await pressControl('switch', 'Alert for Swim');
    await pressButton('Settings');

    expect(links.openedUrls).toEqual(['app-settings:']);
  });

  test('granting the permission in the settings schedules the alerts and hides the banner', async () => {
    const { alerts, device, lifecycle } = await renderTripTab('To-Dos', {
      ...seed,
      device: { notifications: 'denied' },
    });

    await runAndFlush(() => {
      device.setState({ notifications: 'granted' });
      lifecycle.enterForeground();
    });

    expect(await alerts.listPendingIds()).toEqual([todo.id]);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('the banner requests a permission that was never asked for, as after a restore', async () => {
    const { alerts } = await renderTripTab('To-Dos', { todoItems: [todo] });

    await pressButton('Allow');

    expect(await alerts.listPendingIds()).toEqual([todo.id]);
  });

  test('without exact alarms the alert is inexact, and a banner opens that setting', async () => {
    const { alerts, links } = await renderTripTab('To-Dos', {
      ...seed,
      device: { notifications: 'granted', exactAlarms: 'denied' },
    });

    await pressButton('Settings');

    expect(alerts.store.getState().pending).toMatchObject([{ id: todo.id, isExact: false }]);
    expect(links.openedUrls).toEqual(['alarm-settings:']);
  });
});

describe('tapping an alert', () => {
  test('opens its to-do on a cold start', async () => {
    const services = await createTestServices(seed);
    services.alerts.tapAlert(todo.id);

    await launchApp(services);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Swim');
  });

  test('opens its to-do from a screen above the trip', async () => {
    const { alerts } = await renderTripTab('Group', seed);
    await pressButton('Trip menu');
    await pressButton('Edit trip');

    await runAndFlush(() => alerts.tapAlert(todo.id));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Swim');
  });

  test('does not warn that the time of the delivered alert has passed', async () => {
    const { alerts, clock } = await renderApp(seed);
    await runAndFlush(() => clock.setNow(Date.parse('2027-08-11T17:31-07:00')));

    await runAndFlush(() => alerts.tapAlert(todo.id));

    expect(await screen.findByText('Was due at 17:30')).toBeOnTheScreen();
    expect(screen.queryByText(/has passed/)).toBeNull();
  });

  test('selects the day of its to-do', async () => {
    const { alerts } = await renderApp({
      ...seed,
      todoItems: [{ ...todo, dayDate: '2027-08-10' }],
    });

    await runAndFlush(() => alerts.tapAlert(todo.id));
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Tuesday, Aug 10' })).toBeOnTheScreen();
  });

  test('opens the same to-do a second time', async () => {
    const { alerts } = await renderApp(seed);
    await runAndFlush(() => alerts.tapAlert(todo.id));
    await pressButton('Close');

    await runAndFlush(() => alerts.tapAlert(todo.id));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Swim');
  });

  test('keeps a to-do that is being typed', async () => {
    const { alerts } = await renderTripTab('To-Dos', seed);
    await pressButton('Add to-do');
    await enterText('Title', 'Dry the te');

    await runAndFlush(() => alerts.tapAlert(todo.id));
    await pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dry the te');
  });

  test('says so when its trip has been deleted', async () => {
    const { alerts } = await renderApp(seed);
    await pressButton('Delete Wonderland Trail');
    await pressButton('Delete');

    await runAndFlush(() => alerts.tapAlert(todo.id));

    expect(screen.getByText('That to-do has been deleted.')).toBeOnTheScreen();
  });

  test('reports no deletion for the overflow alert', async () => {
    const { alerts } = await renderApp(seed);

    await runAndFlush(() => alerts.tapAlert(OVERFLOW_ALERT_ID));

    expect(screen.queryByText('That to-do has been deleted.')).toBeNull();
  });
});
