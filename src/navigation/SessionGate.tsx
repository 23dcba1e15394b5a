import { useEffect, type ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { useSessionState } from '../hooks/useSessionState';
import { BrandCover } from '../screens/security/BrandCover';
import { KeychainUnavailableScreen } from '../screens/security/KeychainUnavailableScreen';
import { PrivacyCover } from '../screens/security/PrivacyCover';
import { CreatePinScreen } from '../screens/setup/CreatePinScreen';
import type { SessionState } from '../services/session/Session';
import { LockableAccount } from './LockableAccount';
import { SetupNavigator } from './SetupNavigator';

function renderContent({ status, account, signOutReason }: SessionState): ReactElement {
  if (account) {
    return <LockableAccount account={account} isLocked={status !== 'unlocked'} />;
  }
  switch (status) {
    case 'signedOut':
      return <SetupNavigator signOutReason={signOutReason} />;
    case 'creatingPin':
      return <CreatePinScreen />;
    case 'keychainUnavailable':
      return <KeychainUnavailableScreen />;
    default:
      return <BrandCover />;
  }
}

/** Shows the part of the app that the session's status allows. */
export function SessionGate(): ReactElement {
  const { session } = useServices();
  const sessionState = useSessionState();
  // Android can keep the process alive after the app is closed, and every launch needs the PIN.
  useEffect(() => () => session.lockApp(), [session]);
  return (
    <>
      {renderContent(sessionState)}
      <PrivacyCover />
    </>
  );
}
