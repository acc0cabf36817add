/** Exports the release bundles for iOS and Android, and fails if either holds a file from dev/. */
import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT } from './processes';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/?(dev|__tests__|e2e|benchmarks)\/|node_modules\/react-native-web\//;

function exportBundles(outputDirectory: string): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const options = [
    '--source-maps',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ];
  execFileSync('npx', ['expo', 'export', ...platformOptions, ...options], {
    cwd: REPOSITORY_ROOT,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.org',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listSources(outputDirectory: string, platform: string): string[] {
  return globSync(`${outputDirectory}/_expo/static/js/${platform}/*.map`)
    .flatMap((mapPath): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources)
    .map((source) => source.replace(REPOSITORY_ROOT, ''));
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sources = listSources(outputDirectory, platform);
  if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list app/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'verandah-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
