import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

interface ImageViewProps {
  uri: string;
  label: string;
  /** 1 fits the whole image in the view. */
  scale: number;
  /** `factor` is the ratio of the requested scale to the current one. */
  onZoom(factor: number): void;
  onError(): void;
}

interface Offset {
  x: number;
  y: number;
}

/** An image that fills its parent, with pinch to zoom and drag to move. */
export function ImageView({ uri, label, scale, onZoom, onError }: ImageViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [offset, setOffset] = useState<Offset>({ x: 0, y: 0 });

  /** Keeps the edges of the enlarged image outside the view. Offsets are in unscaled points. */
  function clampOffset({ x, y }: Offset): Offset {
    const maxFraction = (1 - 1 / scale) / 2;
    const maxX = size.width * maxFraction;
    const maxY = size.height * maxFraction;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  function moveImage(changeX: number, changeY: number): void {
    setOffset(({ x, y }) => clampOffset({ x: x + changeX / scale, y: y + changeY / scale }));
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({ runOnJS: true, onUpdate: (event) => onZoom(event.scaleChange) }),
    usePanGesture({
      runOnJS: true,
      enabled: scale > 1,
      onUpdate: (event) => moveImage(event.changeX, event.changeY),
    }),
  );
  const { x, y } = clampOffset(offset);
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // By default Android decodes a local image at the view's size, which blurs it when zoomed.
          resizeMethod="scale"
          onError={onError}
          style={[styles.image, { transform: [{ scale }, { translateX: x }, { translateY: y }] }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, image: { flex: 1 } });
