import { Platform } from 'react-native';
import type { AppConfig } from '../../config/appConfig';
import type { LocationCapabilities } from '../location';
import { nativeLocation } from './location';
import { NativeMapView } from './mapView';

export function createLocationCapabilities({ hasAndroidMapsKey }: AppConfig): LocationCapabilities {
  const canShowMap = Platform.OS === 'ios' || hasAndroidMapsKey;
  return { location: nativeLocation, MapView: canShowMap ? NativeMapView : null };
}
