import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const repositoryDirectory = path.join(import.meta.dirname, '../..');
let temporaryDirectory: string;
let projectDirectory: string;
let manifest: string;
let infoPlist: string;

async function runCli(packageBin: string, cliArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(repositoryDirectory, 'node_modules', packageBin), ...cliArguments],
    { cwd: projectDirectory, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return stdout;
}

/** The text of a generated file, without the whitespace between XML tags. */
async function readProjectFile(relativePath: string): Promise<string> {
  const text = await readFile(path.join(projectDirectory, relativePath), 'utf8');
  return text.replaceAll(/>\s+</g, '><');
}

function listPermissions(manifestXml: string): { name: string; isRemoved: boolean }[] {
  return [...manifestXml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(([tag, name = '']) => ({
    name: name.replace('android.permission.', ''),
    isRemoved: tag.includes('tools:node="remove"'),
  }));
}

/** The manifests of the linked npm packages, which Gradle merges into the app's. */
async function readLibraryManifests(): Promise<string[]> {
  const flags = ['--platform', 'android', '--json'];
  const expoModules: Record<string, { path: string }> = JSON.parse(
    await runCli('expo/bin/autolinking', ['search', ...flags]),
  );
  const reactNativeConfig: { dependencies: Record<string, { root: string }> } = JSON.parse(
    await runCli('expo/bin/autolinking', ['react-native-config', ...flags]),
  );
  const directories = [
    ...Object.values(expoModules).map((library) => library.path),
    ...Object.values(reactNativeConfig.dependencies).map((library) => library.root),
  ];
  const manifestPaths = directories.map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'));
  return Promise.all(manifestPaths.filter(existsSync).map((manifestPath) => readFile(manifestPath, 'utf8')));
}

beforeAll(async () => {
  // The same layout as the repository, so that only the app's own dependencies are linked.
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'prebuild-'));
  projectDirectory = path.join(temporaryDirectory, 'apps/mobile');
  await symlink(
    path.join(repositoryDirectory, 'node_modules'),
    path.join(temporaryDirectory, 'node_modules'),
    'junction',
  );
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    await cp(path.join(repositoryDirectory, 'apps/mobile', name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await runCli('expo/bin/cli', ['prebuild', '--no-install']);
  manifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
  infoPlist = await readProjectFile('ios/SocialStoryCreator/Info.plist');
}, 180_000);

afterAll(() => rm(temporaryDirectory, { recursive: true }));

describe('Android', () => {
  test('requests exactly these permissions, those of its libraries included', async () => {
    const permissions = [manifest, ...(await readLibraryManifests())].flatMap(listPermissions);
    const removedNames = new Set(permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name));
    const requestedNames = new Set(permissions.map(({ name }) => name)).difference(removedNames);

    expect([...requestedNames].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test.each([
    ['handles socialstory: links', '<data android:scheme="socialstory"/>'],
    ['opens zip files', '<data android:scheme="content" android:mimeType="application/zip"/>'],
    ['rotates', 'android:screenOrientation="unspecified"'],
    ['has backup rules up to Android 11', 'android:fullBackupContent="@xml/backup_rules"'],
    ['has backup rules from Android 12', 'android:dataExtractionRules="@xml/data_extraction_rules"'],
  ])('%s', (_behavior, expected) => {
    expect(manifest).toContain(expected);
  });

  test('allows no cleartext HTTP', () => {
    expect(manifest).not.toContain('usesCleartextTraffic');
  });

  test('follows the light or dark setting', async () => {
    expect(await readProjectFile('android/app/src/main/res/values/styles.xml')).toMatch(
      /name="AppTheme" parent="[^"]*DayNight/,
    );
  });

  test.each([
    'AsyncStorage_db_size_in_MB=512',
    'android.minSdkVersion=29',
    'android.builtInKotlin=false',
    'android.newDsl=false',
  ])('sets %s', async (expected) => {
    expect(await readProjectFile('android/gradle.properties')).toContain(expected);
  });

  describe.each([
    ['backup_rules', 'full-backup-content', '<include domain="file" path="." requireFlags="deviceToDeviceTransfer"/>'],
    ['data_extraction_rules', 'cloud-backup', undefined],
    ['data_extraction_rules', 'device-transfer', '<include domain="file" path="."/>'],
  ])('%s <%s>', (fileName, tagName, expectedMediaRule) => {
    let rules: string;

    beforeAll(async () => {
      const xml = await readProjectFile(`android/app/src/main/res/xml/${fileName}.xml`);
      rules = xml.slice(xml.indexOf(`<${tagName}>`), xml.indexOf(`</${tagName}>`));
    });

    test('includes the stories', () => {
      expect(rules).toContain('<include domain="database" path="."/>');
    });

    test('excludes the secrets', () => {
      expect(rules).toContain('<exclude domain="sharedpref" path="SecureStore.xml"/>');
    });

    test('excludes the record of refused permissions', () => {
      expect(rules).toContain('<exclude domain="sharedpref" path="expo.modules.permissions.asked.xml"/>');
    });

    test('includes media only in a device-to-device transfer', () => {
      expect(/<include domain="file"[^>]*>/.exec(rules)?.[0]).toBe(expectedMediaRule);
    });
  });
});

describe('iOS', () => {
  test('has exactly these permission texts', () => {
    const entries = [...infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key><string>([^<]*)/g)];

    expect(Object.fromEntries(entries.map(([, name, text]) => [name, text]))).toEqual({
      Camera: 'The camera lets you take photos of familiar people and places for a story.',
      FaceID: 'Face ID confirms that it is you when you sign in or leave a locked story.',
      Microphone: 'The microphone lets you record a story in your own voice.',
      PhotoLibrary: 'You can add your own photos to a story. The app sees only the ones you choose.',
    });
  });

  test('has no entitlement', async () => {
    expect(await readProjectFile('ios/SocialStoryCreator/SocialStoryCreator.entitlements')).not.toContain('<key>');
  });

  test.each([
    ['handles socialstory: links', '<key>CFBundleURLSchemes</key><array><string>socialstory</string>'],
    ['opens zip files', '<key>LSItemContentTypes</key><array><string>public.zip-archive</string>'],
    ['rotates', 'UIInterfaceOrientationLandscapeRight</string></array><key>UISupportedInterfaceOrientations~ipad'],
    ['follows the light or dark setting', '<key>UIUserInterfaceStyle</key><string>Automatic</string>'],
    ['backs up the stories', '<key>RCTAsyncStorageExcludeFromBackup</key><false/>'],
    ['has no background mode', '<key>UIBackgroundModes</key><array/>'],
    ['allows no cleartext HTTP', '<key>NSAllowsArbitraryLoads</key><false/>'],
  ])('%s', (_behavior, expected) => {
    expect(infoPlist).toContain(expected);
  });
});
