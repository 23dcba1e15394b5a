import type { BiometricFailure } from '../../../src/device/security';
import { definePreviewSetting } from './previewControls';

export const keychainFaultSetting = definePreviewSetting('keychainFault', false);
export const biometricsEnrolledSetting = definePreviewSetting('biometricsEnrolled', true);
export const biometricResultSetting = definePreviewSetting<BiometricFailure | 'recognised'>(
  'biometricResult',
  'recognised',
);
