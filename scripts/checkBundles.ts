import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Exports the production bundles and checks what they contain and how large they are.

const MAXIMUM_BYTECODE_BYTES = 7_000_000;
const NON_PRODUCTION_MODULE_PATTERN = /^\/?(dev|test|e2e|benchmarks)\//;

/** The Hermes compiler has no binary for Linux on Arm. */
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles(outputDirectory: string) {
  const options = [
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...(hasBytecode ? [] : ['--no-bytecode']),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function checkBundle(outputDirectory: string, platform: 'ios' | 'android') {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`The ${platform} export has no source map in ${directory}.`);
  const mapPath = path.join(directory, mapName);

  const sources: string[] = JSON.parse(readFileSync(mapPath, 'utf8')).sources;
  if (!sources.includes('/app/App.tsx')) {
    throw new Error(
      `The ${platform} source map does not list /app/App.tsx; its paths have another format.`,
    );
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_MODULE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  }

  const { size } = statSync(mapPath.replace(/\.map$/, ''));
  if (hasBytecode && size > MAXIMUM_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode is ${size} bytes; the limit is ${MAXIMUM_BYTECODE_BYTES}.`,
    );
  }
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/ or test/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'arife-export-'));
try {
  exportBundles(outputDirectory);
  checkBundle(outputDirectory, 'ios');
  checkBundle(outputDirectory, 'android');
} finally {
  rmSync(outputDirectory, { recursive: true });
}
