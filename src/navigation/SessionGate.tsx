import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { useSessionState } from '../hooks/useSessionState';
import { PinConfirmationProvider } from '../screens/security/PinConfirmationProvider';
import { PinScreen } from '../screens/setup/PinScreen';
import { AccountNavigator } from './AccountNavigator';
import { RootStack } from './RootStack';
import { signedOutScreens } from './screens';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SessionGate(): ReactElement {
  const { status, account, signOutReason } = useSessionState();
  return (
    <>
      {status === 'signedOut' && (
        <OverlayHost>
          <ThemedNavigationContainer>
            <RootStack
              screens={signedOutScreens}
              initialRouteName={
                signOutReason && signOutReason !== 'requested' ? 'Registration' : 'Welcome'
              }
            />
          </ThemedNavigationContainer>
        </OverlayHost>
      )}
      {account && (
        <View style={status === 'unlocked' ? styles.visible : styles.hidden}>
          <PinConfirmationProvider>
            <AccountNavigator account={account} />
          </PinConfirmationProvider>
        </View>
      )}
      {(status === 'creatingPin' || status === 'locked') && (
        <PinScreen isCreating={status === 'creatingPin'} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
