import { useState, type ReactElement } from 'react';
import { clockOffsetSetting, lifecycleCommand } from '../controls/phoneSettings';
import {
  biometricResultSetting,
  biometricsEnrolledSetting,
  keychainFaultSetting,
} from '../controls/securitySettings';
import { SettingCheckbox, SettingSelect } from './SettingControls';

const clockShiftsByLabel = { '4:59': 299_000, '5:00': 300_000, 'Clock set back': -300_000 };

const biometricResultOptions = {
  Recognised: 'recognised',
  'Not recognised': 'failed',
  Cancelled: 'cancelled',
  'Enrolment changed': 'invalidated',
} as const;

function simulateBackgroundTime(clockShiftMs: number): void {
  lifecycleCommand.send('background');
  clockOffsetSetting.setValue(clockOffsetSetting.getValue() + clockShiftMs);
  lifecycleCommand.send('active');
}

/** Deletes the app's stores and keeps its keychain entries, as an uninstall does on iOS. */
function simulateReinstall(): void {
  const storeKeys = Object.keys(localStorage).filter((key) => key.startsWith('store:'));
  storeKeys.forEach((key) => localStorage.removeItem(key));
  window.frames[0]?.location.reload();
}

export function SecuritySection(): ReactElement {
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <section>
      <h2>Lock and keychain</h2>
      <span>
        Time in the background
        <small>Each of these shifts the phone’s clock</small>
      </span>
      <div className="buttons">
        {Object.entries(clockShiftsByLabel).map(([label, clockShiftMs]) => (
          <button
            key={label}
            disabled={isSwitcherOpen}
            onClick={() => simulateBackgroundTime(clockShiftMs)}
          >
            {label}
          </button>
        ))}
      </div>
      <label className="row">
        App switcher open
        <input
          type="checkbox"
          checked={isSwitcherOpen}
          onChange={({ target }) => {
            setIsSwitcherOpen(target.checked);
            lifecycleCommand.send(target.checked ? 'inactive' : 'active');
          }}
        />
      </label>
      <SettingCheckbox label="Fingerprint or face enrolled" setting={biometricsEnrolledSetting} />
      <SettingSelect
        label="Biometric check"
        setting={biometricResultSetting}
        options={biometricResultOptions}
      />
      <SettingCheckbox label="Keychain fault" setting={keychainFaultSetting} />
      <div className="buttons">
        <button onClick={() => clockOffsetSetting.setValue(0)}>Reset the clock</button>
        <button onClick={simulateReinstall}>Reinstall the app</button>
      </div>
    </section>
  );
}
