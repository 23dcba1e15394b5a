import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnreadCounts } from '../screens/inbox/useUnreadCounts';
import { usePalette } from '../theme/theme';
import { TabButton } from './TabButton';
import type { TabName } from './types';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const unreadCounts = useUnreadCounts();
  const selectTab = useCallback(
    (name: TabName): void => {
      // The route's current params hold the tab's selected section.
      const params = navigation.getState().routes.find((route) => route.name === name)?.params;
      navigation.navigate(name, params);
    },
    [navigation],
  );
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: palette.bar,
    borderTopColor: palette.divider,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as TabName}
          isSelected={index === state.index}
          unreadCount={name === 'Inbox' ? unreadCounts.letters + unreadCounts.messages : 0}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', borderTopWidth: 1 } });
