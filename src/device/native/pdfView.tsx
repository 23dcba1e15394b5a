import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../file';

const FIT_WIDTH_POLICY = 0;

/** Links to outside addresses do nothing: react-native-pdf only reports them to `onPressLink`. */
export function NativePdfView(props: PdfViewProps): ReactElement {
  return (
    <View aria-label={props.label} style={styles.view}>
      <Pdf
        source={{ uri: props.uri }}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH_POLICY}
        scale={props.scale}
        maxScale={props.maxScale}
        renderActivityIndicator={() => <></>}
        onLoadComplete={(pageCount) => props.onPageChange(1, pageCount)}
        onPageChanged={props.onPageChange}
        onError={(error) =>
          props.onError(/password/i.test(String(error)) ? 'passwordRequired' : 'unreadable')
        }
        style={[styles.view, { backgroundColor: props.backgroundColor }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
