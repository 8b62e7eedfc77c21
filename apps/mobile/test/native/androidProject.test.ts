import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseXmlFile, resolveAppPath } from './projectFiles';

const MAIN_DIRECTORY = resolveAppPath('android/app/src/main');
const MANIFEST_PATH = path.join(MAIN_DIRECTORY, 'AndroidManifest.xml');
const RESOURCE_PATHS = readdirSync(path.join(MAIN_DIRECTORY, 'res'), { recursive: true })
  .filter((name) => name.endsWith('.xml'))
  .map((name) => path.join(MAIN_DIRECTORY, 'res', name));

const [manifest] = parseXmlFile(MANIFEST_PATH).manifest;
const [application] = manifest.application;

/** Returns the references that the file defines, such as `@color/accent`. */
function listDefinedResources(resourcePath) {
  const [type] = path.basename(path.dirname(resourcePath)).split('-');
  const { resources } = parseXmlFile(resourcePath);
  if (type !== 'values') return [`@${type}/${path.basename(resourcePath, '.xml')}`];
  return Object.entries(resources[0]).flatMap(([valueType, values]) =>
    values.map(({ name }) => `@${valueType}/${name}`),
  );
}

describe('Android project', () => {
  it("has the GIF module of React Native's Fresco", () => {
    const directory = path.dirname(require.resolve('react-native/package.json'));
    const versions = readFileSync(path.join(directory, 'gradle/libs.versions.toml'), 'utf8');
    const [, version] = versions.match(/^fresco = "(.+)"$/m);

    const buildScript = readFileSync(resolveAppPath('android/app/build.gradle'), 'utf8');
    expect(buildScript).toContain(`com.facebook.fresco:animated-gif:${version}`);
  });

  it('defines every resource that it references', () => {
    const definedResources = RESOURCE_PATHS.flatMap(listDefinedResources);
    const references = [MANIFEST_PATH, ...RESOURCE_PATHS]
      // The template's text field background references AppCompat's resources.
      .filter((filePath) => !filePath.endsWith('rn_edit_text_material.xml'))
      .flatMap((filePath) => readFileSync(filePath, 'utf8').match(/@\w+\/\w+/g) ?? []);

    expect(definedResources).toEqual(expect.arrayContaining(references));
    expect(references).toContain('@mipmap/ic_launcher');
  });

  it('requests only the permissions that the app uses', () => {
    const requestedPermissions = manifest['uses-permission']
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => permission['android:name'].replace('android.permission.', ''));

    expect(requestedPermissions).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_REMOTE_MESSAGING',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('can list the apps that view a document', () => {
    expect(manifest.queries[0].intent).toContainEqual({
      action: [{ 'android:name': 'android.intent.action.VIEW' }],
      data: [{ 'android:mimeType': '*/*' }],
    });
  });

  it("gives Notifee's foreground service a type without a time limit", () => {
    expect(application.service).toContainEqual(
      expect.objectContaining({
        'android:name': 'app.notifee.core.ForegroundService',
        'android:foregroundServiceType': 'remoteMessaging',
        'tools:replace': 'android:foregroundServiceType',
      }),
    );
  });

  it('opens mayfly:// links', () => {
    expect(application.activity[0]['intent-filter']).toContainEqual({
      action: [{ 'android:name': 'android.intent.action.VIEW' }],
      category: ['BROWSABLE', 'DEFAULT'].map((name) => ({
        'android:name': `android.intent.category.${name}`,
      })),
      data: [{ 'android:scheme': 'mayfly' }],
    });
  });

  it('turns backups off', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', (section) => {
    const rulesPath = path.join(MAIN_DIRECTORY, 'res/xml/data_extraction_rules.xml');
    const [rules] = parseXmlFile(rulesPath)['data-extraction-rules'];

    expect(rules[section][0].exclude).toEqual(
      expect.arrayContaining(
        ['root', 'file', 'database', 'sharedpref'].map((domain) => ({ domain, path: '.' })),
      ),
    );
  });

  it.each(['settings.gradle', 'build.gradle', 'app/build.gradle'])(
    'resolves every relative path in %s',
    (scriptName) => {
      const scriptPath = resolveAppPath('android', scriptName);
      const relativePaths = readFileSync(scriptPath, 'utf8').match(/(?<=")\.\.\/[^"]+/g);

      const missingPaths = relativePaths.filter(
        (relativePath) => !existsSync(path.resolve(path.dirname(scriptPath), relativePath)),
      );

      expect(missingPaths).toEqual([]);
    },
  );
});
