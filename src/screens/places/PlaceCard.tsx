import type { NearbyPlace } from '@bluewren/contract/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { useTextLayout } from '../../hooks/useTextLayout';
import { NumberPin } from './markers';
import { describeDistance, formatShortAddress } from './placeText';

interface PlaceCardProps {
  place: NearbyPlace;
  pinNumber: number;
  onPress(): void;
}

export function PlaceCard({ place, pinNumber, onPress }: PlaceCardProps): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useTextLayout();
  return (
    <ListCard onPress={onPress} style={isStacked ? styles.stack : styles.row}>
      <NumberPin pinNumber={pinNumber} />
      <View style={[styles.text, !isStacked && styles.fill]}>
        <AppText weight="semibold">{place.name}</AppText>
        <AppText variant="label" color="mutedText">
          {formatShortAddress(place)}
        </AppText>
        {place.hours !== null && (
          <AppText variant="label" color="mutedText">
            {place.hours}
          </AppText>
        )}
        <View style={styles.pills}>
          <Pill label={describeDistance(t, place)} />
          {place.category !== null && <Pill label={place.category} tone="neutral" />}
        </View>
      </View>
      {!isStacked && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: 12 },
  stack: { gap: 6 },
  text: { gap: 2 },
  fill: { flex: 1, paddingTop: 4 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  chevron: { alignSelf: 'center', marginStart: -6 },
});
