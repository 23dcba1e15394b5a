import type { ChildCareRecord } from '@bluewren/contract/childCare';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Pill } from '../../components/Pill';
import { RowContent } from '../../components/RowContent';

export function ProviderCard({ care }: { care: ChildCareRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { childName, providerName, careType } = care;
  const isApproved = careType === 'approved';
  const pill = (
    <Pill tone={isApproved ? 'success' : 'neutral'} label={t(`childCare.careTypes.${careType}`)} />
  );
  return (
    <Card>
      <RowContent icon="smile" title={childName} subtitle={providerName} />
      <DetailRow label={t('childCare.careType')} value={pill} />
      <DetailRow label={t('childCare.weeklyHours')} value={String(care.weeklyHours)} />
      <DetailRow
        label={t('childCare.benefit')}
        value={t('childCare.shareOfFees', { percent: `${care.benefitPercent}%` })}
      />
      <Button
        label={t('childCare.claimBenefit')}
        accessibilityLabel={t('childCare.claimBenefitFor', { childName, providerName })}
        isDisabled={!isApproved}
        onPress={() => navigation.navigate('ChildCareClaim', { care })}
      />
      {!isApproved && (
        <AppText variant="label" color="mutedText">
          {t('validation.childCare.notApproved')}
        </AppText>
      )}
    </Card>
  );
}
