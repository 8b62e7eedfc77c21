import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];

/** React Native libraries ship their browser implementation as `name.web.js`. */
const extensions = [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS];

/** React Native libraries ship JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** Runs the worklets Babel plugin, as Metro does, on the modules that can contain a worklet. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /\.[jt]sx?$/,
        code: /['"](worklet|react-native-(reanimated|gesture-handler|keyboard-controller))['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: import.meta.dirname,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../build/vite',
  clearScreen: false,
  plugins: [compileWorklets()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [compileWorklets()] },
  },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    // Stack traces in test reports stay readable.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
}));
