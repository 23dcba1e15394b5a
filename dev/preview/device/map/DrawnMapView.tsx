import type { Coordinates } from '@bluewren/contract/places';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker, MapRegion, MapViewProps } from '../../../../src/device/location';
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

interface Label extends Offset {
  name: string;
}

/** Puts a locality's name below a marker at the same position. */
const LABEL_OFFSET_Y = 23;
const LABEL_CLEARANCE: Offset = { x: 52, y: 20 };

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

/** Positions the locality names, omitting any that would overlap a marker or another name. */
function layOutLabels(markers: MapMarker[], region: MapRegion, size: Size): Label[] {
  const markerOffsets = markers.map(({ position }) => projectPosition(position, region, size));
  const labels: Label[] = [];
  for (const locality of sampleLocalities) {
    const { x, y } = projectPosition(locality, region, size);
    const label = { name: locality.name, x, y: y + LABEL_OFFSET_Y };
    const hasOverlap = [...markerOffsets, ...labels].some(
      (other) =>
        Math.abs(other.x - label.x) < LABEL_CLEARANCE.x &&
        Math.abs(other.y - label.y) < LABEL_CLEARANCE.y,
    );
    if (!hasOverlap) {
      labels.push(label);
    }
  }
  return labels;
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
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <svg
        aria-hidden
        viewBox={`${-size.width / 2} ${-size.height / 2} ${size.width} ${size.height}`}
        style={{ height: '100%', background: colors.land, font: '600 10px Inter' }}
      >
        <StreetLayer seed={Math.round(region.lat * 10 + region.lng * 20)} colors={colors} />
        <g fill={colors.label} stroke={colors.land} strokeWidth={3} strokeLinejoin="round">
          {layOutLabels(markers, region, size).map(({ name, x, y }) => (
            <text key={`${x},${y}`} x={x} y={y} dy={4} textAnchor="middle" paintOrder="stroke">
              {name}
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
