import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

// AsyncStorage is a database. SecureStore's entries cannot be decrypted on another device.
// Expo's record of refused permissions would make the app treat them as denied on a device that never prompted.
const RECORD_RULES = `
    <include domain="database" path="."/>
    <include domain="sharedpref" path="."/>
    <exclude domain="sharedpref" path="SecureStore.xml"/>
    <exclude domain="sharedpref" path="expo.modules.permissions.asked.xml"/>`;

// A cloud backup stops altogether above 25 MB, so media files travel only in a device-to-device transfer.
const XML_RESOURCES = {
  // Android 11 and lower.
  backup_rules: `<full-backup-content>${RECORD_RULES}
    <include domain="file" path="." requireFlags="deviceToDeviceTransfer"/>
</full-backup-content>`,
  // Android 12 and higher.
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${RECORD_RULES}
  </cloud-backup>
  <device-transfer>${RECORD_RULES}
    <include domain="file" path="."/>
  </device-transfer>
</data-extraction-rules>`,
};

const withXmlResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [name, xml] of Object.entries(XML_RESOURCES)) {
        await writeFile(path.join(directory, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return modConfig;
    },
  ]);

/** Includes the stories in Android's backups, and excludes the secrets. */
const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withXmlResources(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

export default withAndroidBackupRules;
