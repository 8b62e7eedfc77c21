import { transformAsync, type PluginItem } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];

/** React Native libraries ship their browser implementation as `name.web.js`. */
const extensions = [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS];

/** React Native libraries ship JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** Runs one of Metro's Babel plugins on the modules whose code matches `codePattern`. */
function createBabelPlugin(name: string, babelPlugin: PluginItem, codePattern: RegExp): Plugin {
  return {
    name,
    enforce: 'pre',
    transform: {
      filter: {
        id: /\.[jt]sx?$/,
        code: codePattern,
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
          plugins: [babelPlugin],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

const compileMessages = createBabelPlugin(
  'compile-messages',
  '@lingui/babel-plugin-lingui-macro',
  /'@lingui\/core\/macro'/,
);

const compileWorklets = createBabelPlugin(
  'compile-worklets',
  ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
  /['"](worklet|react-native-(reanimated|gesture-handler|keyboard-controller))['"]/,
);

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../build/vite',
  clearScreen: false,
  plugins: [compileMessages, compileWorklets],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    // Babel removes its import before the browser would load it.
    exclude: ['@lingui/core/macro'],
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [compileWorklets] },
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
