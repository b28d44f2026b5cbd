const { expo } = require('../app.json');

const { name, slug, scheme, version, orientation } = expo;

// No native project is generated from this folder, so it needs none of the app's plugins.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  web: { lang: 'he', favicon: '../assets/icon.png' },
};
