import { z } from 'zod';

// The longest address that fits in an SMTP path (RFC 5321).
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());
