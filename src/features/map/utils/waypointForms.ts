import { z } from 'zod';
import { parseCoordinates } from './coordinates';

const MAX_NAME_LENGTH = 200;
const MAX_NOTE_LENGTH = 10_000;
const MAX_COORDINATES_LENGTH = 100;
const COORDINATES_ERROR = 'Enter latitude, then longitude, such as 46.9383, -121.8621';

const textFields = {
  name: z
    .string()
    .trim()
    .min(1, 'Give the waypoint a name')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`),
  note: z.string().trim().max(MAX_NOTE_LENGTH, 'Use 10,000 characters or fewer'),
};

export const newWaypointFormSchema = z.object({
  ...textFields,
  coordinates: z
    .string()
    .max(MAX_COORDINATES_LENGTH, COORDINATES_ERROR)
    .transform(parseCoordinates)
    .pipe(z.object({ lat: z.number(), lon: z.number() }, COORDINATES_ERROR)),
});

export type NewWaypointValues = z.output<typeof newWaypointFormSchema>;

interface EditedWaypointValues {
  name: string;
  note: string;
  order: number;
}

export function createEditWaypointFormSchema(
  waypointCount: number,
): z.ZodType<EditedWaypointValues, Record<keyof EditedWaypointValues, string>> {
  const orderError = `Enter a number from 1 to ${waypointCount}`;
  return z.object({
    ...textFields,
    order: z
      .string()
      .transform(Number)
      .pipe(z.int(orderError).min(1, orderError).max(waypointCount, orderError)),
  });
}
