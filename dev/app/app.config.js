const { expo } = require('../../app.json');

// Native builds are made from the repository root, so only what the bundle reads is needed here.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  icon: '../../assets/icon.png',
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../../assets/splash-icon.png' },
  plugins: expo.plugins.filter((plugin) => plugin[0] === 'expo-router'),
};
