import type { Coordinates, NearbyPlace } from '@bluewren/contract/places';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../device/location';
import { fitRegion, selectFramedPoints } from '../../services/places/mapRegion';
import { MapPanel } from './MapPanel';
import { NumberPin, PositionDot } from './markers';
import { PlaceCard } from './PlaceCard';

interface PlaceListProps {
  places: NearbyPlace[];
  phonePosition?: Coordinates;
}

/** A map and a list whose numbers match. */
export function PlaceList({ places, phonePosition }: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = places.map((place, index) => {
    const params = { place, pinNumber: index + 1 };
    return { ...params, onPress: () => navigation.navigate('PlaceDetail', params) };
  });
  const markers: MapMarker[] = entries.map(({ place, pinNumber, onPress }) => ({
    id: place.id,
    position: place,
    view: <NumberPin pinNumber={pinNumber} />,
    onPress,
  }));
  if (phonePosition) {
    markers.push({ id: 'phone', position: phonePosition, view: <PositionDot /> });
  }
  return (
    <View style={styles.list}>
      <MapPanel
        label={t('places.resultMap')}
        height={210}
        region={fitRegion(selectFramedPoints(places, phonePosition))}
        markers={markers}
        // A map that pans would capture the gesture that scrolls the list.
        isInteractive={false}
      />
      {entries.map((entry) => (
        <PlaceCard key={entry.place.id} {...entry} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 12 } });
