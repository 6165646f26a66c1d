const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const EXCLUDED_DIRECTORIES = [
  'android',
  'build',
  'coverage',
  'ios',
  'screenshots',
  'test-results',
];

/** Returns the regular expression source for the content of a root directory. */
const getDirectoryPattern = name =>
  '^' +
  path.join(__dirname, name, path.sep).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const config = getDefaultConfig(__dirname);

config.resolver.blockList = [
  ...config.resolver.blockList,
  ...EXCLUDED_DIRECTORIES.map(name => new RegExp(getDirectoryPattern(name))),
  // The app validates API payloads against server/openapi.json.
  new RegExp(`${getDirectoryPattern('server')}(?!openapi\\.json$).`),
];

module.exports = config;
