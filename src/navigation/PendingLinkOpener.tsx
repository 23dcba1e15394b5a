import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { useSessionState } from '../hooks/useSessionState';
import { createNavigationAction } from './destinations';
import { resolveLink } from './links';

interface PendingLinkOpenerProps {
  navigationRef: NavigationContainerRef<ReactNavigation.RootParamList>;
}

/** Opens the pending link once, as soon as the app is unlocked. */
export function PendingLinkOpener({ navigationRef }: PendingLinkOpenerProps): null {
  const { pendingLink } = useServices();
  const link = useStore(pendingLink, (state) => state.link);
  const isUnlocked = useSessionState().status === 'unlocked';
  useEffect(() => {
    if (link === null || !isUnlocked) {
      return;
    }
    pendingLink.setState({ link: null });
    const destination = resolveLink(link);
    if (destination) {
      navigationRef.dispatch(createNavigationAction(destination));
    }
  }, [link, isUnlocked, navigationRef, pendingLink]);
  return null;
}
