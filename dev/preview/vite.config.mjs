import babel from '@babel/core';
import path from 'node:path';
import {defineConfig} from 'vite';
import sourceAliases from '../../aliases.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const PORT = Number(process.env.PREVIEW_PORT ?? 5173);

// These packages ship JSX in .js files, or worklets that need the Babel plugin.
const UNCOMPILED_PACKAGE =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|otp-entry)\//;

// A library's own browser build comes before its native one.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

const SOURCE_ALIASES = Object.fromEntries(
  Object.entries(sourceAliases).map(([prefix, directory]) => [
    prefix,
    path.join(ROOT_DIRECTORY, directory),
  ]),
);

const needsBabel = id =>
  id.endsWith('.js') &&
  !id.startsWith('\0') &&
  (!id.includes('node_modules') || UNCOMPILED_PACKAGE.test(id));

const babelPlugin = {
  name: 'react-native-babel',
  enforce: 'pre',
  async transform(source, id) {
    if (!needsBabel(id)) {
      return null;
    }
    const {code, map} = await babel.transformAsync(source, {
      babelrc: false,
      configFile: false,
      cwd: ROOT_DIRECTORY,
      filename: id,
      plugins: [
        ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
        'react-native-worklets/plugin',
      ],
      sourceMaps: true,
    });
    return {code, map};
  },
};

export default defineConfig(({mode}) => ({
  plugins: [babelPlugin],
  publicDir: path.join(ROOT_DIRECTORY, 'assets'),
  cacheDir: path.join(ROOT_DIRECTORY, 'node_modules/.vite'),
  resolve: {
    alias: {...SOURCE_ALIASES, 'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
    'process.env.API_URL': JSON.stringify(
      `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
    ),
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      plugins: [babelPlugin],
      resolve: {extensions: EXTENSIONS},
    },
  },
  build: {
    emptyOutDir: true,
    outDir: path.join(ROOT_DIRECTORY, 'build/preview'),
    rolldownOptions: {input: path.join(import.meta.dirname, 'app.html')},
  },
  server: {port: PORT, strictPort: true},
  preview: {port: PORT, strictPort: true},
}));
