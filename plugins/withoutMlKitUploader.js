const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const UPLOADER = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** ML Kit sends usage figures to Google through this service, and has no switch for it. */
module.exports = function withoutMlKitUploader(config) {
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== UPLOADER);
    application.service = [...others, { $: { 'android:name': UPLOADER, 'tools:node': 'remove' } }];
    return mod;
  });
};
