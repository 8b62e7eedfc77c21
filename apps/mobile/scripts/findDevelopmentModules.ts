import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['benchmarks', 'dev', 'e2e', 'test'];

/** Returns the entries of a source map's `sources` that must not ship, relative to the app. */
export function findDevelopmentModules(sources: string[], appDirectory: string): string[] {
  return sources
    .map((source) => path.relative(appDirectory, path.resolve(appDirectory, source)))
    .filter((source) => DEVELOPMENT_DIRECTORIES.some((name) => source.startsWith(name + path.sep)));
}
