module.exports = (api) => {
  // Every release bundle passes through here, whether Gradle, Xcode or `npm run bundle` builds it.
  if (api.env('production') && !process.env.BLUEWREN_API_URL?.startsWith('https://')) {
    throw new Error('A release bundle requires BLUEWREN_API_URL to start with https://.');
  }
  return {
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
};
