const TRANSPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  'expo.*',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

const createProject = (displayName, platform, directory) => ({
  displayName,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  resolver: '<rootDir>/test/support/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
  testMatch: [`<rootDir>/test/${directory}/**/*.test.js`],
  transform: {'\\.m?js$': ['babel-jest', {caller: {name: 'metro', platform}}]},
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`,
  ],
});

// Date expectations in the tests are in the users' time zone.
process.env.TZ = 'Europe/London';

module.exports = {
  testTimeout: 60000,
  projects: [
    createProject('unit', 'ios', 'unit'),
    createProject('ios', 'ios', 'screens'),
    createProject('android', 'android', 'screens'),
  ],
};
