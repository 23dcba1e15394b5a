import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value> {
  tabs: { value: Value; label: string; unreadCount?: number }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** Tabs that wrap onto more lines when their labels do not fit. */
export function UnderlineTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: UnderlineTabsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="tablist" style={styles.tabList}>
      {tabs.map(({ value, label, unreadCount = 0 }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={unreadCount > 0 ? t('common.withUnread', { label, unreadCount }) : label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.tab, { borderBottomColor: palette.divider }]}
          >
            <AppText
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'brand' : 'mutedText'}
              align="center"
              style={styles.label}
            >
              {label}
            </AppText>
            <CountBadge count={unreadCount} isInline />
            {isSelected && <View style={[styles.indicator, { backgroundColor: palette.brand }]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    minWidth: '25%',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    padding: 6,
    gap: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
  },
  label: { flexShrink: 1 },
  indicator: { position: 'absolute', start: 0, end: 0, bottom: -1, height: 2 },
});
