/** Exports the Android and iOS bundles, and fails if either contains dev tooling or is too large. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 10_000_000;
const DEV_SOURCE_PATTERN = /^\/?(dev|test|benchmarks)\//;

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`${directory} has no source map`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8'));
  if (!sources.some((source) => /^\/?src\/root\.tsx$/.test(source))) {
    throw new Error(`${platform} source map does not list src/root.tsx, so its paths cannot be checked`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) throw new Error(`${platform} bundle contains ${devSources.join(', ')}`);
  const byteCount = statSync(path.join(directory, mapName.replace(/\.map$/, ''))).size;
  if (byteCount > MAX_BUNDLE_BYTES)
    throw new Error(`${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${sources.length} modules, none from dev tooling, ${(byteCount / 1e6).toFixed(1)} MB`);
}

// The Hermes compiler has no Linux build for Arm.
const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeOptions], {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
});
['android', 'ios'].forEach(checkBundle);
