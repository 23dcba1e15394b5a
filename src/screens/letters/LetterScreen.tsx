import { useEffect, type ReactElement } from 'react';
import { FilePage } from '../../components/files/FilePage';
import { useAccount } from '../../hooks/useAccount';
import { useCachedFileKeys } from '../../hooks/useCachedFileKeys';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { ScreenProps } from '../../navigation/types';
import { getLetterFile, lettersRecord } from '../../services/letters/lettersRecord';
import { listUnreadIds } from '../../services/records/InboxRecord';
import { SaveToVaultButton } from './SaveToVaultButton';

export function LetterScreen({ route }: ScreenProps<'Letter'>): ReactElement {
  const { letter } = route.params;
  const { formatTimestamp } = useDateFormatter();
  const account = useAccount();
  const isDownloaded = useCachedFileKeys()?.has(letter.fileKey);

  // A letter whose download failed was never seen, so it stays unread.
  useEffect(() => {
    if (isDownloaded) {
      void lettersRecord.markItemsRead(account, listUnreadIds([letter]));
    }
  }, [account, letter, isDownloaded]);

  return (
    <FilePage
      source={getLetterFile(letter)}
      title={letter.subject}
      subtitle={formatTimestamp(letter.issuedAt, 'full')}
      footer={<SaveToVaultButton letter={letter} />}
    />
  );
}
