import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { Page } from '../../components/page/Page';
import { RecordPlaceholder } from '../../components/states/RecordPlaceholder';
import { Touchable } from '../../components/Touchable';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { useRecord } from '../../hooks/useRecord';
import { homeRecord } from '../../services/records/homeRecord';
import { NotificationOfferCard } from '../messages/NotificationOfferCard';
import { ReminderCard } from '../messages/ReminderCard';
import { NextPaymentCard } from '../payments/NextPaymentCard';
import { UnsentUploadsCard } from '../uploads/UnsentUploadsCard';
import { PaymentsPreloader } from '../payments/PaymentsPreloader';
import { FeatureGrid } from './FeatureGrid';
import { featureGroups } from './featureGroups';
import { Greeting } from './Greeting';

/** The later grids start below a phone's screen. */
const INITIAL_GRID_COUNT = 2;

const featureGrids = featureGroups.map((group) => <FeatureGrid key={group.id} group={group} />);

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const record = useRecord(homeRecord);
  const isFirstFrame = useIsFirstFrame();
  const home = record.data;
  return (
    <Page
      record={record}
      headerAction={
        home && (
          <Touchable
            aria-label={t('home.account', { name: home.customer.name })}
            onPress={() => navigation.navigate('Details')}
            style={styles.avatar}
          >
            <InitialsAvatar name={home.customer.name} size={40} />
          </Touchable>
        )
      }
    >
      {home ? (
        <>
          <Greeting name={home.customer.preferredName} />
          <NextPaymentCard nextPayment={home.nextPayment} />
          <UnsentUploadsCard />
          <ReminderCard home={home} />
          <NotificationOfferCard />
        </>
      ) : (
        <RecordPlaceholder record={record} cardCount={1} />
      )}
      {isFirstFrame ? featureGrids.slice(0, INITIAL_GRID_COUNT) : featureGrids}
      <PaymentsPreloader />
    </Page>
  );
}

const styles = StyleSheet.create({ avatar: { padding: 4 } });
