import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_RADIUS, PAGE_GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppText } from '../AppText';

type ShowToast = (message: string) => void;

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and a page's footer button. */
const TOAST_BOTTOM_OFFSET = 88;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that briefly shows and announces the result of an action. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider.');
  }
  return showToast;
}

export function ToastProvider({
  hasModal,
  children,
}: PropsWithChildren<{ hasModal: boolean }>): ReactElement {
  const backgroundColor = usePalette().text;
  const bottom = useSafeAreaInsets().bottom + TOAST_BOTTOM_OFFSET;
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback<ShowToast>((message) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  // An earlier toast would cover the controls of a sheet or dialog that opens.
  useEffect(() => {
    if (hasModal) {
      setToast(null);
    }
  }, [hasModal]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { bottom, backgroundColor }]}>
          <AppText variant="label" weight="medium" color="page">
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: PAGE_GUTTER,
    end: PAGE_GUTTER,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: CONTROL_RADIUS,
    pointerEvents: 'none',
  },
});
