import type { Payment } from '@bluewren/contract/payments';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/overlays/ToastProvider';
import { useDevice } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { shareTextFile } from '../../services/files/sharing';
import { createPaymentCsv } from '../../services/payments/paymentCsv';

function getFileName(sortedPayments: Payment[]): string {
  const endDates = new Set([sortedPayments[0]?.date, sortedPayments.at(-1)?.date].sort());
  return `payments-${[...endDates].join('-to-')}.csv`;
}

export function ShareCsvButton({ payments }: { payments: Payment[] }): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice();
  const today = useToday();
  const showToast = useToast();
  const { mutate: shareCsv, isPending } = useMutation({
    mutationFn: () =>
      shareTextFile(device, {
        fileName: getFileName(payments),
        mime: 'text/csv',
        text: createPaymentCsv(t, payments, today),
      }),
    onError: () => showToast(t('paymentCsv.shareFailed')),
  });
  if (payments.length === 0) {
    return null;
  }
  return (
    <IconButton
      icon="share"
      label={t('paymentCsv.share')}
      isDisabled={isPending}
      onPress={shareCsv}
    />
  );
}
