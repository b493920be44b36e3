import type { Database } from '../database/connection';
import type { Mailer } from '../mail/smtpMailer';

export interface ServiceContext {
  database: Database;
  mailer: Mailer;
  authSecret: string;
}
