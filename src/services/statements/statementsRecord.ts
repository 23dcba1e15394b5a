import type { RecordList } from '@bluewren/contract/records';
import type { StatementRequest } from '@bluewren/contract/statements';
import { lettersRecord } from '../letters/lettersRecord';
import { homeRecord } from '../records/homeRecord';
import { defineRecord, type RecordDefinition } from '../records/recordDefinition';
import { reloadRecords } from '../records/recordQueries';
import { receiptsRecord } from '../submissions/receiptsRecord';

type StatementList = RecordList<StatementRequest>;

const serverRecord = defineRecord<StatementList>('/statement-requests');

function countIssued({ items }: StatementList): number {
  return items.filter(({ status }) => status === 'issued').length;
}

/** The statement requests. A newly issued one also reloads the records that it has changed. */
export const statementsRecord: RecordDefinition<StatementList> = {
  ...serverRecord,
  async fetchLatest(account, options) {
    const previous = serverRecord.readSaved(account);
    const latest = await serverRecord.fetchLatest(account, options);
    if (previous && countIssued(latest.data) > countIssued(previous.data)) {
      void reloadRecords(account, [lettersRecord, homeRecord, receiptsRecord]);
    }
    return latest;
  },
};
