import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
// Libraries ship their browser implementations as `.web.*` files.
const extensions = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS];
const moduleTypes = { '.js': 'jsx' } as const;

const WORKLET_LIBRARY_PATH =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller)\/.*\.[jt]sx?$/;
const APP_SOURCE_PATH = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;
const WORKLET_SYNTAX =
  /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)['"]|\b(useAnimated\w+|useDerivedValue|useFrameCallback|\w+OnUI\w*|with(Timing|Spring|Decay|Repeat|Callback))\(/;

/** Without the worklets Babel plugin, animations and gestures silently do nothing. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [WORKLET_LIBRARY_PATH, APP_SOURCE_PATH], code: WORKLET_SYNTAX },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          parserOpts: { plugins: filename.endsWith('.ts') ? [] : ['jsx'] },
          presets: ['@babel/preset-typescript'],
          plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
          sourceMaps: true,
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

const resolvePath = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: String(mode === 'development') };
  return {
    root: resolvePath('.'),
    publicDir: resolvePath('../../assets'),
    appType: 'mpa',
    plugins: [createWorkletsPlugin(), react()],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    server: { cors: false },
    build: {
      chunkSizeWarningLimit: Infinity,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: [resolvePath('index.html'), resolvePath('phone.html')],
        moduleTypes,
      },
    },
  };
});
