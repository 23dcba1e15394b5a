import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { AppConfig } from '../../src/config/appConfig';
import { createApp } from '../../src/createApp';
import { layoutDirectionStore } from './device/coreCapabilities';
import { createBrowserDevice } from './device/createBrowserDevice';
import { startFontScaling } from './fontScaling';
import { mirrorTextAlignment } from './textMirroring';

const previewConfig: AppConfig = { apiUrl: '/api', hasAndroidMapsKey: false };

export async function renderApp(rootElement: HTMLElement): Promise<void> {
  startFontScaling();
  mirrorTextAlignment();
  const App = createApp(createBrowserDevice(), previewConfig);

  function PreviewRoot(): ReactElement {
    // react-native-web resolves start and end styles from the nearest `dir` prop.
    const webProps = { dir: useStore(layoutDirectionStore) };
    return (
      <View style={{ flex: 1 }} {...webProps}>
        <App />
      </View>
    );
  }

  // A phone has its fonts from the start, also when it goes offline later.
  const fontLoads: Promise<FontFace>[] = [];
  document.fonts.forEach((font) => fontLoads.push(font.load()));
  await Promise.all(fontLoads);
  createRoot(rootElement).render(<PreviewRoot />);
}
