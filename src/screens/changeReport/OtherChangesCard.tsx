import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { NavigationRow } from '../../components/NavigationRow';

/** Links to the changes that have forms of their own. */
export function OtherChangesCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card title={t('changeReport.otherScreens.title')}>
      <NavigationRow
        variant="plain"
        icon="user"
        title={t('features.my-details')}
        subtitle={t('changeReport.otherScreens.details')}
        onPress={() => navigation.navigate('Details')}
      />
      <NavigationRow
        variant="plain"
        icon="trending-up"
        title={t('features.income-estimate')}
        subtitle={t('changeReport.otherScreens.income')}
        onPress={() => navigation.navigate('IncomeEstimate')}
      />
    </Card>
  );
}
