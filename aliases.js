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

/**
 * Maps each `~directory` import prefix to its directory in `src/`. The paths are
 * relative because Metro shares its transform cache between checkouts.
 */
module.exports = Object.fromEntries(
  SOURCE_DIRECTORIES.map(name => [`~${name}`, `./src/${name}`]),
);
