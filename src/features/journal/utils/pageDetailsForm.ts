import { z } from 'zod';

const MAX_TITLE_LENGTH = 60;
const COPY_SUFFIX = ' copy';

export const pageDetailsSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Give the page a title')
    .refine(
      title => Array.from(title).length <= MAX_TITLE_LENGTH,
      `Use ${MAX_TITLE_LENGTH} characters or fewer`,
    ),
  dayDate: z.iso.date(),
});

export type PageDetails = z.infer<typeof pageDetailsSchema>;

/** Shortens `title` as needed to keep the result valid. */
export function buildCopyTitle(title: string): string {
  const characters = Array.from(title).slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length);
  return characters.join('').trimEnd() + COPY_SUFFIX;
}
