import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * Up to Android 9, expo-image-picker opens the camera only with the storage permission. Libraries
 * declare it for later versions too, where the app does not need it.
 */
const withLegacyCameraPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => $['android:name'] !== PERMISSION,
    );
    const attributes = {
      'android:name': PERMISSION,
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...others, { $: attributes }];
    return modConfig;
  });

export default withLegacyCameraPermission;
