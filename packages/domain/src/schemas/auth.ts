import { z } from 'zod';

import { SIGN_IN_CODE_LENGTH } from '../limits';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: `Use ${MAX_EMAIL_LENGTH} characters or fewer`, abort: true })
  .check(z.email('Enter an email address, like name@example.com'));

export const signInCodeSchema = z
  .string()
  .overwrite(text => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email`
  );

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const sessionSchema = z.object({ token: z.string(), userId: z.string() });
export type Session = z.infer<typeof sessionSchema>;
