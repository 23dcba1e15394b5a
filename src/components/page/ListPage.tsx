import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { PAGE_GUTTER, SECTION_GAP } from '../../theme/metrics';
import { IncompleteListNotice } from '../states/IncompleteListNotice';
import { RecordPlaceholder } from '../states/RecordPlaceholder';
import { PageFrame, type PageFrameProps } from './PageFrame';
import { PageHeading, type PageHeadingProps } from './PageHeading';
import { useRefreshControl } from './useRefreshControl';
import { VirtualList } from './VirtualList';

interface ListPageProps<Item> extends PageFrameProps, PageHeadingProps {
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  getItemKey(item: Item): string;
  getItemType?: FlashListProps<Item>['getItemType'];
  /** Shown below the heading in every state, such as tabs or a search field. */
  toolbar?: ReactNode;
  /** Shown when the record has loaded and `items` is empty. */
  emptyState: ReactNode;
  /** The list's count of unreadable agency rows. */
  skippedCount?: number;
  onEndReached?(): void;
  listRef?: Ref<FlashListRef<Item>>;
}

const END_REACHED_SCREEN_COUNT = 4;

function PaddedCell({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[style, styles.item]} />;
}

/** A page with one virtualised list, and the loading, failed and offline states of its record. */
export function ListPage<Item>(props: ListPageProps<Item>): ReactElement {
  const { record, renderItem } = props;
  const refreshControl = useRefreshControl(record);
  return (
    <PageFrame
      record={record}
      headerAction={props.headerAction}
      onBack={props.onBack}
      footer={props.footer}
    >
      <VirtualList
        ref={props.listRef}
        data={props.items}
        keyExtractor={props.getItemKey}
        getItemType={props.getItemType}
        renderItem={({ item }) => renderItem(item)}
        CellRendererComponent={PaddedCell}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={END_REACHED_SCREEN_COUNT}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageHeading
              title={props.title}
              subtitle={props.subtitle}
              titleAccessory={props.titleAccessory}
            />
            {props.toolbar}
            <IncompleteListNotice skippedCount={props.skippedCount} />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.item}>
            {record && record.data === undefined ? (
              <RecordPlaceholder record={record} />
            ) : (
              props.emptyState
            )}
          </View>
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 10 },
  header: { paddingHorizontal: PAGE_GUTTER, paddingTop: 18, paddingBottom: 12, gap: SECTION_GAP },
  item: { paddingHorizontal: PAGE_GUTTER, paddingTop: 2, paddingBottom: 10 },
});
