import type { ReactElement } from 'react';
import {
  cameraPermissionSetting,
  locationPermissionSetting,
  notificationPermissionSetting,
} from '../controls/phoneSettings';
import { SettingCheckbox } from './SettingControls';

export function PermissionSection(): ReactElement {
  return (
    <section>
      <h2>Permissions</h2>
      <SettingCheckbox label="Allow camera" setting={cameraPermissionSetting} />
      <SettingCheckbox label="Allow location" setting={locationPermissionSetting} />
      <SettingCheckbox label="Allow notifications" setting={notificationPermissionSetting} />
    </section>
  );
}
