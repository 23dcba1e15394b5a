import type { AppConfig } from '../../config/appConfig';
import type { LocationCapabilities } from '../location';

export function createLocationCapabilities({ hasAndroidMapsKey }: AppConfig): LocationCapabilities {
  return { hasAndroidMapsKey };
}
