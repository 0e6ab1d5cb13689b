import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import plist from '@expo/plist';
import { ANDROID_CHANNEL_IDS, DEFAULT_BUNDLE_ID, MINUTE_MS } from '@foyerkey/protocol';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { beforeAll, expect, test } from 'vitest';
import { listMergedPermissions } from './support/android-permissions';
import { createTemporaryDirectory, MOBILE_DIRECTORY, REPOSITORY_DIRECTORY, runExpoTool } from './support/run-expo';

const TOOL_TIMEOUT_MS = 5 * MINUTE_MS;
const GENERATED_DIRECTORIES = ['.expo', 'android', 'dist', 'ios'];

// Prebuild writes into the project and can edit its package.json, so it runs on a copy.
const workspaceDirectory = createTemporaryDirectory();
const projectDirectory = path.join(workspaceDirectory, 'mobile');

function readProjectFile(relativePath) {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

async function readPlist(name) {
  return plist.parse(await readProjectFile(`ios/Foyerkey/${name}`));
}

beforeAll(async () => {
  const filter = (source) => !GENERATED_DIRECTORIES.includes(path.relative(MOBILE_DIRECTORY, source));
  await cp(MOBILE_DIRECTORY, projectDirectory, { recursive: true, filter });
  await symlink(path.join(REPOSITORY_DIRECTORY, 'node_modules'), path.join(workspaceDirectory, 'node_modules'));
  await runExpoTool(['expo', 'prebuild', '--no-install'], projectDirectory);
}, TOOL_TIMEOUT_MS);

test('Android requests only the permissions that the app uses', { timeout: TOOL_TIMEOUT_MS }, async () => {
  const expectedNames = ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE'];

  expect(await listMergedPermissions(projectDirectory)).toEqual(
    expectedNames.map((name) => `android.permission.${name}`),
  );
});

test("Android has backup off, and Foyerkey's name, id, scheme and default channel", async () => {
  const { Manifest, Paths, Package, Scheme } = AndroidConfig;
  const manifest = await Manifest.readAndroidManifestAsync(await Paths.getAndroidManifestAsync(projectDirectory));
  const channelKey = 'com.google.firebase.messaging.default_notification_channel_id';

  expect.soft(Manifest.getMainApplication(manifest).$['android:allowBackup']).toBe('false');
  expect.soft(await readProjectFile('android/app/src/main/res/values/strings.xml')).toContain('"app_name">Foyerkey<');
  expect.soft(await Package.getApplicationIdAsync(projectDirectory)).toBe(DEFAULT_BUNDLE_ID);
  expect.soft(Scheme.getSchemesFromManifest(manifest)).toEqual(['foyerkey', 'exp+foyerkey']);
  expect.soft(Manifest.getMainApplicationMetaDataValue(manifest, channelKey)).toBe(ANDROID_CHANNEL_IDS.alerts);
});

test("iOS requests only the camera, in Foyerkey's words", async () => {
  const permissions = Object.entries(await readPlist('Info.plist')).filter(([key]) =>
    /UsageDescription$|^UIBackgroundModes$/.test(key),
  );

  expect(Object.fromEntries(permissions)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Foyerkey .* QR code/),
    // A build phase deletes this key from release builds, provided that it has the launcher's own text.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
  expect(await readProjectFile('ios/Foyerkey.xcodeproj/project.pbxproj')).toContain(
    'Delete :NSLocalNetworkUsageDescription',
  );
});

test('iOS is entitled to time-sensitive pushes and nothing else', async () => {
  expect({ ...(await readPlist('Foyerkey.entitlements')) }).toEqual({
    'aps-environment': expect.any(String),
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test("iOS has Foyerkey's name, id and scheme", async () => {
  const infoPlist = await readPlist('Info.plist');

  expect.soft(infoPlist.CFBundleDisplayName).toBe('Foyerkey');
  expect.soft(IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(projectDirectory)).toBe(DEFAULT_BUNDLE_ID);
  expect.soft(IOSConfig.Scheme.getSchemesFromPlist(infoPlist)).toEqual(['foyerkey', DEFAULT_BUNDLE_ID, 'exp+foyerkey']);
});
