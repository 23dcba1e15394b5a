import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_GUTTER, SECTION_GAP } from '../../theme/metrics';
import { PageFrame, type PageFrameProps } from './PageFrame';
import { PageHeading, type PageHeadingProps } from './PageHeading';
import { useRefreshControl } from './useRefreshControl';

export interface PageProps extends PageFrameProps, PageHeadingProps {
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling page. With a `record`, it also has pull-to-refresh. */
export function Page({
  title,
  subtitle,
  titleAccessory,
  scrollRef,
  children,
  ...frameProps
}: PropsWithChildren<PageProps>): ReactElement {
  const refreshControl = useRefreshControl(frameProps.record);
  return (
    <PageFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        // Lets a hardware keyboard scroll a page that has no control.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <PageHeading title={title} subtitle={subtitle} titleAccessory={titleAccessory} />
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: PAGE_GUTTER, paddingTop: 18, gap: SECTION_GAP },
});
