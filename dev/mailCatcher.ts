import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const CODE_IN_SUBJECT = /^Subject:.*\b(\d{6})\b/m;

interface MailCatcherOptions {
  /** Defaults to a free port. */
  port?: number;
  onSignInCode?: (email: string, code: string) => void;
}

export interface MailCatcher {
  /** The value for SMTP_URL. */
  url: string;
  port: number;
  /** Returns the last code sent to `email`. It is there once `POST /auth/request` has answered. */
  readSignInCode(email: string): string;
  stop(): Promise<void>;
}

/** Starts a local SMTP server that keeps the sign-in codes it receives and delivers nothing. */
export async function startMailCatcher(options: MailCatcherOptions = {}): Promise<MailCatcher> {
  const codesByEmail = new Map<string, string>();

  function recordMessage(recipients: string[], message: string): void {
    const code = CODE_IN_SUBJECT.exec(message)?.[1];
    if (code === undefined) {
      throw new Error('The message has no sign-in code in its subject');
    }
    for (const email of recipients) {
      codesByEmail.set(email, code);
      options.onSignInCode?.(email, code);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(recipient => recipient.address);
      readText(stream)
        .then(message => recordMessage(recipients, message))
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', error => console.error(`Mail catcher: ${error.message}`));
  const listener = smtpServer.listen(options.port ?? 0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    url: `smtp://${HOST}:${port}`,
    port,
    readSignInCode(email) {
      const code = codesByEmail.get(email);
      if (code === undefined) {
        throw new Error(`No sign-in code was sent to "${email}"`);
      }
      return code;
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
