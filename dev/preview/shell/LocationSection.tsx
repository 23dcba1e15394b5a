import type { ReactElement } from 'react';
import { positionSetting, simulatedPositions } from '../controls/locationSettings';
import { SettingSelect } from './SettingControls';

export function LocationSection(): ReactElement {
  return (
    <section>
      <h2>Location</h2>
      <SettingSelect
        label="The phone is in"
        setting={positionSetting}
        options={simulatedPositions}
      />
    </section>
  );
}
