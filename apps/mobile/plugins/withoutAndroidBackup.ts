import { join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const exclusions = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
const RULES = {
  'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
};

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const path = join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`);
      await XML.writeXMLAsync({ path, xml: RULES });
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup` no longer stops a transfer to another device; these rules do. */
const withoutAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    // TAndroidLame, from react-native-compressor, declares `true`, which fails the manifest merge.
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    application.$['tools:replace'] = 'android:allowBackup';
    return modConfig;
  });

export default withoutAndroidBackup;
