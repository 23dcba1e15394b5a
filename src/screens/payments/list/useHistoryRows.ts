import type { CalendarDate } from '@bluewren/contract/dates';
import type { Payment } from '@bluewren/contract/payments';
import { useMemo, useState } from 'react';
import { createHistoryRows, type HistoryRow } from '../../../services/payments/historyRows';

interface HistoryRows {
  rows: HistoryRow[];
  appendRows(): void;
}

const BATCH_SIZE = 500;

/** The list's rows, in batches of whole months: FlashList lays out every row that it is given. */
export function useHistoryRows(payments: Payment[], today: CalendarDate): HistoryRows {
  const [minRowCount, setMinRowCount] = useState(BATCH_SIZE);
  const rows = useMemo(
    () => createHistoryRows(payments, today, minRowCount),
    [payments, today, minRowCount],
  );

  function appendRows(): void {
    if (rows.length >= minRowCount) {
      setMinRowCount(rows.length + BATCH_SIZE);
    }
  }

  return { rows, appendRows };
}
