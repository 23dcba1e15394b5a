import type { ReactElement } from 'react';
import { languages } from '../../../src/i18n/languages';
import {
  airplaneModeSetting,
  fontScaleSetting,
  systemLanguageSetting,
} from '../controls/phoneSettings';
import { SettingCheckbox, SettingSelect } from './SettingControls';

const fontScaleOptions = { '100%': 1, '130%': 1.3, '160%': 1.6, '200%': 2 };
const languageOptions = Object.fromEntries(
  Object.values(languages).map(({ nativeName, code }) => [nativeName, code]),
);

export function PhoneSection(): ReactElement {
  return (
    <section>
      <h2>Phone</h2>
      <SettingCheckbox label="Airplane mode" setting={airplaneModeSetting} />
      <SettingSelect label="Text size" setting={fontScaleSetting} options={fontScaleOptions} />
      <SettingSelect
        label="System language"
        setting={systemLanguageSetting}
        options={languageOptions}
      />
      <div className="buttons">
        <button onClick={() => window.frames[0]?.location.reload()}>Restart the app</button>
      </div>
    </section>
  );
}
