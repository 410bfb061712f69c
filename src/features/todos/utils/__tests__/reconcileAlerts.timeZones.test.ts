import { millisecondsInMinute } from 'date-fns/constants';
import { updateTodo } from '../../../../database/repositories/todoItems';
import { createPhone, getIds, todo } from './createPhone';

const morningTodo = { ...todo, dayDate: '2027-08-12', time: '08:00' };

async function createNewYorkPhone() {
  const phone = await createPhone([morningTodo]);
  phone.clock.setTimeZone('America/New_York');
  await phone.reconcile();
  return phone;
}

test('moves an 08:00 alert set in New York to 08:00 in Los Angeles', async () => {
  const phone = await createNewYorkPhone();

  phone.clock.setTimeZone('America/Los_Angeles');
  await phone.reconcile();

  expect(phone.getPending()).toMatchObject([{ timestamp: Date.parse('2027-08-12T08:00-07:00') }]);
});

test('does not repeat in Los Angeles an alert that fired in New York', async () => {
  const phone = await createNewYorkPhone();
  phone.clock.setNow(Date.parse('2027-08-12T08:30-04:00'));
  await phone.reconcile();

  phone.clock.setTimeZone('America/Los_Angeles');
  await phone.reconcile();

  expect(phone.getPending()).toEqual([]);
});

test('schedules a delivered alert again when the to-do gets a later time', async () => {
  const phone = await createNewYorkPhone();
  phone.clock.setNow(Date.parse('2027-08-12T08:30-04:00'));

  updateTodo(phone.database, todo.id, { time: '09:00' });
  await phone.reconcile();

  expect(phone.getPending()).toMatchObject([{ timestamp: Date.parse('2027-08-12T09:00-04:00') }]);
});

test('keeps an undelivered alert whose time has passed in the new zone', async () => {
  const phone = await createPhone([morningTodo]);
  await phone.reconcile();

  phone.clock.setNow(Date.parse('2027-08-12T09:00-04:00'));
  phone.clock.setTimeZone('America/New_York');
  await phone.reconcile();

  expect(getIds(phone.getPending())).toEqual([todo.id]);
});

test.each([
  ['forward', '2028-03-12', '02:30'],
  ['back', '2027-11-07', '01:30'],
])('fires once on the night the clocks go %s (%s %s)', async (_direction, dayDate, time) => {
  const phone = await createPhone([{ ...todo, dayDate, time }]);

  for (let minuteOffset = 0; minuteOffset <= 360; minuteOffset += 20) {
    phone.clock.setNow(Date.parse(`${dayDate}T07:00Z`) + minuteOffset * millisecondsInMinute);
    await phone.reconcile();
  }

  expect(getIds(phone.getDelivered())).toEqual([todo.id]);
});
