import { millisecondsInMinute, millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * millisecondsInMinute;
export const RESEND_DELAY_MS = 30 * millisecondsInSecond;

const MAX_EMAIL_LENGTH = 254;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email address')
    .max(MAX_EMAIL_LENGTH, `Use at most ${MAX_EMAIL_LENGTH} characters`)
    .pipe(z.email('Enter an address like name@example.com')),
});

/**
 * Returns the code after its field changes to `text`, which may be pasted, such as "123 456".
 * Input after a complete code starts a new one, so a wrong code need not be erased first.
 */
export function getNextCode(currentCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const isRestart = currentCode.length === CODE_LENGTH && digits.length > CODE_LENGTH;
  return (isRestart ? digits.replace(currentCode, '') : digits).slice(0, CODE_LENGTH);
}

/** Formats `totalSeconds` as `m:ss`. */
export function formatCountdown(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / secondsInMinute);
  return `${minutes}:${String(totalSeconds % secondsInMinute).padStart(2, '0')}`;
}
