import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.deskleaf.mobile';

// Set by `npm run ios` and `npm run android`.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

// With the store build's ID, a development build would replace that app and its unsent work.
const variant = isDevelopmentBuild
  ? { name: 'Deskleaf Dev', applicationId: `${APPLICATION_ID}.dev`, scheme: 'deskleaf-dev' }
  : { name: 'Deskleaf', applicationId: APPLICATION_ID, scheme: 'deskleaf' };

// Android writes its own permission prompts.
const ENGLISH_PERMISSIONS = {
  NSCameraUsageDescription:
    'Deskleaf uses the camera to photograph your work and to scan the QR code of your class.',
  NSLocalNetworkUsageDescription: "Deskleaf connects to your school's server.",
  NSMicrophoneUsageDescription: 'Deskleaf uses the microphone only while you record audio.',
  NSPhotoLibraryUsageDescription:
    'Deskleaf copies the photos and videos that you choose into your library.',
};

const ITALIAN_PERMISSIONS: typeof ENGLISH_PERMISSIONS = {
  NSCameraUsageDescription:
    'Deskleaf usa la fotocamera per fotografare il tuo lavoro e leggere il codice QR della tua classe.',
  NSLocalNetworkUsageDescription: 'Deskleaf si collega al server della tua scuola.',
  NSMicrophoneUsageDescription: 'Deskleaf usa il microfono solo mentre registri un audio.',
  NSPhotoLibraryUsageDescription: 'Deskleaf copia nella tua libreria le foto e i video che scegli.',
};

const LOCALES = { en: { ios: ENGLISH_PERMISSIONS }, it: { ios: ITALIAN_PERMISSIONS } };

const {
  NSCameraUsageDescription: cameraPermission,
  NSMicrophoneUsageDescription: microphonePermission,
  NSPhotoLibraryUsageDescription: photosPermission,
} = ENGLISH_PERMISSIONS;

// Libraries declare these for features that the app does not use.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from the ShortcutBadger library of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: variant.name,
  slug: 'deskleaf',
  version: '0.1.0',
  scheme: variant.scheme,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: LOCALES,
  ios: {
    bundleIdentifier: variant.applicationId,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        // iOS has one Info.plist for debug and release. Android allows HTTP in its debug manifest.
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
      NSLocalNetworkUsageDescription: ENGLISH_PERMISSIONS.NSLocalNetworkUsageDescription,
      CFBundleAllowMixedLocalizations: true,
    },
  },
  android: {
    package: variant.applicationId,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
  },
  plugins: [
    './plugins/withAndroidTablets.ts',
    './plugins/withLegacyCameraPermission.ts',
    './plugins/withoutAndroidBackup.ts',
    './plugins/withoutPushEntitlement.ts',
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: false }, ios: { enableSceneSupport: true } },
    ],
    // Metro's QR code uses the generated scheme, and must not open the store build.
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-localization', { supportedLocales: Object.keys(LOCALES), supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    // Without its own icon, Android draws a notification's icon as a blank disc.
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2F6FB5' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#111827' },
      },
    ],
    ['expo-audio', { microphonePermission }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission,
        microphonePermission,
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission }],
    '@react-native-vector-icons/ionicons',
    '@react-native-vector-icons/lucide',
  ],
};

export default config;
