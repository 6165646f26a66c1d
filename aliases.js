const path = require('node:path');

const SOURCE_DIRECTORIES = [
  'components',
  'containers',
  'context',
  'domain',
  'hooks',
  'native',
  'providers',
  'redux',
  'routes',
  'screens',
  'services',
  'sync',
  'theme',
  'utils',
];

/** Maps each `~directory` import prefix to its directory in `src/`. */
module.exports = Object.fromEntries(
  SOURCE_DIRECTORIES.map(name => [
    `~${name}`,
    path.join(__dirname, 'src', name),
  ]),
);
