import type { ReactElement } from 'react';
import { CardEffects } from '../screens/cards/CardEffects';
import { HelpEffects } from '../screens/help/HelpEffects';
import { InboxEffects } from '../screens/inbox/InboxEffects';
import { MessageEffects } from '../screens/messages/MessageEffects';
import { PaymentEffects } from '../screens/payments/PaymentEffects';
import { ReceiptEffects } from '../screens/receipts/ReceiptEffects';
import { UploadEffects } from '../screens/uploads/UploadEffects';
import { VaultEffects } from '../screens/vault/VaultEffects';
import { useOfflinePrefetch } from './useOfflinePrefetch';

/** The features' background work, such as prefetching for offline use. It renders nothing. */
export function AccountEffects(): ReactElement {
  useOfflinePrefetch();
  return (
    <>
      <PaymentEffects />
      <ReceiptEffects />
      <CardEffects />
      <InboxEffects />
      <VaultEffects />
      <UploadEffects />
      <MessageEffects />
      <HelpEffects />
    </>
  );
}
