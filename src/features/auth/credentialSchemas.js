import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const emailSchema = z
  .string({ error: 'required' })
  .trim()
  .min(1, { error: 'required' })
  .pipe(z.email({ error: 'invalid-email' }));

export const passwordResetSchema = z.object({ email: emailSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string({ error: 'required' }).min(1, { error: 'required' }),
});

export const newAccountSchema = z.object({
  email: emailSchema,
  password: z
    .string({ error: 'required' })
    .min(MIN_PASSWORD_LENGTH, { error: 'password-too-short' })
    .max(MAX_PASSWORD_LENGTH, { error: 'too-long' }),
});
