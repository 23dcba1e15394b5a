import type { ReceiptStatus } from '@bluewren/contract/submissions';
import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { DoubleTapGuard } from '../../components/form/DoubleTapGuard';
import { SummaryRows } from '../../components/form/SummaryRows';
import { NavigationRow } from '../../components/NavigationRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/page/Page';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createNavigationAction, destinations } from '../../navigation/destinations';
import type { ScreenProps } from '../../navigation/types';
import { ReceiptHeading } from './ReceiptHeading';
import { ReferenceNumber } from './ReferenceNumber';
import { StatusPill, tonesByStatus } from './StatusPill';
import { useReceiptDescription } from './useReceiptDescription';
import { useReceipts } from './useReceipts';

function explainStatus(t: TFunction, status: ReceiptStatus): string {
  switch (status) {
    case 'checking':
    case 'notSent':
    case 'notAccepted':
      return t(`receipts.explanations.${status}`);
    case 'declined':
    case 'rejected':
    case 'failed':
      return t('receipts.explanations.unsuccessful');
    default:
      return t('receipts.explanations.received');
  }
}

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>): ReactElement {
  const { receipt: initialReceipt, isNew = false } = route.params;
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const record = useReceipts();
  const receipt = record.data?.items.find(({ id }) => id === initialReceipt.id) ?? initialReceipt;
  const description = useReceiptDescription(receipt);
  const { link } = description;
  const tone = tonesByStatus[receipt.status];
  const message = explainStatus(t, receipt.status);
  const returnHome = (): void => navigation.dispatch(createNavigationAction(destinations.home));
  useHardwareBack(useIsFocused() && isNew, returnHome);

  return (
    <Page
      record={isNew ? undefined : record}
      onBack={isNew ? null : undefined}
      footer={
        isNew && (
          <DoubleTapGuard>
            <Button label={t('common.done')} onPress={returnHome} />
          </DoubleTapGuard>
        )
      }
    >
      {isNew && tone !== 'danger' ? (
        <ReceiptHeading
          icon="check"
          tone="success"
          title={description.sentTitle}
          message={message}
        />
      ) : (
        <ReceiptHeading
          icon={description.icon}
          tone={tone}
          title={description.title}
          message={message}
        />
      )}
      {receipt.reason !== null && (
        <Notice tone={tone} title={t('receipts.agencyReason')} message={receipt.reason} />
      )}
      <Card>
        {receipt.reference !== null && <ReferenceNumber reference={receipt.reference} />}
        <DetailRow
          label={receipt.reference === null ? t('receipts.tried') : t('receipts.sent')}
          value={formatTimestamp(receipt.sentAt)}
        />
        <SummaryRows rows={description.rows} />
        <DetailRow label={t('receipts.status')} value={<StatusPill status={receipt.status} />} />
      </Card>
      {link && (
        <NavigationRow
          icon={link.icon}
          title={link.title}
          onPress={() => navigation.dispatch(createNavigationAction(link.destination))}
        />
      )}
      {isNew && (
        <AppText variant="label" color="mutedText" align="center">
          {t('receipts.findAgain')}
        </AppText>
      )}
    </Page>
  );
}
