import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSessionState } from '../../hooks/useSessionState';
import type { TabScreenProps } from '../../navigation/types';

/** Lets Home paint first. */
const PRELOAD_DELAY_MS = 500;

/** Renders the Payments tab in the background while Home is being read, so that it opens at once. */
export function PaymentsPreloader(): null {
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const isUnlocked = useSessionState().status === 'unlocked';
  const isVisible = useIsFocused() && isUnlocked;
  const hasPreloaded = useRef(false);
  useEffect(() => {
    if (!isVisible || hasPreloaded.current) {
      return undefined;
    }
    const timer = setTimeout(() => {
      hasPreloaded.current = true;
      // `preload` replaces the route's params, which would reset a section that was already chosen.
      if (!navigation.getState().routes.some(({ name, params }) => name === 'Payments' && params)) {
        navigation.preload('Payments');
      }
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible, navigation]);
  return null;
}
