import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/theme';
import { FONT_FAMILY, textVariants } from '../../theme/typography';
import { FieldFrame, type FieldProps } from '../fields/FieldFrame';
import { useFieldBoxStyle } from '../fields/useFieldBoxStyle';
import type { ChoiceOption } from './choiceOption';

export interface SelectProps extends FieldProps {
  options: ChoiceOption[];
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

/** Android's picker, which shows its value in place and opens its own dialog. */
export function DialogSelect({
  options,
  placeholder,
  value,
  onChange,
  ...fieldProps
}: SelectProps): ReactElement {
  const palette = usePalette();
  const boxStyle = useFieldBoxStyle({ hasError: fieldProps.error !== undefined });
  // The dialog follows the system's theme, which may differ from the app's.
  const itemStyle = { color: palette.text, backgroundColor: palette.card };
  const placeholderStyle = { ...itemStyle, color: palette.mutedText };
  return (
    <FieldFrame {...fieldProps}>
      <View style={[boxStyle, styles.box]}>
        <Picker<string>
          accessibilityLabel={fieldProps.label}
          prompt={fieldProps.label}
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          {...Platform.select({ android: { numberOfLines: 2 } })}
          dropdownIconColor={palette.mutedText}
          style={[styles.picker, value === '' ? placeholderStyle : itemStyle]}
        >
          <Picker.Item enabled={false} value="" label={placeholder} style={placeholderStyle} />
          {options.map((option) => (
            <Picker.Item
              key={option.value}
              value={option.value}
              label={option.label}
              color={palette.text}
              style={itemStyle}
            />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingStart: 10, paddingEnd: 10 },
  picker: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    borderWidth: 0,
    fontFamily: FONT_FAMILY,
    fontSize: textVariants.body.fontSize,
  },
});
