import { z } from 'zod';

const email = z.string().trim().regex(z.regexes.unicodeEmail, 'email-format');

export const signInForm = z.object({ email, password: z.string().min(1, 'password-required') });

export const signUpForm = z.object({
  email,
  password: z.string().min(8, 'password-length'),
});

export const resetForm = z.object({ email });

export const passwordForm = signInForm.pick({ password: true });

export const passwordChangeForm = passwordForm.extend({ newPassword: signUpForm.shape.password });

export const createEmailChangeForm = (currentEmail) =>
  passwordForm.extend({
    // Auth stores addresses in lower case.
    newEmail: email.toLowerCase().refine((value) => value !== currentEmail, 'email-unchanged'),
  });
