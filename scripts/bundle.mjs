// Checks the phone build without a native SDK: bundles each platform for
// release, compiles it to Hermes bytecode and lists the autolinked libraries.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'out/bundle';
const MAX_BUNDLE_BYTES = 2_500_000;
const DEV_ONLY_PATTERN = /^(dev|test|bench)[\\/]/;
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);

function resolvePackageFile(packageName, relativePath) {
  return path.join(
    path.dirname(require.resolve(`${packageName}/package.json`)),
    relativePath,
  );
}

function runReactNative(args) {
  return execFileSync(
    process.execPath,
    [resolvePackageFile('react-native', 'cli.js'), ...args],
    {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}

function assertReleaseModules(sourceMapPath) {
  const modulePaths = JSON.parse(readFileSync(sourceMapPath)).sources.map(
    source => path.relative('.', source),
  );
  assert.ok(
    modulePaths.includes('index.js'),
    `${sourceMapPath} does not list index.js`,
  );
  const devOnlyPaths = modulePaths.filter(modulePath =>
    DEV_ONLY_PATTERN.test(modulePath),
  );
  assert.equal(
    devOnlyPaths.length,
    0,
    `The release bundle holds ${devOnlyPaths.join(', ')}`,
  );
}

function bundlePlatform(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  assertReleaseModules(`${bundlePath}.map`);
  const byteCount = statSync(bundlePath).size;
  assert.ok(
    byteCount <= MAX_BUNDLE_BYTES,
    `${bundlePath} is ${byteCount} bytes, above ${MAX_BUNDLE_BYTES}`,
  );

  const hermescPath = resolvePackageFile(
    'hermes-compiler',
    `hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  execFileSync(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    `${OUTPUT_DIRECTORY}/${platform}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of JavaScript, compiled to Hermes bytecode`,
  );
}

function hasNativeCode(packageName) {
  const directory = `node_modules/${packageName}`;
  return (
    existsSync(`${directory}/android`) &&
    readdirSync(directory).some(fileName => fileName.endsWith('.podspec'))
  );
}

function checkAutolinking() {
  const linkedPackages = JSON.parse(runReactNative(['config'])).dependencies;
  const { dependencies } = JSON.parse(readFileSync('package.json'));
  for (const packageName of Object.keys(dependencies).filter(hasNativeCode)) {
    for (const platform of PLATFORMS) {
      assert.ok(
        linkedPackages[packageName]?.platforms[platform],
        `${packageName} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(['Autolinked:', ...Object.keys(linkedPackages)].join('\n  '));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
PLATFORMS.forEach(bundlePlatform);
checkAutolinking();
