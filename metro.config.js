const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { readBuildSettings } = require('./scripts/buildSettings');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the settings, so a change must invalidate the transform cache.
  cacheVersion: JSON.stringify(readBuildSettings()),
  resolver: {
    blockList: [defaultConfig.resolver.blockList, /[/\\]\.venv[/\\]/].flat(),
  },
});
