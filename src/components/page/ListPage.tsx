import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_GUTTER, SECTION_GAP } from '../../theme/metrics';
import { IncompleteListNotice } from '../states/IncompleteListNotice';
import { RecordPlaceholder } from '../states/RecordPlaceholder';
import { PageFrame, type PageFrameProps } from './PageFrame';
import { PageHeading, type PageHeadingProps } from './PageHeading';
import { useRefreshControl } from './useRefreshControl';
import { VirtualList, type ListProps } from './VirtualList';

export interface ListPageProps<Item> extends PageFrameProps, PageHeadingProps, ListProps<Item> {
  /** Shown below the heading in every state, such as tabs or a search field. */
  toolbar?: ReactNode;
  /** Shown when the record has loaded and `items` is empty. */
  emptyState: ReactNode;
  /** The list's count of unreadable agency rows. */
  skippedCount?: number;
}

/** A page with one virtualised list, and the loading, failed and offline states of its record. */
export function ListPage<Item>({
  record,
  headerAction,
  onBack,
  footer,
  title,
  subtitle,
  titleAccessory,
  toolbar,
  emptyState,
  skippedCount,
  ...listProps
}: ListPageProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(record);
  return (
    <PageFrame record={record} headerAction={headerAction} onBack={onBack} footer={footer}>
      <VirtualList
        {...listProps}
        refreshControl={refreshControl}
        header={
          <View style={styles.header}>
            <PageHeading title={title} subtitle={subtitle} titleAccessory={titleAccessory} />
            {toolbar}
            <IncompleteListNotice skippedCount={skippedCount} />
          </View>
        }
        emptyState={
          record && record.data === undefined ? <RecordPlaceholder record={record} /> : emptyState
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_GUTTER, paddingTop: 18, paddingBottom: 12, gap: SECTION_GAP },
});
