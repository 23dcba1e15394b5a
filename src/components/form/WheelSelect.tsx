import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../theme/theme';
import { FONT_FAMILY, textVariants } from '../../theme/typography';
import { PickerButton } from '../fields/PickerButton';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import type { SelectProps } from './DialogSelect';

/** iOS's picker is a wheel, so it opens in a dialog and its value applies on "Done". */
export function WheelSelect({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectProps): ReactElement {
  const { t } = useTranslation();
  const color = usePalette().text;
  // The value shown by the open wheel; undefined while the wheel is closed.
  const [wheelValue, setWheelValue] = useState<string>();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerButton
        {...fieldProps}
        icon="chevron-down"
        valueText={selectedOption?.label}
        onPress={() => setWheelValue((selectedOption ?? options[0])?.value)}
      />
      {wheelValue !== undefined && (
        <ConfirmDialog
          title={fieldProps.label}
          confirmLabel={t('common.done')}
          onCancel={() => setWheelValue(undefined)}
          onConfirm={() => {
            setWheelValue(undefined);
            onChange(wheelValue);
          }}
        >
          <Picker<string>
            accessibilityLabel={fieldProps.label}
            selectedValue={wheelValue}
            onValueChange={(selectedValue) => setWheelValue(selectedValue)}
            itemStyle={{ color, fontFamily: FONT_FAMILY, fontSize: textVariants.heading.fontSize }}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} value={option.value} label={option.label} />
            ))}
          </Picker>
        </ConfirmDialog>
      )}
    </>
  );
}
