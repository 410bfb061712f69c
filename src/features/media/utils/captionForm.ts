import { z } from 'zod';

const MAX_CAPTION_LENGTH = 200;

export const captionFormSchema = z.object({
  caption: z
    .string()
    .trim()
    .max(MAX_CAPTION_LENGTH, `Use ${MAX_CAPTION_LENGTH} characters or fewer`),
});
