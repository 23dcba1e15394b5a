import type { ReactElement } from 'react';
import { DetailRow } from '../DetailRow';

export interface SummaryRow {
  label: string;
  value: string;
}

/** What a submission contains, as its review and its receipt show it. */
export function SummaryRows({ rows }: { rows: SummaryRow[] }): ReactElement {
  return (
    <>
      {rows.map((row, index) => (
        <DetailRow key={index} {...row} />
      ))}
    </>
  );
}
