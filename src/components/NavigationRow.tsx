import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface NavigationRowProps extends RowContentProps {
  onPress(): void;
  /** `card` stands alone on the page; `plain` sits inside a `Card`. */
  variant?: 'card' | 'plain';
}

export function NavigationRow({
  onPress,
  variant = 'card',
  ...contentProps
}: NavigationRowProps): ReactElement {
  const content = <RowContent trailing={<Icon name="chevron-right" />} {...contentProps} />;
  if (variant === 'card') {
    return <ListCard onPress={onPress}>{content}</ListCard>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.plainRow}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ plainRow: { paddingVertical: 4 } });
