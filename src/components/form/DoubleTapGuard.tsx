import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_WINDOW_MS = 500;

/** Briefly ignores touches, so that a double tap on the previous page's button misses `children`. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View collapsable={false} style={isBlocking && styles.blocking}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'none' } });
