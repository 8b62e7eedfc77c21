import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { APP_DIRECTORY, parseXmlFile, resolveAppPath } from './projectFiles';

const config = JSON.parse(
  execFileSync('npx', ['react-native', 'config'], { cwd: APP_DIRECTORY, encoding: 'utf8' }),
);

function hasPodspec(packageName) {
  const packageDirectory = require.resolve
    .paths(packageName)
    .map((directory) => path.join(directory, packageName))
    .find(existsSync);
  return readdirSync(packageDirectory).some((name) => name.endsWith('.podspec'));
}

function listPermissions(manifestPath) {
  const [manifest] = parseXmlFile(manifestPath).manifest;
  return (manifest['uses-permission'] ?? []).map((permission) => permission['android:name']);
}

describe('autolinking', () => {
  const nativeDependencies = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasPodspec(name),
  );

  it.each(['android', 'ios'])('links every native dependency on %s', (platform) => {
    const linkedDependencies = Object.values(config.dependencies)
      .filter((dependency) => dependency.platforms[platform])
      .map((dependency) => dependency.name);

    expect(linkedDependencies.sort()).toEqual(nativeDependencies.sort());
  });

  it('finds both projects', () => {
    expect(config.project).toMatchObject({
      android: { applicationId: 'app.mayfly', mainActivity: '.MainActivity' },
      ios: { xcodeProject: { name: 'Mayfly.xcodeproj' } },
    });
  });

  it("merges no Android permission that the app's manifest does not request or remove", () => {
    const libraryPermissions = Object.values(config.dependencies)
      .flatMap(({ platforms }) =>
        ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map((name) =>
          path.join(platforms.android.sourceDir, 'src/main', name),
        ),
      )
      .filter(existsSync)
      .flatMap(listPermissions);

    expect(libraryPermissions).not.toHaveLength(0);
    expect(listPermissions(resolveAppPath('android/app/src/main/AndroidManifest.xml'))).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });
});
