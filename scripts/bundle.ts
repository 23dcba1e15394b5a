// Builds what can be built of the phone app without a platform SDK: autolinking, codegen, and the
// release bundles as Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = 'build';
const MAX_BYTECODE_MEGABYTES = 8;
const TOOLING_PATH = /^(dev|test|bench|scripts)\/|^node_modules\/react-(native-web|dom)\//;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type Platform = (typeof PLATFORMS)[number];

function runReactNativeCli(command: string, options: Record<string, string> = {}): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', command, ...flags], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { BLUEWREN_API_URL: 'https://api.example.com', ...process.env },
  });
}

function checkAutolinking(): void {
  const linkedPackages = JSON.parse(runReactNativeCli('config')).dependencies;
  const nativePackageNames = Object.keys(
    JSON.parse(readFileSync('package.json', 'utf8')).dependencies,
  ).filter(
    (name) =>
      existsSync(`node_modules/${name}/android/build.gradle`) ||
      existsSync(`node_modules/${name}/android/build.gradle.kts`),
  );
  for (const platform of PLATFORMS) {
    const unlinkedNames = nativePackageNames.filter(
      (name) => !linkedPackages[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(`Not autolinked for ${platform}: ${unlinkedNames.join(', ')}`);
    }
  }
  console.log(`Autolinked ${nativePackageNames.length} native packages`);
}

function runCodegen(platform: Platform): void {
  runReactNativeCli('codegen', { path: '.', platform, outputPath: `${OUTPUT_DIRECTORY}/codegen` });
  console.log(`${platform}: codegen succeeded`);
}

function checkBundleSources(sourceMapPath: string): void {
  const sources: string[] = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
  const toolingSources = sources
    .map((source) => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter((source) => TOOLING_PATH.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code: ${toolingSources.join(', ')}`);
  }
}

function buildBytecode(platform: Platform): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
  checkBundleSources(`${bundlePath}.map`);
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  const megabytes = statSync(bytecodePath).size / 1_000_000;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes >= MAX_BYTECODE_MEGABYTES) {
    throw new Error(`${bytecodePath} exceeds the limit of ${MAX_BYTECODE_MEGABYTES} MB.`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  runCodegen(platform);
  buildBytecode(platform);
}
