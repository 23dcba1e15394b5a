import { useDeferredValue, useState, type ReactElement } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { PinConfirmationProvider } from '../screens/security/PinConfirmationProvider';
import { PinLoginScreen } from '../screens/security/PinLoginScreen';
import type { Account } from '../services/session/account';
import { AccountNavigator } from './AccountNavigator';

interface LockableAccountProps {
  account: Account;
  isLocked: boolean;
}

/**
 * The account's screens keep their state behind the lock, with `display: none` so that no screen
 * reader or keyboard reaches them. At launch they render after the keypad, while the PIN is typed.
 */
export function LockableAccount({ account, isLocked }: LockableAccountProps): ReactElement {
  // The deferred render can still be pending at the next lock, which must not unmount the screens.
  const [hasUnlocked, setHasUnlocked] = useState(false);
  if (!isLocked && !hasUnlocked) {
    setHasUnlocked(true);
  }
  const isNavigatorMounted = useDeferredValue(true, false) || hasUnlocked;
  // The latest subscriber handles a back press first, so this must subscribe after the navigator.
  useHardwareBack(isLocked && isNavigatorMounted, () => BackHandler.exitApp());
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={isLocked ? styles.hidden : styles.visible}
      >
        <PinConfirmationProvider>
          {isNavigatorMounted && <AccountNavigator account={account} />}
        </PinConfirmationProvider>
      </View>
      {isLocked && <PinLoginScreen />}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
