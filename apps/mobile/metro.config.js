const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../../packages/content')],
  // The linked content package resolves Babel's helpers from this directory.
  resolver: { nodeModulesPaths: [path.resolve(__dirname, 'node_modules')] },
});
