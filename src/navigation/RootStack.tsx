import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { screensEnabled } from 'react-native-screens';
import type { RootParamList, RouteName, ScreenLoaders } from './types';

interface RootStackProps {
  screens: Partial<ScreenLoaders<RootParamList>>;
  initialRouteName: RouteName;
}

const Stack = createStackNavigator();

export function RootStack({ screens, initialRouteName }: RootStackProps): ReactElement {
  const prefersReducedMotion = useReducedMotion();
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      // Without native screens, a detached screen collapses, and its list then mounts every row.
      detachInactiveScreens={screensEnabled()}
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        animation: prefersReducedMotion ? 'none' : undefined,
      }}
    >
      {Object.entries(screens).map(([name, loadScreen]) => (
        <Stack.Screen key={name} name={name} getComponent={loadScreen as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
