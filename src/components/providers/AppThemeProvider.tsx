import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { darkTheme, lightTheme } from '../../theme/theme';

/** Applies the chosen appearance and the language's layout direction. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useStore(useServices().preferences, (state) => state.appearance);
  const systemScheme = useColorScheme();
  const { direction } = useLanguage();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;
  return (
    <View style={[styles.root, { direction, backgroundColor: theme.palette.page }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
