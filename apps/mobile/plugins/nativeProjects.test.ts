import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

const APP_DIRECTORY = join(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins'];
const PREBUILD_TIMEOUT_MS = 600_000;

const projectDirectory = mkdtempSync(join(tmpdir(), 'deskleaf-prebuild-'));
const androidDirectory = join(projectDirectory, 'android/app/src/main');

// The <application> attributes of Maven libraries, from their source. The others declare none.
const MAVEN_APPLICATION_ATTRIBUTES = {
  'com.github.kaushik-naik:TAndroidLame:277c2ab4b0': {
    'android:allowBackup': 'true',
    'android:label': '@string/app_name',
    'android:supportsRtl': 'true',
  },
};

function runExpoScript(name: string, parameters: string[], cwd: string, variant = '') {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', APP_VARIANT: variant };
  const script = require.resolve(`expo/bin/${name}`);
  return execFileSync(process.execPath, [script, ...parameters], { cwd, env, encoding: 'utf8' });
}

function runAutolinking(command: string, platform: string) {
  const parameters = [command, '--platform', platform, '--json'];
  return JSON.parse(runExpoScript('autolinking', parameters, APP_DIRECTORY));
}

function readPlist(fileName: string) {
  return plist.parse(readFileSync(join(projectDirectory, 'ios/Deskleaf', fileName), 'utf8'));
}

function readManifest(directory = androidDirectory) {
  return AndroidConfig.Manifest.readAndroidManifestAsync(join(directory, 'AndroidManifest.xml'));
}

async function readApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
}

/** Maven dependencies add their manifests only in a Gradle build, so they are not among these. */
function listLibraryDirectories() {
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(
    ({ projects }) => projects,
  );
  const otherProjects = Object.values(
    runAutolinking('react-native-config', 'android').dependencies,
  ).map(({ platforms }) => platforms.android);
  return [...expoProjects, ...otherProjects]
    .map(({ sourceDir }) => join(sourceDir, 'src/main'))
    .filter((directory) => existsSync(join(directory, 'AndroidManifest.xml')));
}

async function listMergedPermissions() {
  const directories = [androidDirectory, ...listLibraryDirectories()];
  const manifests = await Promise.all(directories.map((directory) => readManifest(directory)));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

async function listLibraryApplicationAttributes() {
  const manifests = await Promise.all(listLibraryDirectories().map((path) => readManifest(path)));
  const attributeSets = manifests.map(({ manifest }) => manifest.application?.[0].$ ?? {});
  return [...attributeSets, ...Object.values(MAVEN_APPLICATION_ATTRIBUTES)].flatMap(Object.entries);
}

function listJitPackDependencies() {
  return listLibraryDirectories()
    .map((directory) => join(directory, '../../build.gradle'))
    .filter((path) => existsSync(path))
    .flatMap(
      (path) => readFileSync(path, 'utf8').match(/com\.github\.[\w-]+:[\w-]+:[\w.]+/g) ?? [],
    );
}

beforeAll(() => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(APP_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(join(APP_DIRECTORY, '../../node_modules'), join(projectDirectory, 'node_modules'));
  runExpoScript('cli', ['prebuild', '--no-install'], projectDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it.each(['android', 'apple'])('links the local PDF module on %s', (platform) => {
  const { modules } = runAutolinking('resolve', platform);

  expect(modules.map(({ packageName }) => packageName)).toContain('pdf-inspector');
});

describe('the development build', () => {
  it('has its own application ID on both platforms', () => {
    const parameters = ['config', '--json'];

    const config = JSON.parse(runExpoScript('cli', parameters, projectDirectory, 'development'));

    expect([config.android.package, config.ios.bundleIdentifier]).toEqual([
      'app.deskleaf.mobile.dev',
      'app.deskleaf.mobile.dev',
    ]);
  });

  it("leaves the store build its ID, without the scheme of Metro's QR code", () => {
    const schemes = readPlist('Info.plist').CFBundleURLTypes.flatMap(
      ({ CFBundleURLSchemes }) => CFBundleURLSchemes,
    );

    expect(schemes).toEqual(['deskleaf', 'app.deskleaf.mobile']);
  });
});

describe('the languages', () => {
  const languages = readdirSync(join(APP_DIRECTORY, 'src/i18n/catalogs'))
    .map((fileName) => basename(fileName, '.json'))
    .sort();

  function readPermissionTexts(language: string) {
    const path = join(
      projectDirectory,
      `ios/Deskleaf/Supporting/${language}.lproj/InfoPlist.strings`,
    );
    const matches = readFileSync(path, 'utf8').matchAll(/^"?(\w+)"? = "(.*)";$/gm);
    return Object.fromEntries([...matches].map(([, key, text]) => [key, text]));
  }

  it('are those of the catalogues on iOS', () => {
    expect(readPlist('Info.plist').CFBundleLocalizations.toSorted()).toEqual(languages);
  });

  it('are those of the catalogues on Android', async () => {
    const resource = (await readApplication()).$['android:localeConfig'].slice(1);

    const config = await XML.readXMLAsync({ path: join(androidDirectory, `res/${resource}.xml`) });

    const names = config['locale-config'].locale.map(({ $ }) => $['android:name']);
    expect(names.sort()).toEqual(languages);
  });

  it.each(languages)('have every iOS permission text in %s', (language) => {
    const keys = Object.keys(readPlist('Info.plist')).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.keys(readPermissionTexts(language)).sort()).toEqual(keys.sort());
  });

  it('include a translated camera prompt', () => {
    expect(readPermissionTexts('it').NSCameraUsageDescription).toContain('fotocamera');
  });

  it('do not mirror the layout on iOS', () => {
    expect(readPlist('Info.plist').ExpoLocalization_supportsRTL).toBe(false);
  });

  it('do not mirror the layout on Android', () => {
    const strings = readFileSync(join(androidDirectory, 'res/values/strings.xml'), 'utf8');

    expect(strings).toMatch(/name="ExpoLocalization_supportsRTL"[^>]*>false</);
  });
});

describe('the Android project', () => {
  it('requests only the expected permissions', async () => {
    expect(await listMergedPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('requests the storage permission only up to Android 9, whose camera needs it', async () => {
    const { manifest } = await readManifest(androidDirectory);

    const entries = manifest['uses-permission']!.map(({ $ }) => $).filter((attributes) =>
      attributes['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'),
    );

    expect(entries).toMatchObject([{ 'android:maxSdkVersion': '28' }]);
  });

  it('refuses cleartext traffic', async () => {
    expect((await readApplication()).$['android:usesCleartextTraffic']).toBe('false');
  });

  it('disables backups', async () => {
    expect((await readApplication()).$['android:allowBackup']).toBe('false');
  });

  it('overrides every application attribute that a library sets to another value', async () => {
    const attributes = (await readApplication()).$;

    const conflicts = (await listLibraryApplicationAttributes())
      .filter(([name, value]) => name in attributes && attributes[name] !== value)
      .map(([name]) => name);

    expect(attributes['tools:replace']?.split(',')).toEqual(conflicts);
  });

  it('uses only the JitPack builds whose manifests and source were checked', () => {
    expect(listJitPackDependencies().sort()).toEqual([
      'com.github.kaushik-naik:TAndroidLame:277c2ab4b0',
      'com.github.zacharee:AndroidPdfViewer:4.0.1',
    ]);
  });

  it('resolves dependencies from JitPack', () => {
    const buildScript = readFileSync(join(projectDirectory, 'android/build.gradle'), 'utf8');

    expect(buildScript).toMatch(/maven \{ url 'https:\/\/(www\.)?jitpack\.io' \}/);
  });

  it('excludes every storage domain from a device transfer', async () => {
    const resource = (await readApplication()).$['android:dataExtractionRules'].slice(1);

    const rules = await XML.readXMLAsync({ path: join(androidDirectory, `res/${resource}.xml`) });

    const [{ exclude }] = rules['data-extraction-rules']['device-transfer'];
    const domains = exclude.map(({ $ }) => $.domain);
    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  it('declares a service for background audio', async () => {
    const { service } = await readApplication();

    expect(service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['mediaPlayback']);
  });

  it.each(['orientation', 'screenSize', 'smallestScreenSize', 'keyboard', 'navigation'])(
    'keeps the activity when %s changes',
    async (configChange) => {
      const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest());

      expect(activity.$['android:configChanges'].split('|')).toContain(configChange);
    },
  );

  it('has a notification icon', () => {
    expect(existsSync(join(androidDirectory, 'res/drawable-xhdpi/notification_icon.png'))).toBe(
      true,
    );
  });

  it('compiles the patched Expo modules instead of using their binaries', () => {
    const { configuration } = runAutolinking('resolve', 'android');

    const patchedModules = readdirSync(join(APP_DIRECTORY, '../../patches'))
      .filter((fileName) => fileName.startsWith('expo-'))
      .map((fileName) => fileName.split('+')[0]);
    expect(configuration.buildFromSource).toEqual(patchedModules);
  });
});

describe('the iOS project', () => {
  it('has only the expected usage descriptions, each in its own words', () => {
    const entries = Object.entries(readPlist('Info.plist'));

    const descriptions = entries.filter(([key]) => key.endsWith('UsageDescription'));

    const ownDescription = expect.stringMatching(/^Deskleaf /);
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: ownDescription,
      NSLocalNetworkUsageDescription: ownDescription,
      NSMicrophoneUsageDescription: ownDescription,
      NSPhotoLibraryUsageDescription: ownDescription,
    });
  });

  it('refuses cleartext traffic', () => {
    expect(readPlist('Info.plist').NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('runs only audio in the background', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['audio']);
  });

  it('allows Split View, which needs all four iPad orientations', () => {
    const infoPlist = readPlist('Info.plist');

    expect(infoPlist.UIRequiresFullScreen).toBe(false);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('has no entitlements', () => {
    expect(readPlist('Deskleaf.entitlements')).toEqual({});
  });
});
