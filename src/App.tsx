import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from './components/providers/AppThemeProvider';
import { LanguageProvider } from './components/providers/LanguageProvider';
import { TextLayoutProvider } from './components/providers/TextLayoutProvider';
import { ServicesContext } from './hooks/useServices';
import { SessionGate } from './navigation/SessionGate';
import type { Services } from './services/createServices';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <LanguageProvider>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppThemeProvider>
              <TextLayoutProvider>
                <SessionGate />
              </TextLayoutProvider>
            </AppThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </LanguageProvider>
    </ServicesContext>
  );
}
