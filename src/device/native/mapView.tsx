import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { MapViewProps } from '../location';

// Apple Maps centres a marker's view by default; Google Maps anchors it at its foot.
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeMapView({
  region,
  markers,
  isInteractive,
  isDark,
}: MapViewProps): ReactElement {
  const colorScheme = isDark ? 'dark' : 'light';
  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={colorScheme}
      userInterfaceStyle={colorScheme}
      style={StyleSheet.absoluteFill}
      region={{
        latitude: region.lat,
        longitude: region.lng,
        latitudeDelta: region.latSpan,
        longitudeDelta: region.lngSpan,
      }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {markers.map(({ id, position, view, onPress }, index) => (
        <Marker
          // Android draws a marker's view into a bitmap, so a renumbered marker is remounted.
          key={`${index}/${id}`}
          coordinate={{ latitude: position.lat, longitude: position.lng }}
          anchor={CENTRE_ANCHOR}
          zIndex={markers.length - index}
          onPress={onPress}
        >
          {view}
        </Marker>
      ))}
    </MapView>
  );
}
