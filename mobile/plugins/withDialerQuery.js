const { withAndroidManifest } = require('expo/config-plugins');

const dialerIntent = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'tel' } }],
};

const isDialerIntent = (intent) => intent.data?.some((data) => data.$['android:scheme'] === 'tel');

/** From Android 11, `canOpenURL('tel:...')` returns false unless the manifest declares this query. */
module.exports = function withDialerQuery(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    if (!manifest.queries.some((query) => query.intent?.some(isDialerIntent))) {
      manifest.queries.push({ intent: [dialerIntent] });
    }
    return mod;
  });
};
