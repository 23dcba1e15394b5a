import { useCallback, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { SECTION_GAP } from '../../theme/metrics';
import { Page, type PageProps } from '../page/Page';
import { ScrollToFieldContext, type ScrollToField } from './FieldAnchor';

export type FieldsPageProps = PropsWithChildren<Omit<PageProps, 'scrollRef'>>;

/** A page of fields that scrolls to the first invalid one, even if it takes no keyboard focus. */
export function FieldsPage({ children, ...pageProps }: FieldsPageProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const containerRef = useRef<View>(null);
  const containerOffsetRef = useRef(0);
  const scrollToField = useCallback<ScrollToField>((field) => {
    if (containerRef.current) {
      field.measureLayout(containerRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({
          y: containerOffsetRef.current + y - SECTION_GAP,
          animated: false,
        }),
      );
    }
  }, []);
  return (
    <Page {...pageProps} scrollRef={scrollRef}>
      <View
        ref={containerRef}
        collapsable={false}
        onLayout={({ nativeEvent }) => {
          containerOffsetRef.current = nativeEvent.layout.y;
        }}
        style={styles.fields}
      >
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ fields: { gap: SECTION_GAP } });
