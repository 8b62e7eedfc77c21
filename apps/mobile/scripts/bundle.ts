/** Builds the release bundles for both platforms and compiles them to Hermes bytecode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, createBundle, RELAY_URL, resolveHermesBinary } from './bundler';
import { findDevelopmentModules } from './findDevelopmentModules';

const PLATFORMS = ['android', 'ios'];

function createAppBundle(platform: string, bundlePath: string): void {
  createBundle([
    `--platform=${platform}`,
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
  const hermesc = resolveHermesBinary('hermes-compiler', 'hermesc', 'hermesc');
  const options = ['-emit-binary', '-O', '-w', '-out', bytecodePath];
  execFileSync(hermesc, [...options, bundlePath], { stdio: 'inherit' });
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(APP_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  createAppBundle(platform, bundlePath);
  assertNoDevelopmentModules(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);

  const sizeMib = (statSync(bytecodePath).size / 2 ** 20).toFixed(1);
  console.log(`${platform}: ${sizeMib} MiB of bytecode for ${RELAY_URL}`);
}
