import { z } from 'zod';

const email = z
  .string()
  .trim()
  .regex(z.regexes.unicodeEmail, 'Enter an e-mail address, like name@example.com.');

export const signInForm = z.object({ email, password: z.string().min(1, 'Enter your password.') });

export const signUpForm = z.object({
  email,
  password: z.string().min(8, 'Use at least 8 characters.'),
});

export const resetForm = z.object({ email });

export const passwordForm = signInForm.pick({ password: true });
