import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

const WORKLET_LIBRARIES =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler))\/.*\.js$/;

/** Runs the worklets Babel plugin over the animation libraries, as Metro does for the phone. */
export const workletsPlugin: Rolldown.Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: WORKLET_LIBRARIES,
      code: /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\./,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return { code: result?.code ?? source, map: null };
    },
  },
};
