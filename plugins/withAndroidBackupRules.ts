import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Hidden memos exist only in AsyncStorage's database. Once a rule includes something, everything
// else is left out, and with it the secure store, whose keys never leave the phone.
const RULE = '<include domain="database" path="RKStorage"/>';

const FILES = {
  /** Android 11 and earlier. */
  backup_rules: `<full-backup-content>${RULE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${RULE}</cloud-backup>
  <device-transfer>${RULE}</device-transfer>
</data-extraction-rules>`,
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const [name, xml] of Object.entries(FILES)) {
        await writeFile(path.join(folder, `${name}.xml`), `${xml}\n`);
      }
      return mod;
    },
  ]);

const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

export default withAndroidBackupRules;
