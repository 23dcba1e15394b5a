import type { PushMessage } from '@bluewren/contract/push';
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '../components/overlays/ToastProvider';
import { useAccount } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';
import { useSessionState } from '../hooks/useSessionState';
import { findMessage } from '../services/messages/messagesRecord';
import { createNavigationAction } from './destinations';
import { resolveLink, resolveMessageLink } from './links';

interface PendingLinkOpenerProps {
  navigationRef: NavigationContainerRef<ReactNavigation.RootParamList>;
}

/** Opens the pending link once, as soon as the app is unlocked. */
export function PendingLinkOpener({ navigationRef }: PendingLinkOpenerProps): null {
  const { t } = useTranslation();
  const { pendingLink } = useServices();
  const account = useAccount();
  const showToast = useToast();
  const link = useStore(pendingLink, (state) => state.link);
  const isUnlocked = useSessionState().status === 'unlocked';

  const openUrl = useEffectEvent((url: string): void => {
    const destination = resolveLink(url);
    if (destination) {
      navigationRef.dispatch(createNavigationAction(destination));
    }
  });

  const openNotification = useEffectEvent(async (pushMessage: PushMessage): Promise<void> => {
    const destination = resolveMessageLink(pushMessage);
    navigationRef.dispatch(createNavigationAction(destination));
    if (destination.name === 'Message') {
      return;
    }
    // The notification had no subject, so the toast explains why this screen opened.
    const message = await findMessage(account, pushMessage.messageId);
    if (message) {
      showToast(t('messages.openedFromNotification', { title: message.title }));
    }
  });

  useEffect(() => {
    if (link === null || !isUnlocked) {
      return;
    }
    pendingLink.setState({ link: null });
    if (typeof link === 'string') {
      openUrl(link);
    } else {
      void openNotification(link);
    }
  }, [link, isUnlocked, pendingLink]);
  return null;
}
