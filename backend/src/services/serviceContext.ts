import type { Database } from '../database/connection';
import type { EngineJobs } from '../jobs/workerPool';
import type { Mailer } from '../mail/smtpMailer';
import type { DiagnosisService } from './diagnosisService';

export interface ServiceContext {
  database: Database;
  engineJobs: EngineJobs;
  diagnosisService: DiagnosisService;
  mailer: Mailer;
  authSecret: string;
}
