import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { INEXACT_DELAY_MS } from '../../../../../dev/fakes/fakeAlerts';
import { buildTodoItem, buildWaypoint, NOW, TODAY } from '../../../../../dev/fixtures/records';
import { deleteTodos, updateTodo } from '../../../../database/repositories/todoItems';
import type { TodoItem } from '../../../../database/schema/todoItems';
import { addDays } from '../../../../utils/dates';
import { OVERFLOW_ALERT_ID, reconcileAlerts } from '../reconcileAlerts';
import { createPhone, getIds, todo } from './createPhone';

const ALERT_TIMESTAMP = Date.parse('2027-08-11T15:00-07:00');

/** Returns `todoCount` to-dos with alerts, spread evenly over `dayCount` days from tomorrow. */
function buildTodos(todoCount: number, dayCount = todoCount) {
  return Array.from({ length: todoCount }, (_, index) =>
    buildTodoItem({
      dayDate: addDays(TODAY, 1 + Math.floor((index * dayCount) / todoCount)),
      time: `1${index % 10}:00`,
      alertEnabled: true,
    }),
  );
}

describe('scheduling', () => {
  test('schedules an exact alert with the id, title and time of the to-do', async () => {
    const phone = await createPhone();

    await phone.reconcile();

    expect(phone.getPending()).toEqual([
      {
        id: todo.id,
        title: todo.title,
        body: 'Wonderland Trail',
        timestamp: ALERT_TIMESTAMP,
        isExact: true,
      },
    ]);
  });

  test('names the linked waypoint in the body', async () => {
    const waypoint = buildWaypoint();
    const phone = await createPhone([{ ...todo, waypointId: waypoint.id }], {
      waypoints: [waypoint],
    });

    await phone.reconcile();

    expect(phone.getPending()).toMatchObject([{ body: 'Wonderland Trail · Mowich Lake' }]);
  });

  test('schedules a to-do without a time for 08:00', async () => {
    const phone = await createPhone([{ ...todo, dayDate: '2027-08-12', time: null }]);

    await phone.reconcile();

    expect(phone.getPending()).toMatchObject([{ timestamp: Date.parse('2027-08-12T08:00-07:00') }]);
  });

  test.each<[string, Partial<TodoItem>]>([
    ['has its alert off', { alertEnabled: false }],
    ['is done', { status: 'done' }],
    ['is earlier today', { time: '09:00' }],
    ['is in the current minute', { time: '09:41' }],
    ['was yesterday', { dayDate: '2027-08-10' }],
  ])('schedules nothing for a to-do that %s', async (_description, values) => {
    const phone = await createPhone([{ ...todo, ...values }]);

    await phone.reconcile();

    expect(phone.getPending()).toEqual([]);
  });

  test('schedules nothing without the notification permission', async () => {
    const phone = await createPhone([todo], { device: { notifications: 'denied' } });

    await phone.reconcile();

    expect(phone.getPending()).toEqual([]);
  });

  test('makes an inexact alert exact once exact alarms are granted', async () => {
    const phone = await createPhone([todo], { device: { exactAlarms: 'denied' } });
    await phone.reconcile();

    phone.device.setState({ exactAlarms: 'granted' });
    await phone.reconcile();

    expect(phone.getPending()).toMatchObject([{ isExact: true }]);
  });

  test('replaces the alert of an edited to-do', async () => {
    const phone = await createPhone();
    await phone.reconcile();

    updateTodo(phone.database, todo.id, { title: 'Swim', time: '16:00' });
    await phone.reconcile();

    expect(phone.getPending()).toMatchObject([
      { title: 'Swim', timestamp: Date.parse('2027-08-11T16:00-07:00') },
    ]);
  });

  test('cancels the alert of a to-do that moved into the past', async () => {
    const phone = await createPhone();
    await phone.reconcile();

    updateTodo(phone.database, todo.id, { time: '09:00' });
    await phone.reconcile();

    expect(phone.getPending()).toEqual([]);
  });

  test('cancels the alert of a deleted to-do', async () => {
    const phone = await createPhone();
    await phone.reconcile();

    deleteTodos(phone.database, [todo.id]);
    await phone.reconcile();

    expect(phone.getPending()).toEqual([]);
  });

  test('neither schedules nor writes in a run without changes', async () => {
    const phone = await createPhone(buildTodos(60));
    await phone.reconcile();
    const scheduleAlert = jest.spyOn(phone.alerts, 'scheduleAlert');
    const startTransaction = jest.spyOn(phone.database, 'transaction');

    await phone.reconcile();

    expect(scheduleAlert).not.toHaveBeenCalled();
    expect(startTransaction).not.toHaveBeenCalled();
  });

  test('schedules an alert that is listed as pending again at launch', async () => {
    const phone = await createPhone();
    await phone.reconcile();
    const scheduleAlert = jest.spyOn(phone.alerts, 'scheduleAlert');

    await reconcileAlerts({ ...phone, alertCache: new Map() });

    expect(scheduleAlert).toHaveBeenCalledTimes(1);
  });

  test('repairs a failed replacement in the next run', async () => {
    const phone = await createPhone();
    await phone.reconcile();
    updateTodo(phone.database, todo.id, { title: 'Swim' });
    jest.spyOn(phone.alerts, 'scheduleAlert').mockRejectedValueOnce(new Error('native failure'));
    await expect(phone.reconcile()).rejects.toThrow('native failure');

    await phone.reconcile();

    expect(phone.getPending()).toMatchObject([{ title: 'Swim' }]);
  });
});

describe('an inexact alert that is due and still pending', () => {
  async function createDelayedPhone(otherTodos: TodoItem[] = []) {
    const phone = await createPhone([todo, ...otherTodos], { device: { exactAlarms: 'denied' } });
    await phone.reconcile();
    phone.clock.setNow(ALERT_TIMESTAMP + millisecondsInMinute);
    return phone;
  }

  test('is delivered once although the app launches in between', async () => {
    const phone = await createDelayedPhone();

    await reconcileAlerts({ ...phone, alertCache: new Map() });
    phone.clock.setNow(ALERT_TIMESTAMP + INEXACT_DELAY_MS);

    expect(getIds(phone.getDelivered())).toEqual([todo.id]);
  });

  test('is cancelled when its to-do is done', async () => {
    const phone = await createDelayedPhone();

    updateTodo(phone.database, todo.id, { status: 'done' });
    await phone.reconcile();

    expect(phone.getPending()).toEqual([]);
  });

  test('counts towards the limit of 50', async () => {
    const phone = await createDelayedPhone(buildTodos(60));

    await phone.reconcile();

    expect(phone.getPending()).toHaveLength(50);
  });
});

describe('the limit of pending alerts', () => {
  test('schedules 49 alerts without an overflow alert', async () => {
    const todos = buildTodos(49);
    const phone = await createPhone(todos);

    await phone.reconcile();

    expect(getIds(phone.getPending())).toEqual(getIds(todos));
  });

  test('schedules the earliest 49 of 50, then the overflow alert', async () => {
    const todos = buildTodos(50);
    const phone = await createPhone([...todos].reverse());

    await phone.reconcile();

    expect(getIds(phone.getPending())).toEqual([...getIds(todos).slice(0, 49), OVERFLOW_ALERT_ID]);
  });

  test('delivers each of 400 alerts over 150 days once, with a run every 10 days', async () => {
    const todos = buildTodos(400, 150);
    const phone = await createPhone(todos);
    const pendingCounts: number[] = [];
    phone.alerts.store.subscribe(state => pendingCounts.push(state.pending.length));

    for (let dayOffset = 0; dayOffset <= 160; dayOffset += 10) {
      phone.clock.setNow(NOW + dayOffset * millisecondsInDay);
      await phone.reconcile();
    }

    expect(getIds(phone.getDelivered()).sort()).toEqual(getIds(todos).sort());
    expect(Math.max(...pendingCounts)).toBe(50);
  });
});
