import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row toggles by touch; screen readers and keyboards use the switch itself. */
export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...contentProps
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={isDisabled ? undefined : () => onChange(!value)}
      style={styles.row}
    >
      <RowContent
        {...contentProps}
        trailing={
          // The inner Pressable keeps a press on the switch from also reaching the row.
          <Pressable accessible={false} tabIndex={-1}>
            <Switch
              aria-label={contentProps.title}
              value={value}
              disabled={isDisabled}
              onValueChange={onChange}
            />
          </Pressable>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 4 } });
