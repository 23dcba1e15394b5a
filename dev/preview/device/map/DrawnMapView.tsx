import type { Coordinates } from '@bluewren/contract/places';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapRegion, MapViewProps } from '../../../../src/device/location';
import { sampleLocalities } from '../../../agency/places/sampleLocalities';
import { darkMapColors, lightMapColors } from './mapColors';
import { StreetLayer } from './StreetLayer';

interface Size {
  width: number;
  height: number;
}

/** Pixels from the centre of the map. */
interface Offset {
  x: number;
  y: number;
}

/** Puts a locality's name below a marker at the same position. */
const LABEL_OFFSET_Y = 27;
/** In a wider region the names would overlap. */
const MAX_LABELLED_SPAN_DEGREES = 0.25;

function projectPosition({ lat, lng }: Coordinates, region: MapRegion, size: Size): Offset {
  const lngScale = Math.cos((region.lat * Math.PI) / 180);
  const pixelsPerDegree = Math.min(
    size.height / region.latSpan,
    size.width / (region.lngSpan * lngScale),
  );
  return {
    x: (lng - region.lng) * lngScale * pixelsPerDegree,
    y: (region.lat - lat) * pixelsPerDegree,
  };
}

function getMarkerStyle({ x, y }: Offset, zIndex: number): CSSProperties {
  return {
    position: 'absolute',
    left: `calc(50% + ${x}px)`,
    top: `calc(50% + ${y}px)`,
    zIndex,
    transform: 'translate(-50%, -50%)',
    filter: 'drop-shadow(0 1px 2px rgba(0, 0, 0, 0.35))',
    cursor: 'pointer',
  };
}

/** A fixed map. Markers and locality names are at their true positions; streets are invented. */
export function DrawnMapView({ region, markers, isDark }: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 350, height: 210 });
  const colors = isDark ? darkMapColors : lightMapColors;
  const hasLabels = Math.max(region.latSpan, region.lngSpan) <= MAX_LABELLED_SPAN_DEGREES;
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <svg
        aria-hidden
        viewBox={`${-size.width / 2} ${-size.height / 2} ${size.width} ${size.height}`}
        style={{ height: '100%', background: colors.land, font: '600 10px Inter' }}
      >
        <StreetLayer seed={Math.round(region.lat * 10 + region.lng * 20)} colors={colors} />
        <g fill={colors.label} stroke={colors.land} strokeWidth={3} strokeLinejoin="round">
          {hasLabels &&
            sampleLocalities.map((locality, index) => (
              <text
                key={index}
                {...projectPosition(locality, region, size)}
                dy={LABEL_OFFSET_Y}
                textAnchor="middle"
                paintOrder="stroke"
              >
                {locality.name}
              </text>
            ))}
        </g>
      </svg>
      {markers.map(({ id, position, view, onPress }, index) => (
        <div
          key={id}
          onClick={onPress}
          style={getMarkerStyle(projectPosition(position, region, size), markers.length - index)}
        >
          {view}
        </div>
      ))}
    </View>
  );
}
