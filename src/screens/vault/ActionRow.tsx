import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RowContent, type RowContentProps } from '../../components/RowContent';
import { Touchable } from '../../components/Touchable';

interface ActionRowProps extends Pick<RowContentProps, 'icon' | 'title' | 'tone'> {
  /** When set, the row is disabled and shows this text. */
  disabledReason?: string;
  onPress(): void;
}

export function ActionRow({
  disabledReason,
  onPress,
  tone,
  ...content
}: ActionRowProps): ReactElement {
  const isDisabled = disabledReason !== undefined;
  return (
    <Touchable
      aria-label={content.title}
      accessibilityHint={disabledReason}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} tone={isDisabled ? 'neutral' : tone} subtitle={disabledReason} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 8 } });
