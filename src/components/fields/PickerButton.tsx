import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldBoxStyle } from './useFieldBoxStyle';

interface PickerButtonProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress(): void;
}

/** A field that shows its value and opens a picker. */
export function PickerButton({
  valueText,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: PickerButtonProps): ReactElement {
  const boxStyle = useFieldBoxStyle({ hasError: fieldProps.error !== undefined });
  const text = valueText ?? placeholder;
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[boxStyle, styles.box]}
      >
        <AppText color={valueText ? 'text' : 'mutedText'} style={styles.text}>
          {text}
        </AppText>
        <Icon name={icon} color="mutedText" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingEnd: 16, paddingVertical: 8 },
  text: { flex: 1 },
});
