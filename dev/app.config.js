const { expo } = require('../mobile/app.json');

/** The app's asset and plugin paths are relative to mobile/. */
const rebasePath = (_key, value) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../mobile/') : value;

const appConfig = JSON.parse(JSON.stringify(expo), rebasePath);

// Its own identifiers let a development build be installed beside the released app.
module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  ios: { ...appConfig.ios, bundleIdentifier: `${appConfig.ios.bundleIdentifier}.dev` },
  android: { ...appConfig.android, package: `${appConfig.android.package}.dev` },
  web: { favicon: appConfig.icon },
};
