const alias = require('./aliases');

/** Builds a zone in which `target` may not import from `directories` of src/. */
const forbidImports = (target, directories) => ({
  target: `./src/${target}`,
  from: directories.map(directory => `./src/${directory}`),
});

const UI_LAYERS = ['routes', 'screens', 'containers', 'components'];
const STATE_LAYERS = ['providers', 'hooks', 'context'];
const DATA_LAYERS = ['services', 'redux'];

const ICON_BARREL = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 1 MB.',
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
              forbidImports('screens', ['routes', ...DATA_LAYERS]),
              forbidImports('containers', [
                'routes',
                'screens',
                ...DATA_LAYERS,
              ]),
              forbidImports('components', [
                'routes',
                'screens',
                'containers',
                ...DATA_LAYERS,
              ]),
              forbidImports('hooks', UI_LAYERS),
              forbidImports('services', [
                ...UI_LAYERS,
                ...STATE_LAYERS,
                'redux',
              ]),
              forbidImports('redux', [
                ...UI_LAYERS,
                ...STATE_LAYERS,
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
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react', 'react-*', '@react-*/*', 'axios']},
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
