import type { ReactElement } from 'react';
import type { RecordState } from '../../hooks/useRecord';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface RecordPlaceholderProps {
  record: RecordState<unknown>;
  cardCount?: number;
}

/** Stands in for a record that has no data yet: a skeleton, or the failure with "Try again". */
export function RecordPlaceholder({ record, cardCount }: RecordPlaceholderProps): ReactElement {
  if (record.error) {
    return <ErrorState error={record.error} onRetry={record.refresh} />;
  }
  return <Skeleton cardCount={cardCount} />;
}
