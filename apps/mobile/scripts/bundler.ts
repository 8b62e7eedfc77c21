import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '..');

/** Lets a check run without a relay. The .invalid domain never resolves. */
const PLACEHOLDER_RELAY_URL = 'https://relay.invalid';
export const RELAY_URL = process.env.MAYFLY_RELAY_URL || PLACEHOLDER_RELAY_URL;

const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

function resolveInPackage(packageName: string, ...segments: string[]): string {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), ...segments);
}

/** `parentDirectory` holds the package's directory for each operating system. */
export function resolveHermesBinary(
  packageName: string,
  binaryName: string,
  parentDirectory = '.',
): string {
  const directory = BINARY_DIRECTORIES[process.platform];
  if (!directory) throw new Error(`${packageName} has no binary for platform=${process.platform}`);
  const extension = process.platform === 'win32' ? '.exe' : '';
  return resolveInPackage(packageName, parentDirectory, directory, binaryName + extension);
}

/** Runs Metro in release mode. `options` are those of `react-native bundle`. */
export function createBundle(options: string[]): void {
  const cliPath = resolveInPackage('react-native', 'cli.js');
  // The Gradle and Xcode builds also leave minification to hermesc.
  execFileSync(process.execPath, [cliPath, 'bundle', '--dev=false', '--minify=false', ...options], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, MAYFLY_RELAY_URL: RELAY_URL },
    stdio: 'inherit',
  });
}
