import type { ReactElement } from 'react';
import type { RecordState } from '../../hooks/useRecord';
import { Page, type PageProps } from '../page/Page';
import { RecordPlaceholder } from '../states/RecordPlaceholder';

/** Shown in place of a form until the record that the form needs has loaded. */
export function PlaceholderPage(props: PageProps & { record: RecordState<unknown> }): ReactElement {
  return (
    <Page {...props}>
      <RecordPlaceholder record={props.record} cardCount={2} />
    </Page>
  );
}
