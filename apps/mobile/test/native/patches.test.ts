import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { resolveAppPath } from './projectFiles';

const REPOSITORY_DIRECTORY = resolveAppPath('../..');

it.each(readdirSync(`${REPOSITORY_DIRECTORY}/patches`))('has installed %s', (patchName) => {
  const result = spawnSync('git', ['apply', '--reverse', '--check', `patches/${patchName}`], {
    cwd: REPOSITORY_DIRECTORY,
    encoding: 'utf8',
  });

  expect(result).toMatchObject({ status: 0, stderr: '' });
});
