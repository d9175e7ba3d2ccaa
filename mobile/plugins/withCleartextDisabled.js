const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android 7 and 8 allow HTTP by default. The debug manifest overrides this for a local server. */
module.exports = function withCleartextDisabled(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });
};
