// Generates the native projects in a temporary directory and checks what app.json and the config
// plugins put in them. Prebuild only writes source files, so it needs no platform SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { dependencies } from '../../package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_TIMEOUT_MS = 300_000;
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

let outputDirectory;

const readText = (relativePath) => readFileSync(path.join(outputDirectory, relativePath), 'utf8');
const readXml = (relativePath) => XML.parseXMLAsync(readText(relativePath));
const readPlist = (name) => readText(`ios/Offscope/${name}.plist`).replace(/>\s+</g, '><');

async function readApplicationAttributes() {
  return (await readXml(MAIN_MANIFEST)).manifest.application[0].$;
}

// Applies the manifest merger's rule: a manifest of higher priority adds or removes a permission.
async function mergePermissions(buildType) {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(path.join(outputDirectory, manifestPath)));
  const buildTypeManifest = `android/app/src/${buildType}/AndroidManifest.xml`;
  const permissions = new Set();
  for (const manifestPath of [...libraryManifests, MAIN_MANIFEST, buildTypeManifest]) {
    const { manifest } = await readXml(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions];
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'offscope-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  test('a release build has only the permission that expo-screen-capture needs', async () => {
    expect(await mergePermissions('release')).toEqual(['android.permission.DETECT_SCREEN_CAPTURE']);
  });

  test('a debug build keeps INTERNET for Metro', async () => {
    expect(await mergePermissions('debug')).toContain('android.permission.INTERNET');
  });

  test('automatic backup is off', async () => {
    expect(await readApplicationAttributes()).toMatchObject({ 'android:allowBackup': 'false' });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes the database', async (section) => {
    const resource = (await readApplicationAttributes())['android:dataExtractionRules'];
    const rules = await readXml(`android/app/src/main/res/${resource.slice(1)}.xml`);
    expect(rules['data-extraction-rules'][section][0].exclude).toContainEqual({
      $: { domain: 'database', path: '.' },
    });
  });

  test('the AsyncStorage database can grow to 256 MB', () => {
    expect(readText('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });

  test('the app theme uses the accent color', () => {
    expect(readText('android/app/src/main/res/values/styles.xml')).toContain(
      '<item name="colorAccent">@color/colorAccent</item>',
    );
  });

  test.each([
    ['values', '#4B2BE0'],
    ['values-night', '#B4A0FF'],
  ])('the accent color in %s is %s', (directory, expectedColor) => {
    expect(readText(`android/app/src/main/res/${directory}/colors.xml`)).toContain(
      `<color name="colorAccent">${expectedColor}</color>`,
    );
  });

  test('over-the-air updates are off', () => {
    expect(readText(MAIN_MANIFEST)).toContain(
      '"expo.modules.updates.ENABLED" android:value="false"',
    );
  });
});

describe('iOS', () => {
  test('AsyncStorage is excluded from iCloud backups', () => {
    expect(readPlist('Info')).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });

  test('no permission prompt is declared', () => {
    expect(readPlist('Info')).not.toContain('UsageDescription');
  });

  test('the theme follows the system', () => {
    expect(readPlist('Info')).toContain(
      '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
    );
  });

  test('over-the-air updates are off', () => {
    expect(readPlist('Supporting/Expo')).toContain('<key>EXUpdatesEnabled</key><false/>');
  });
});
