import { z } from 'zod';
import { COVER_NAMES } from '../../../database/schema/trips';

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
  })
  .refine(trip => trip.endDate >= trip.startDate, {
    path: ['endDate'],
    message: 'Pick an end date on or after the start',
  });

export type TripFormValues = z.infer<typeof tripFormSchema>;
