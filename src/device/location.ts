import type { Coordinates } from '@bluewren/contract/places';
import type { ComponentType, ReactElement } from 'react';

/** `disabled` means that location is turned off for the whole phone. */
export type LocationPermission = 'granted' | 'denied' | 'disabled';

export interface LocationProvider {
  /** Shows the system's prompt if the customer has not answered it yet. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when no position is available in time. */
  getPosition(): Promise<Coordinates>;
}

/** A centre, and the spans in degrees that must be visible around it. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** Drawn with its centre on `position`. */
  view: ReactElement;
  onPress?(): void;
}

export interface MapViewProps {
  region: MapRegion;
  /** An earlier marker is drawn above a later one. */
  markers: MapMarker[];
  /** Enables the pan and zoom gestures. */
  isInteractive: boolean;
  isDark: boolean;
}

export interface LocationCapabilities {
  location: LocationProvider;
  /** Fills its parent. Null when this build cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
}
