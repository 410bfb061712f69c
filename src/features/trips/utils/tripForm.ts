import { z } from 'zod';
import type { TripWithCover } from '../../../database/repositories/trips';
import { COVER_NAMES } from '../../../database/schema/trips';
import { addDays, type IsoDate } from '../../../utils/dates';

const MAX_NAME_LENGTH = 60;
const MAX_NOTES_LENGTH = 10_000;

export const tripFormSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, 'Give your trip a name')
      .refine(
        name => Array.from(name).length <= MAX_NAME_LENGTH,
        `Use ${MAX_NAME_LENGTH} characters or fewer`,
      ),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    notes: z.string().trim().max(MAX_NOTES_LENGTH, 'Use 10,000 characters or fewer'),
    coverName: z.enum(COVER_NAMES),
    coverPhoto: z.object({ id: z.string(), localPath: z.string() }).nullable(),
  })
  .refine(trip => trip.endDate >= trip.startDate, {
    path: ['endDate'],
    message: 'Pick an end date on or after the start',
  });

export type TripFormValues = z.infer<typeof tripFormSchema>;

export function buildNewTripValues(today: IsoDate): TripFormValues {
  return {
    name: '',
    startDate: today,
    endDate: addDays(today, 2),
    notes: '',
    coverName: COVER_NAMES[0],
    coverPhoto: null,
  };
}

export function convertToTripFormValues(trip: TripWithCover): TripFormValues {
  const { name, startDate, endDate, notes, coverName, coverMediaId, coverPath } = trip;
  const coverPhoto = coverMediaId && coverPath ? { id: coverMediaId, localPath: coverPath } : null;
  return { name, startDate, endDate, notes, coverName, coverPhoto };
}
