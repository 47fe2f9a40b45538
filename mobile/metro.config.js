const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const repositoryDirectory = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm workspaces hoist packages to the repository root.
  watchFolders: ['node_modules', 'contracts'].map(name =>
    path.join(repositoryDirectory, name),
  ),
});
