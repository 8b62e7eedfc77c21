import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { createBundle, resolveHermesBinary } from '../../scripts/bundler';

const BUNDLE_PATH = path.resolve(__dirname, '../../build/hermes/scenario.bundle');

export function bundleScenario(): void {
  mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  createBundle([
    '--platform=android',
    '--entry-file=test/hermes/scenario.ts',
    `--bundle-output=${BUNDLE_PATH}`,
    // The phone's profile keeps classes, which Hermes 0.12 cannot parse.
    '--unstable-transform-profile=default',
  ]);
}

/** Returns the duration of each step in milliseconds. Throws if the scenario does. */
export function runScenario(): Record<string, number> {
  const hermes = resolveHermesBinary('hermes-engine-cli', 'hermes');
  return JSON.parse(execFileSync(hermes, ['-O', '-w', BUNDLE_PATH], { encoding: 'utf8' }));
}
