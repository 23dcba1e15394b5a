import type { InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { OverlayHost } from '../components/overlays/OverlayHost';
import type { SignOutReason } from '../services/session/Session';
import { RootStack } from './RootStack';
import { signedOutScreens } from './screens';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

interface SetupNavigatorProps {
  signOutReason: SignOutReason | null;
}

const registrationState: InitialState = { routes: [{ name: 'Welcome' }, { name: 'Registration' }] };

/** The signed-out screens. A customer who did not ask to sign out starts at Registration. */
export function SetupNavigator({ signOutReason }: SetupNavigatorProps): ReactElement {
  const startsAtWelcome = signOutReason === null || signOutReason === 'requested';
  return (
    <OverlayHost>
      <ThemedNavigationContainer initialState={startsAtWelcome ? undefined : registrationState}>
        <RootStack screens={signedOutScreens} initialRouteName="Welcome" />
      </ThemedNavigationContainer>
    </OverlayHost>
  );
}
