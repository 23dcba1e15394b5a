import type { AppConfig } from './appConfig';

// Babel replaces these reads with the values that the environment has at bundle time.
declare const process: { env: { BLUEWREN_API_URL?: string; BLUEWREN_ANDROID_MAPS_KEY?: string } };

const apiUrl = process.env.BLUEWREN_API_URL;
if (!apiUrl) {
  throw new Error('BLUEWREN_API_URL was not set when the app was bundled.');
}

export const buildConfig: AppConfig = {
  apiUrl: apiUrl.replace(/\/$/, ''),
  hasAndroidMapsKey: Boolean(process.env.BLUEWREN_ANDROID_MAPS_KEY),
};
