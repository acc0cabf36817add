/** Generates the native projects in a temporary directory, and checks what they ask of the user. */
import { deepStrictEqual, match } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT } from './processes';

const PROJECT_FILES = ['package.json', 'app.config.ts', 'assets', 'plugins'];

const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  // The development client's; a build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const ANDROID_PERMISSIONS: Record<string, string> = {
  ACCESS_COARSE_LOCATION: 'Android grants precise location only together with it',
  ACCESS_FINE_LOCATION: 'The site check at clock-in and clock-out',
  ACCESS_NETWORK_STATE: 'Syncing on reconnection',
  CAMERA: 'Photos',
  DETECT_SCREEN_CAPTURE: 'The module that hides the screen in the app switcher needs it to start',
  INTERNET: 'The API',
  POST_NOTIFICATIONS: 'Alerts and reminders',
  RECEIVE_BOOT_COMPLETED: 'Reminders survive a restart',
  USE_BIOMETRIC: 'Unlocking',
  USE_FINGERPRINT: 'Unlocking before Android 9',
  VIBRATE: 'Haptics',
  WAKE_LOCK: 'The Firebase SDK holds one while it sends a report',
};

function runExpoProgram(directory: string, ...args: string[]): string {
  return execFileSync('npx', args, {
    cwd: directory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    encoding: 'utf8',
    maxBuffer: 16 * 1024 * 1024,
  });
}

function checkIos(directory: string): void {
  const plist = readFileSync(path.join(directory, 'ios/Verandah/Info.plist'), 'utf8');
  const entries = [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)</g)];
  deepStrictEqual(entries.map(([, name]) => name).sort(), IOS_PERMISSIONS);
  for (const [, name, reason = ''] of entries) {
    if (name !== 'NSLocalNetworkUsageDescription') match(reason, /^Verandah /);
  }
}

/** Gradle merges each linked library's manifest into the app's. */
function listLibraryManifests(directory: string): string[] {
  const query = (command: string) =>
    JSON.parse(
      runExpoProgram(directory, 'expo-modules-autolinking', command, '-p', 'android', '-j'),
    );
  const expoModules: { projects: { sourceDir: string }[] }[] = query('resolve').modules;
  const otherModules: { platforms: { android?: { sourceDir: string } } }[] = Object.values(
    query('react-native-config').dependencies,
  );
  return [
    ...expoModules.flatMap((module) => module.projects),
    ...otherModules.flatMap((module) => module.platforms.android ?? []),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

function checkAndroid(directory: string): void {
  const manifest = readFileSync(
    path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  const tags = [manifest, ...listLibraryManifests(directory)].flatMap(
    (xml) => xml.match(/<uses-permission[^>]*>/g) ?? [],
  );
  const getName = (tag: string): string => /android:name="(?:\w+\.)*(\w+)"/.exec(tag)?.[1] ?? tag;
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  const names = new Set(tags.map(getName).filter((name) => !removedNames.includes(name)));
  deepStrictEqual([...names].sort(), Object.keys(ANDROID_PERMISSIONS));
  match(manifest, /android:allowBackup="false"/);
}

const directory = mkdtempSync(path.join(tmpdir(), 'verandah-prebuild-'));
try {
  for (const name of PROJECT_FILES) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runExpoProgram(directory, 'expo', 'prebuild', '--no-install');
  checkIos(directory);
  checkAndroid(directory);
  console.log('The native projects ask only for the listed permissions, with backups off');
} finally {
  rmSync(directory, { recursive: true });
}
