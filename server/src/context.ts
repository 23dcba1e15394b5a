import { toZonedCalendarDate, type CalendarDate } from '@bluewren/contract/dates';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './database/connection';
import type { GatewayClient } from './gateway/GatewayClient';
import type { Mailer } from './mail/mailer';
import type { RecordStore } from './records/RecordStore';
import type { Settings } from './settings';

export interface ServerDependencies {
  settings: Settings;
  database: Database;
  /** The pool behind `database`, for named prepared statements and the job runner. */
  pool: Pool;
  gateway: GatewayClient;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
  /** Node arguments that run `uploads/inspectDocumentCommand.ts`. */
  inspectorArguments: string[];
}

export interface ServerContext extends ServerDependencies {
  records: RecordStore;
}

export function getAgencyDate({ clock, settings }: ServerDependencies): CalendarDate {
  return toZonedCalendarDate(clock.getTime(), settings.AGENCY_TIME_ZONE);
}
