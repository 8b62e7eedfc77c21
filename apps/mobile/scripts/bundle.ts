/** Builds the release bundles for both platforms and compiles them to Hermes bytecode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevelopmentModules } from './findDevelopmentModules';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];

/** Lets the check run without a relay. The .invalid domain never resolves. */
const PLACEHOLDER_RELAY_URL = 'https://relay.invalid';
const relayUrl = process.env.MAYFLY_RELAY_URL || PLACEHOLDER_RELAY_URL;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolveInPackage(packageName: string, relativePath: string): string {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), relativePath);
}

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: APP_DIRECTORY,
    env: { ...process.env, MAYFLY_RELAY_URL: relayUrl },
    stdio: 'inherit',
  });
}

function createBundle(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    resolveInPackage('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // The Gradle and Xcode builds also leave minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function assertNoDevelopmentModules(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const developmentModules = findDevelopmentModules(sources, APP_DIRECTORY);
  if (developmentModules.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${developmentModules.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermesc has no binary for platform=${process.platform}`);
  const hermesc = resolveInPackage('hermes-compiler', `hermesc/${hermescPath}`);
  runCommand(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(APP_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  createBundle(platform, bundlePath);
  assertNoDevelopmentModules(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);

  const sizeMib = (statSync(bytecodePath).size / 2 ** 20).toFixed(1);
  console.log(`${platform}: ${sizeMib} MiB of bytecode for ${relayUrl}`);
}
