import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceholderPage } from '../../components/form/PlaceholderPage';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/types';
import { EstimateForm } from './EstimateForm';
import { incomeEstimateRecord } from './incomeEstimateRecord';

export function IncomeEstimateScreen({ route }: ScreenProps<'IncomeEstimate'>): ReactElement {
  const { t } = useTranslation();
  const record = useRecord(incomeEstimateRecord);
  const pageProps = {
    record,
    title: t('features.income-estimate'),
    subtitle: t('incomeEstimate.subtitle'),
  };
  if (!record.data) {
    return <PlaceholderPage {...pageProps} />;
  }
  const financialYear = route.params?.financialYear ?? record.data.openYears[0];
  return (
    <EstimateForm
      key={financialYear}
      {...pageProps}
      estimates={record.data}
      financialYear={financialYear}
    />
  );
}
