import { MAX_FILE_BYTES } from '@bluewren/contract/files';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SourceChooser } from '../../components/capture/SourceChooser';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/page/Page';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { formatFileSize } from '../../i18n/formatFileSize';
import type { CapturedDocument } from '../../services/capture/captureDocuments';
import { VaultDraft } from '../../services/vault/VaultDraft';
import { DraftPage } from './DraftPage';

export function VaultAddScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const [draft, setDraft] = useState(() => VaultDraft.restoreDraft(services, account));

  async function openDraft(document: CapturedDocument): Promise<void> {
    setDraft(await VaultDraft.createDraft(services, account, document));
  }

  if (draft) {
    return <DraftPage draft={draft} onReplace={() => setDraft(null)} />;
  }
  return (
    <Page title={t('vault.add.title')} subtitle={t('vault.add.subtitle')}>
      <Card>
        <SourceChooser photoLimit={1} onCapture={openDraft} />
        <AppText variant="label" color="mutedText">
          {t('vault.add.hint', { limit: formatFileSize(t, MAX_FILE_BYTES) })}
        </AppText>
      </Card>
      <Notice message={t('vault.add.notSentNotice')} />
    </Page>
  );
}
