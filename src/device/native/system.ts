import Clipboard from '@react-native-clipboard/clipboard';
import { AppState, I18nManager, PixelRatio } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { SystemServices } from '../core';

export const nativeSystem: SystemServices = {
  getDeviceName: getModel,
  getAppVersion: getVersion,
  getFontScale: () => PixelRatio.getFontScale(),
  getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  subscribeToLanguages(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
  // Native controls follow at the next launch. The app's own layout follows at once, by style.
  setLayoutDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
  copyText: (text) => Clipboard.setString(text),
};
