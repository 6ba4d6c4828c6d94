import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

// Google Play infers these from the permissions, and hides the app from devices that lack one.
const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.microphone',
];

const withAndroidTablets: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    // Attaching a keyboard changes `navigation`. Undeclared, it restarts the activity.
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set(activity['android:configChanges']?.split('|')).add('navigation');
    activity['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });

export default withAndroidTablets;
