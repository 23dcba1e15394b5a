import path from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { airplaneModePlugin } from './airplaneModePlugin';
import { workletsPlugin } from './workletsPlugin';

// `.web.js` selects the browser builds that libraries publish. The app has no such files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    configFile: false,
    root: path.join(import.meta.dirname, '..'),
    mode,
    logLevel: 'error',
    define,
    plugins: [react(), workletsPlugin, airplaneModePlugin],
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        resolve: { extensions },
        moduleTypes,
        transform: { define },
      },
    },
    build: { reportCompressedSize: false, rolldownOptions: { moduleTypes } },
  };
}
