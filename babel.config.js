const alias = require('./aliases');

// babel-preset-expo adds the react-native-worklets plugin.
module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', {alias, cwd: __dirname}]],
};
