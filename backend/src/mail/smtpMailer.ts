import { ApiError, createInputError, SIGN_IN_CODE_LIFETIME_MIN } from '@dry-run/domain';
import { createTransport } from 'nodemailer';
import { z } from 'zod';

/** Below the app's 10-second timeout, so that the app learns the cause. */
const SMTP_TIMEOUT_MS = 7000;
const MAX_SMTP_CONNECTION_COUNT = 10;

const rejectedRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
  close(): void;
}

function toMailError(cause: unknown): ApiError {
  const error = rejectedRecipientSchema.safeParse(cause).success
    ? createInputError('email', 'The mail server does not accept this address')
    : new ApiError('MAIL_UNAVAILABLE', 'The mail server did not accept the message');
  return Object.assign(error, { cause });
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: MAX_SMTP_CONNECTION_COUNT,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSignInCode(email, code) {
      const subject = `${code} is your Dry Run sign-in code`;
      const text = [
        `Your Dry Run sign-in code is ${code}.`,
        `It works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`,
        'If you did not ask for it, you can ignore this message.',
      ].join('\n\n');
      try {
        await transport.sendMail({ from: senderAddress, to: email, subject, text });
      } catch (error) {
        throw toMailError(error);
      }
    },
    close: () => transport.close(),
  };
}
