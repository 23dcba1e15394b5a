import {
  MIN_ADVANCE_CENTS,
  summarizeAdvance,
  type AdvanceRecord,
} from '@bluewren/contract/advances';
import { formatMoney, parseAmount } from '@bluewren/contract/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Pill } from '../../components/Pill';
import { formatRepayment } from './describeAdvance';

interface EligibilityCardProps {
  advance: AdvanceRecord;
  /** The repayment is that of this amount if it can be claimed, and otherwise of the maximum. */
  typedAmount?: string;
}

export function EligibilityCard({ advance, typedAmount = '' }: EligibilityCardProps): ReactElement {
  const { t } = useTranslation();
  const { ineligibleReason, maxAvailableCents, terms } = advance;
  if (ineligibleReason !== null) {
    const pill = <Pill tone="warning" label={t('advance.notEligible')} />;
    return (
      <Card title={t('advance.cannotClaim')} accessory={pill}>
        <AppText color="mutedText">{ineligibleReason}</AppText>
      </Card>
    );
  }

  const amount = parseAmount(typedAmount);
  const isClaimable =
    amount.isValid && amount.cents >= MIN_ADVANCE_CENTS && amount.cents <= maxAvailableCents;
  const summary = summarizeAdvance(isClaimable ? amount.cents : maxAvailableCents, terms);
  const pill = <Pill tone="success" label={t('advance.eligible')} />;
  return (
    <Card title={t('advance.canClaim')} accessory={pill}>
      <DetailRow label={t('advance.maximum')} value={formatMoney(maxAvailableCents)} />
      <DetailRow label={t('advance.wouldRepay')} value={formatRepayment(t, summary)} />
    </Card>
  );
}
