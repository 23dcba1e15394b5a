export interface AppConfig {
  /** Base URL of the Bluewren server, without a trailing slash. */
  apiUrl: string;
  /** Whether the Android build has a Google Maps key. The map view crashes without one. */
  hasAndroidMapsKey: boolean;
}
