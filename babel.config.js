module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['BLUEWREN_API_URL', 'BLUEWREN_ANDROID_MAPS_KEY'] },
    ],
    // The worklets plugin must be listed last.
    'react-native-worklets/plugin',
  ],
};
