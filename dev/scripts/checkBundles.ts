/** Exports the release bundles for iOS and Android, and fails on a file from dev/ or an unused font. */
import { deepStrictEqual } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT } from './processes';

const PLATFORMS = ['ios', 'android'];
const EXPECTED_FONTS = [
  'BebasNeue_400Regular',
  'DMMono_500Medium',
  'DMSans_400Regular',
  'DMSans_500Medium',
  'DMSans_700Bold',
  'Feather',
];
const FORBIDDEN_SOURCE =
  /^\/?(dev|__tests__|e2e|benchmarks|simulation)\/|node_modules\/react-native-web\//;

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

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function listMapSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => listMapSources(map))];
}

function listSources(outputDirectory: string, platform: string): string[] {
  return globSync(`${outputDirectory}/_expo/static/js/${platform}/*.map`)
    .flatMap((mapPath) => listMapSources(JSON.parse(readFileSync(mapPath, 'utf8'))))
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
  const fonts = sources
    .filter((source) => source.endsWith('.ttf'))
    .map((source) => path.parse(source).name);
  deepStrictEqual(fonts.sort(), EXPECTED_FONTS);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'verandah-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
