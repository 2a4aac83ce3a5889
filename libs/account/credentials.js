import { z } from 'zod';

// The sign-in form and the server both check against these.
const email = z
  .string('Enter your e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'An e-mail address has at most 254 characters')
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'Enter a valid e-mail address' }));

const password = z.string('Enter your password').max(256, 'A password has at most 256 characters');

export const signInSchema = z.object({ email, password: password.min(1, 'Enter your password') });

export const signUpSchema = z.object({
  email,
  password: password.min(8, 'Use a password of at least 8 characters')
});
