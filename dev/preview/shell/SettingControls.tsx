import { useEffect, useState, type ReactElement } from 'react';
import type { PreviewSetting } from '../controls/previewControls';

interface SettingProps<Value> {
  label: string;
  setting: PreviewSetting<Value>;
}

function useSetting<Value>(setting: PreviewSetting<Value>): [Value, (value: Value) => void] {
  const [value, setValue] = useState(setting.getValue);
  useEffect(() => setting.subscribe(() => setValue(setting.getValue())), [setting]);
  return [
    value,
    (nextValue) => {
      setValue(nextValue);
      setting.setValue(nextValue);
    },
  ];
}

export function SettingCheckbox({ label, setting }: SettingProps<boolean>): ReactElement {
  const [isChecked, setIsChecked] = useSetting(setting);
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => setIsChecked(target.checked)}
      />
    </label>
  );
}

export function SettingSelect<Value>({
  label,
  setting,
  options,
}: SettingProps<Value> & { options: Record<string, Value> }): ReactElement {
  const [value, setValue] = useSetting(setting);
  return (
    <label className="row">
      {label}
      <select
        value={JSON.stringify(value)}
        onChange={({ target }) => setValue(JSON.parse(target.value))}
      >
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <option key={optionLabel} value={JSON.stringify(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
