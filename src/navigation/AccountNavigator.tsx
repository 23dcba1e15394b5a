import { useNavigationContainerRef } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { memo, useState, type ComponentType, type ReactElement } from 'react';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { AccountContext } from '../hooks/useAccount';
import type { Account } from '../services/session/account';
import { AccountEffects } from './AccountEffects';
import { PendingLinkOpener } from './PendingLinkOpener';
import { RootStack } from './RootStack';
import { signedInScreens } from './screens';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

interface AccountNavigatorProps {
  account: Account;
}

/** Everything that a signed-in customer sees. It stays mounted, hidden, while the app is locked. */
export const AccountNavigator: ComponentType<AccountNavigatorProps> = memo(
  function AccountNavigator({ account }: AccountNavigatorProps): ReactElement {
    const navigationRef = useNavigationContainerRef();
    const [isReady, setIsReady] = useState(false);
    return (
      <AccountContext value={account}>
        <QueryClientProvider client={account.queryClient}>
          <OverlayHost>
            <ThemedNavigationContainer ref={navigationRef} onReady={() => setIsReady(true)}>
              <RootStack screens={signedInScreens} initialRouteName="Tabs" />
            </ThemedNavigationContainer>
            {isReady && <PendingLinkOpener navigationRef={navigationRef} />}
            <AccountEffects />
          </OverlayHost>
        </QueryClientProvider>
      </AccountContext>
    );
  },
);
