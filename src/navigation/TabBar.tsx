import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useUnreadCounts } from '../screens/inbox/useUnreadCounts';
import { usePalette } from '../theme/theme';
import type { TabName } from './types';

const tabIcons: Record<TabName, IconName> = {
  Home: 'home',
  Payments: 'dollar-sign',
  Cards: 'credit-card',
  Inbox: 'inbox',
  Menu: 'menu',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const unreadCounts = useUnreadCounts();
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: palette.bar,
    borderTopColor: palette.divider,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const label = t(`tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'mutedText';
        const unreadCount = name === 'Inbox' ? unreadCounts.letters + unreadCounts.messages : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={unreadCount > 0 ? t('common.withUnread', { label, unreadCount }) : label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name, route.params)}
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
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, minHeight: 62, paddingTop: 10, paddingBottom: 6, alignItems: 'center', gap: 4 },
});
