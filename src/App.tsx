import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from './components/AppThemeProvider';
import { ServicesContext } from './hooks/useServices';
import { SessionGate } from './navigation/SessionGate';
import type { Services } from './services/createServices';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppThemeProvider>
              <SessionGate />
            </AppThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
