import assert from 'node:assert/strict';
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
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

// Runs `expo prebuild` on a temporary copy and checks what the privacy screen promises.

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'locales',
  'modules',
  'plugins',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CALENDAR',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WRITE_CALENDAR',
  'com.android.vending.BILLING',
];
const EXPECTED_PURPOSE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
];
/** A build phase of expo-dev-client removes this key from release builds. */
const DEVELOPMENT_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const readText = (...segments: string[]) => readFileSync(path.join(...segments), 'utf8');

function runPrebuild(projectDirectory: string) {
  for (const name of PREBUILD_INPUTS)
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

/** Gradle merges these into the app's manifest. Those of Maven dependencies are not on disk. */
function listLibraryManifestPaths(): string[] {
  const { packages } = JSON.parse(readText(ROOT_DIRECTORY, 'package-lock.json'));
  const localModules = readdirSync(path.join(ROOT_DIRECTORY, 'modules'));
  return [...Object.keys(packages), ...localModules.map((name) => `modules/${name}`)]
    .map((library) => path.join(ROOT_DIRECTORY, library, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

async function listMergedPermissions(appManifestPath: string): Promise<string[]> {
  const manifests = await Promise.all(
    [appManifestPath, ...listLibraryManifestPaths()].map(readAndroidManifestAsync),
  );
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(elements.map(({ $ }) => $['android:name']));
  for (const { $ } of elements) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].sort();
}

async function checkAndroid(sourceDirectory: string) {
  const manifestPath = path.join(sourceDirectory, 'AndroidManifest.xml');
  assert.deepEqual(await listMergedPermissions(manifestPath), EXPECTED_ANDROID_PERMISSIONS);

  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath)).$;
  assert.equal(application['android:allowBackup'], 'false', 'android:allowBackup must be "false".');
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const rules = readText(sourceDirectory, 'res/xml/data_extraction_rules.xml');
  for (const tag of ['cloud-backup', 'device-transfer'])
    assert.match(rules, new RegExp(`<${tag}>.*<exclude domain="database".*</${tag}>`, 's'));
}

function listPurposeKeys(text: string): string[] {
  const keys: string[] = text.match(/NS\w+UsageDescription/g) ?? [];
  return keys.filter((key) => key !== DEVELOPMENT_PURPOSE_KEY).sort();
}

function checkIos(sourceDirectory: string) {
  assert.doesNotMatch(readText(sourceDirectory, 'Arife.entitlements'), /<key>/);

  const infoPlist = readText(sourceDirectory, 'Info.plist');
  assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);

  const translations = ['tr', 'en'].map((language) =>
    readText(sourceDirectory, `Supporting/${language}.lproj/InfoPlist.strings`),
  );
  for (const text of [infoPlist, ...translations])
    assert.deepEqual(listPurposeKeys(text), EXPECTED_PURPOSE_KEYS);
}

async function checkNativeConfig() {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'arife-prebuild-'));
  try {
    runPrebuild(projectDirectory);
    await checkAndroid(path.join(projectDirectory, 'android/app/src/main'));
    checkIos(path.join(projectDirectory, 'ios/Arife'));
    console.log('The native configuration has the expected permissions and backup rules.');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkNativeConfig();
