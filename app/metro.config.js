const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these settings, so a change must invalidate Metro's cache.
  cacheVersion: `${process.env.SERVER_HOST}:${process.env.PORT}`,
  watchFolders: ['../contract', '../node_modules'].map((directory) =>
    path.resolve(__dirname, directory),
  ),
});
