import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {
  defaultClientConditions,
  type InlineConfig,
  type Plugin,
  type ProxyOptions,
} from 'vite';
import {APP_PATH_ALIAS} from '../pathAliases.ts';

const ROOT_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const PAGES = ['index.html', 'phone.html', 'oauth-callback.html'];
// React Native libraries keep their browser code in `.web` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const SERVER_PATHS =
  '^/(api|socket\\.io|invite|board|listing|reset-password|delete-account)(/|$)';

/** In a browser, Reanimated needs the Babel plugin only to find the dependencies of its callers' worklets. */
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {
        include: /\.(js|tsx?)$/,
        exclude: /node_modules\/react-native-(reanimated|worklets)\//,
      },
      code: /['"](worklet|react-native-reanimated)['"]/,
    },
    async handler(code: string, filename: string) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [
          [
            'react-native-worklets/plugin',
            {omitNativeOnlyData: true, disableSourceMaps: true},
          ],
        ],
      });
      return {code: result!.code!, map: null};
    },
  },
} satisfies Plugin;

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  return {
    mode,
    configFile: false,
    root: ROOT_DIRECTORY,
    appType: 'mpa',
    logLevel: 'error',
    plugins: [react(), workletsPlugin],
    define: {
      __DEV__: String(mode === 'development'),
      global: 'globalThis',
      'process.env': '{}',
    },
    resolve: {
      alias: [
        APP_PATH_ALIAS,
        {find: /^react-native$/, replacement: 'react-native-web'},
      ],
      // This selects the carousel's source. Its build holds worklets that an incompatible plugin compiled.
      conditions: ['react-native', ...defaultClientConditions],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        resolve: {extensions: EXTENSIONS},
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {input: PAGES.map(page => ROOT_DIRECTORY + page)},
    },
  };
}

/** Serves the API, the socket and the link pages from the preview's own origin. */
export function createServerProxy(
  serverUrl: string,
): Record<string, ProxyOptions> {
  return {[SERVER_PATHS]: {target: serverUrl, ws: true}};
}
