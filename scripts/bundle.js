// Builds the iOS and Android release bundles as the native builds do, and checks their contents.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MOBILE_DIRECTORY = fileURLToPath(new URL('../apps/mobile', import.meta.url));
const DEV_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build/bundle');
const CACHE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'cache');
const EXAMPLE_SERVER_URL = 'https://redstake.example';
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const serverUrl = process.env.REDSTAKE_SERVER_URL ?? EXAMPLE_SERVER_URL;

function createBundle(platform, bundlePath) {
  mkdirSync(path.dirname(bundlePath));
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {
      cwd: MOBILE_DIRECTORY,
      // Metro caches in TMPDIR. A private cache keeps the inlined address out of other builds.
      env: { ...process.env, REDSTAKE_SERVER_URL: serverUrl, TMPDIR: CACHE_DIRECTORY },
      stdio: 'pipe',
    },
  );
}

function assertNoDevModules(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devModules = sources.filter((source) => source.startsWith(DEV_DIRECTORY + path.sep));
  if (devModules.length > 0) {
    throw new Error(`${bundlePath} contains modules from dev/: ${devModules.join(', ')}`);
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const compilerPath = path.join(
    MOBILE_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'pipe',
  });
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function buildPlatform(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  const bytecodePath = path.join(OUTPUT_DIRECTORY, platform, 'index.hbc');
  createBundle(platform, bundlePath);
  assertNoDevModules(bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  process.stdout.write(
    `${platform}: ${formatFileSize(bundlePath)} JavaScript, ${formatFileSize(bytecodePath)} Hermes bytecode\n`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(CACHE_DIRECTORY, { recursive: true });
process.stdout.write(`Bundling for ${serverUrl} into ${path.relative('.', OUTPUT_DIRECTORY)}\n`);
try {
  buildPlatform('ios');
  buildPlatform('android');
} catch (error) {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
} finally {
  rmSync(CACHE_DIRECTORY, { recursive: true });
}
