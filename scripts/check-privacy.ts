// Fails unless the release configuration keeps all data on the phone.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig } from 'expo/config-plugins';
import packageLock from '../package-lock.json';

/** Haptic ticks, and the photo picker on Android 12 and older. */
const USED_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'];
const REPORTING_PACKAGE_PATTERN =
  /expo-updates$|expo-insights|expo-observe|sentry|firebase|bugsnag|amplitude|mixpanel|posthog|datadog|appcenter|code-push|@segment\//;
const PREBUILD_DIRECTORY = 'build/prebuild';

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      android: { manifest: AndroidConfig.Manifest.AndroidManifest };
      ios: { infoPlist: Record<string, unknown> };
    };
  };
}

function runExpo(commandArguments: string[], variant?: string): string {
  return execFileSync('npx', ['expo', ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function introspectConfig(variant?: string): IntrospectedConfig {
  return JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], variant));
}

/** Introspection does not merge the libraries' manifests, so their permissions are read here. */
function listLibraryPermissions(): string[] {
  return Object.keys(packageLock.packages)
    .map((packagePath) => `${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

function listGrantedPermissions(config: IntrospectedConfig): string[] {
  const entries = config._internal.modResults.android.manifest.manifest['uses-permission'] ?? [];
  const declaredNames = [...entries.map(({ $ }) => $['android:name']), ...listLibraryPermissions()];
  const removedNames = entries
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  return [...new Set(declaredNames)]
    .filter((name) => !removedNames.includes(name))
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}

/** Introspection skips source files, so this generates the iOS project's text in a copy. */
function generateAppDelegate(): string {
  rmSync(PREBUILD_DIRECTORY, { recursive: true, force: true });
  mkdirSync(PREBUILD_DIRECTORY, { recursive: true });
  for (const path of ['app.config.ts', 'package.json', 'plugins', 'assets/icons']) {
    cpSync(path, `${PREBUILD_DIRECTORY}/${path}`, { recursive: true });
  }
  runExpo(['prebuild', PREBUILD_DIRECTORY, '--platform', 'ios', '--no-install']);
  const appDelegate = readFileSync(
    `${PREBUILD_DIRECTORY}/ios/PaletteMixing/AppDelegate.swift`,
    'utf8',
  );
  rmSync(PREBUILD_DIRECTORY, { recursive: true });
  return appDelegate;
}

const releaseConfig = introspectConfig();
const { android, ios } = releaseConfig._internal.modResults;

assert.deepEqual(listGrantedPermissions(releaseConfig), USED_PERMISSIONS);
assert.ok(listGrantedPermissions(introspectConfig('development')).includes('INTERNET'));
assert.equal(android.manifest.manifest.application?.[0].$['android:allowBackup'], 'false');

// expo-dev-launcher adds the local network key, and a build phase that strips it from a release.
assert.deepEqual(
  Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort(),
  ['NSLocalNetworkUsageDescription', 'NSPhotoLibraryUsageDescription'],
);
assert.match(String(ios.infoPlist.NSPhotoLibraryUsageDescription), /stays on this phone/);
assert.equal(releaseConfig.ios?.privacyManifests?.NSPrivacyTracking, false);
assert.deepEqual(releaseConfig.ios?.privacyManifests?.NSPrivacyCollectedDataTypes, []);
assert.match(generateAppDelegate(), /isExcludedFromBackup = true/);

assert.equal(releaseConfig.updates?.enabled, false);
assert.deepEqual(
  Object.keys(packageLock.packages).filter((path) => REPORTING_PACKAGE_PATTERN.test(path)),
  [],
);

console.log(`Privacy checks passed. Android permissions: ${USED_PERMISSIONS.join(', ')}.`);
