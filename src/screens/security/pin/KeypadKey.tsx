import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useDevice } from '../../../hooks/useServices';
import { usePalette } from '../../../theme/theme';

interface KeypadKeyProps extends PropsWithChildren {
  label: string;
  size: number;
  variant: 'digit' | 'action';
  onPress(): void;
}

export function KeypadKey({
  label,
  size,
  variant,
  onPress,
  children,
}: KeypadKeyProps): ReactElement {
  const { haptics } = useDevice();
  const palette = usePalette();
  const isResponderRef = useRef(false);
  const isSecondaryTouchRef = useRef(false);

  function activateKey(): void {
    haptics.playFeedback('keyPress');
    onPress();
  }

  // Only one view is the touch responder at a time. A key that a second thumb touches before the
  // first lifts gets no `onPress`, so its raw touch events activate it.
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={activateKey}
      onPressIn={() => {
        isResponderRef.current = true;
      }}
      onPressOut={() => {
        isResponderRef.current = false;
      }}
      onTouchStart={({ nativeEvent }) => {
        isSecondaryTouchRef.current = nativeEvent.touches.length > 1 && !isResponderRef.current;
      }}
      onTouchEnd={() => {
        if (isSecondaryTouchRef.current) {
          activateKey();
        }
      }}
      style={({ pressed }) => [
        styles.key,
        { width: size, height: size },
        variant === 'digit' && { backgroundColor: palette.card, borderColor: palette.divider },
        pressed && { backgroundColor: palette.brandTint, borderColor: palette.brand },
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: {
    borderRadius: 999,
    borderWidth: 1,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
