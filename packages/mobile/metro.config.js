// Bundles the app from its place in the workspace.

const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  // Babel inlines the address, and Metro's cache cannot see it change.
  cacheVersion: process.env.KICKSTAND_SERVER_URL ?? '',
});
