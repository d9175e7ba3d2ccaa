const { withAndroidManifest } = require('expo/config-plugins');

const cameraFeatureNames = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** The CAMERA permission implies these features, so Google Play would exclude devices without them. */
module.exports = function withOptionalCamera(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      (feature) => !cameraFeatureNames.includes(feature.$['android:name']),
    );
    const cameraFeatures = cameraFeatureNames.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    manifest['uses-feature'] = [...otherFeatures, ...cameraFeatures];
    return mod;
  });
};
