import type { Database } from '../database/connection';
import type { EngineJobs } from '../jobs/workerPool';
import type { Mailer } from '../mail/smtpMailer';

export interface ServiceContext {
  database: Database;
  engineJobs: EngineJobs;
  mailer: Mailer;
  authSecret: string;
}
