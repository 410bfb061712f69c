import { z } from 'zod';
import type { TodoWithWaypoint } from '../../../database/repositories/todoItems';
import { DEFAULT_ALERT_TIME, type TodoItem } from '../../../database/schema/todoItems';
import type { Clock } from '../../../services/clock';
import { countDays, type DateRange, type IsoDate } from '../../../utils/dates';
import { getTimestamp } from '../../../utils/timeZones';

const MAX_TITLE_LENGTH = 200;
const MAX_REPEAT_DAY_COUNT = 366;

const todoFieldsSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Give this to-do a title')
    .refine(
      title => Array.from(title).length <= MAX_TITLE_LENGTH,
      `Use ${MAX_TITLE_LENGTH} characters or fewer`,
    ),
  dayDate: z.iso.date(),
  time: z.iso.time({ precision: -1 }).nullable(),
  waypoint: z.object({ id: z.string(), name: z.string() }).nullable(),
  alertEnabled: z.boolean(),
  status: z.enum(['open', 'done']),
  /** The last day that gets a copy, or null for a single to-do. */
  repeatEndDate: z.iso.date().nullable(),
});

export type TodoFormValues = z.infer<typeof todoFieldsSchema>;

/** Returns the days that get the to-do. */
export function getRepeatRange({
  dayDate,
  repeatEndDate,
}: Pick<TodoFormValues, 'dayDate' | 'repeatEndDate'>): DateRange {
  return { startDate: dayDate, endDate: repeatEndDate ?? dayDate };
}

export const todoFormSchema = todoFieldsSchema
  .refine(values => countDays(getRepeatRange(values)) >= 1, {
    path: ['repeatEndDate'],
    message: 'Pick a last day on or after the first',
  })
  .refine(values => countDays(getRepeatRange(values)) <= MAX_REPEAT_DAY_COUNT, {
    path: ['repeatEndDate'],
    message: `Repeat for ${MAX_REPEAT_DAY_COUNT} days or fewer`,
  });

export function createFormValues(dayDate: IsoDate): TodoFormValues {
  return {
    title: '',
    dayDate,
    time: null,
    waypoint: null,
    alertEnabled: false,
    status: 'open',
    repeatEndDate: null,
  };
}

export function convertToTodoFormValues(todo: TodoWithWaypoint): TodoFormValues {
  const { title, dayDate, time, alertEnabled, status, waypointId: id, waypointName: name } = todo;
  const waypoint = id !== null && name !== null ? { id, name } : null;
  return { title, dayDate, time, waypoint, alertEnabled, status, repeatEndDate: null };
}

export function convertToTodoFields(
  values: TodoFormValues,
): Omit<TodoItem, 'id' | 'tripId' | 'updatedAt'> {
  const { title, dayDate, time, alertEnabled, status, waypoint } = values;
  return { title, dayDate, time, alertEnabled, status, waypointId: waypoint?.id ?? null };
}

/** Returns whether `todo` asks for an alert whose time has passed, which is never scheduled. */
export function hasPastAlert(
  todo: Pick<TodoItem, 'dayDate' | 'time' | 'alertEnabled' | 'status'>,
  clock: Clock,
): boolean {
  const alertTime = { date: todo.dayDate, time: todo.time ?? DEFAULT_ALERT_TIME };
  return (
    todo.alertEnabled &&
    todo.status === 'open' &&
    getTimestamp(alertTime, clock.getTimeZone()) <= clock.getNow()
  );
}
