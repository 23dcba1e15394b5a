import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import type { TabName } from './types';

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  unreadCount: number;
  onSelect(name: TabName): void;
}

const tabIcons: Record<TabName, IconName> = {
  Home: 'home',
  Payments: 'dollar-sign',
  Cards: 'credit-card',
  Inbox: 'inbox',
  Menu: 'menu',
};

/** Memoised, because the navigator renders its tab bar several times for each navigation. */
export const TabButton: ComponentType<TabButtonProps> = memo(function TabButton({
  name,
  isSelected,
  unreadCount,
  onSelect,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'brand' : 'mutedText';
  return (
    <Touchable
      role="tab"
      aria-label={unreadCount > 0 ? t('common.withUnread', { label, unreadCount }) : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <View>
        <Icon name={tabIcons[name]} size={22} color={color} />
        <CountBadge count={unreadCount} />
      </View>
      <AppText
        variant="barLabel"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: { flex: 1, minHeight: 62, paddingTop: 10, paddingBottom: 6, alignItems: 'center', gap: 4 },
});
