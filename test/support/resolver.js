const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Selects draggable-flatlist's `react-native` entry, as Metro does. */
const selectEntry = manifest =>
  manifest.name === 'react-native-draggable-flatlist'
    ? {...manifest, main: manifest['react-native']}
    : manifest;

module.exports = (request, options) =>
  resolveWithWorklets(request, {...options, packageFilter: selectEntry});
