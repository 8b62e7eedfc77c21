// Regenerates the OpenAPI file and the app's API types, and fails if either was outdated.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['apps/relay/openapi.json', 'apps/mobile/src/api/generated/schema.ts'];

const previousContents = new Map(GENERATED_PATHS.map((path) => [path, readFileSync(path, 'utf8')]));
execSync('npm run --silent generate:api', { stdio: 'inherit' });

for (const [path, previousContent] of previousContents) {
  if (readFileSync(path, 'utf8') !== previousContent) {
    console.error(`${path} was outdated and has been regenerated. Commit it.`);
    process.exitCode = 1;
  }
}
