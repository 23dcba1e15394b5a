const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these build settings, so a change must invalidate the transform cache.
  cacheVersion: [process.env.BLUEWREN_API_URL, process.env.BLUEWREN_ANDROID_MAPS_KEY].join('|'),
});
