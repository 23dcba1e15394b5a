import { useState, type ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

interface ImageViewProps {
  uri: string;
  label: string;
  /** 1 fits the whole image in the view. */
  scale: number;
  onError(): void;
}

/** An image that fills its parent, and scrolls in both directions when enlarged. */
export function ImageView({ uri, label, scale, onError }: ImageViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <ScrollView tabIndex={0}>
        <ScrollView horizontal tabIndex={0}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            onError={onError}
            style={{ width: size.width * scale, height: size.height * scale }}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}
