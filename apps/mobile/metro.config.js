const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const WORKSPACE_ROOT = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists the dependencies to the workspace root.
  watchFolders: [path.join(WORKSPACE_ROOT, 'node_modules')],
  // Babel inlines the URL, and Metro's cache key does not include the environment.
  cacheVersion: `relayUrl=${process.env.MAYFLY_RELAY_URL ?? ''}`,
});
