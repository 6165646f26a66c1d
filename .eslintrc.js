const alias = require('./aliases');

/** Builds a zone in which `target` may not import from `directories` of src/. */
const forbidImports = (target, directories) => ({
  target: `./src/${target}`,
  from: directories.map(directory => `./src/${directory}`),
});

const UI_LAYERS = ['routes', 'screens', 'containers', 'components'];
const STATE_LAYERS = ['providers', 'hooks', 'context'];
const DATA_LAYERS = ['sync', 'services', 'redux'];

// Components take their data as props, so they import only these hooks.
const PRESENTATION_HOOKS = [
  'useAdapters',
  'useAnnouncement',
  'useCloseOnBlur',
  'useColors',
  'useFieldReveal',
  'useForm',
  'useIsOnline',
  'useKeyboardDidShow',
  'useModalClosed',
  'useModalQueue',
  'useSheetResult',
];

const ICON_BARREL = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 1 MB.',
};

const DATA_LIBRARIES = {
  group: ['react-redux', '@reduxjs/*', '@tanstack/*', 'axios'],
  message: 'Read and change data through a hook in src/hooks.',
};

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'server/', 'coverage/'],
  env: {es2022: true},
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': {'babel-module': {alias}},
  },
  rules: {
    curly: 'error',
    'no-undef': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'react/react-in-jsx-scope': 'off',
    'react-native/no-unused-styles': 'error',
    'no-restricted-imports': ['error', {paths: [ICON_BARREL]}],
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'navigator',
          'localStorage',
          'crypto',
          '__DEV__',
        ],
        'react-native/no-color-literals': 'error',
        'import/named': 'error',
        'import/default': 'error',
        'import/no-unresolved': ['error', {ignore: ['^[^~.]']}],
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              {target: './src', from: ['./dev', './test']},
              {target: './src/!(native)/**', from: './src/native'},
              {target: './src/App.js', from: './src/native'},
              forbidImports('routes', ['providers', ...DATA_LAYERS]),
              forbidImports('screens', ['routes', 'providers', ...DATA_LAYERS]),
              forbidImports('containers', [
                'routes',
                'screens',
                'providers',
                ...DATA_LAYERS,
              ]),
              forbidImports('components', [
                'routes',
                'screens',
                'containers',
                'providers',
                ...DATA_LAYERS,
              ]),
              {
                ...forbidImports('components', ['hooks']),
                except: PRESENTATION_HOOKS.map(name => `./${name}.js`),
              },
              forbidImports('hooks', [...UI_LAYERS, 'providers']),
              forbidImports('sync', [...UI_LAYERS, ...STATE_LAYERS]),
              forbidImports('services', [
                ...UI_LAYERS,
                ...STATE_LAYERS,
                'sync',
                'redux',
              ]),
              forbidImports('redux', [
                ...UI_LAYERS,
                ...STATE_LAYERS,
                'sync',
                'services',
              ]),
              forbidImports('domain', [
                ...UI_LAYERS,
                ...STATE_LAYERS,
                ...DATA_LAYERS,
              ]),
              forbidImports('utils', [
                ...UI_LAYERS,
                ...STATE_LAYERS,
                ...DATA_LAYERS,
                'domain',
              ]),
            ],
          },
        ],
      },
    },
    {
      files: [`src/{${UI_LAYERS.join(',')}}/**`],
      rules: {
        'no-restricted-imports': [
          'error',
          {paths: [ICON_BARREL], patterns: [DATA_LIBRARIES]},
        ],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              'react',
              'react-*',
              '@react-*/*',
              ...DATA_LIBRARIES.group,
            ],
          },
        ],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['*.js', '*.mjs'], excludedFiles: ['src/**'], env: {node: true}},
    {files: ['test/**'], env: {jest: true}},
    {
      files: [
        'dev/preview/**',
        'test/{acceptance,benchmarks,screenshots}/**',
        'test/support/browser/**',
      ],
      env: {browser: true},
    },
  ],
};
