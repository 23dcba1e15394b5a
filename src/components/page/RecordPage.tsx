import type { ReactElement, ReactNode } from 'react';
import type { RecordState } from '../../hooks/useRecord';
import { RecordPlaceholder } from '../states/RecordPlaceholder';
import { Page, type PageProps } from './Page';

interface RecordPageProps<Data> extends PageProps {
  record: RecordState<Data>;
  /** Shown below the heading in every state, such as tabs. */
  toolbar?: ReactNode;
  children(data: Data): ReactNode;
}

/** A page that shows one record, with its loading, failed and offline states. */
export function RecordPage<Data>({
  toolbar,
  children,
  ...pageProps
}: RecordPageProps<Data>): ReactElement {
  const { record } = pageProps;
  return (
    <Page {...pageProps}>
      {toolbar}
      {record.data === undefined ? <RecordPlaceholder record={record} /> : children(record.data)}
    </Page>
  );
}
