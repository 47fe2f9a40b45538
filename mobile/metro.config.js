const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

const repositoryDirectory = path.resolve(__dirname, '..');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // npm workspaces hoist packages to the repository root.
  watchFolders: ['node_modules', 'contracts'].map(name =>
    path.join(repositoryDirectory, name),
  ),
});

// Adds the debug ID by which Sentry matches a bundle with its source map.
module.exports = withSentryConfig(config, {
  includeWebFeedback: false,
  includeWebReplay: false,
});
