import type { LifecycleState } from '../../../src/device/security';
import { definePreviewCommand, definePreviewSetting } from './previewControls';

export const airplaneModeSetting = definePreviewSetting('airplaneMode', false);
export const fontScaleSetting = definePreviewSetting('fontScale', 1);
export const systemLanguageSetting = definePreviewSetting(
  'systemLanguage',
  navigator.language.slice(0, 2),
);
export const clockOffsetSetting = definePreviewSetting('clockOffsetMs', 0);
export const cameraPermissionSetting = definePreviewSetting('cameraPermission', true);
export const locationPermissionSetting = definePreviewSetting('locationPermission', true);
export const notificationPermissionSetting = definePreviewSetting('notificationPermission', true);

export const openLinkCommand = definePreviewCommand<string>('openLink');
export const lifecycleCommand = definePreviewCommand<LifecycleState>('lifecycle');
