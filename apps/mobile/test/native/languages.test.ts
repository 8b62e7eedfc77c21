import { readFileSync } from 'node:fs';
import * as plist from 'simple-plist';
import xcode from 'xcode';
import linguiConfig from '../../lingui.config';
import { LANGUAGES } from '../../src/model/language';
import { parseXmlFile, resolveAppPath } from './projectFiles';

it('has a Lingui catalog for each language', () => {
  expect(linguiConfig.locales).toEqual(LANGUAGES);
});

describe('iOS', () => {
  const info = plist.readFileSync(resolveAppPath('ios/Mayfly/Info.plist'));
  const catalog = JSON.parse(
    readFileSync(resolveAppPath('ios/Mayfly/InfoPlist.xcstrings'), 'utf8'),
  );
  const permissionKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  const getPermissionText = (key, language) =>
    catalog.strings[key]?.localizations[language]?.stringUnit.value;

  it('declares each language in Info.plist', () => {
    expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  it('declares each language in the Xcode project', () => {
    const project = xcode.project(resolveAppPath('ios/Mayfly.xcodeproj/project.pbxproj'));

    const { knownRegions } = project.parseSync().getFirstProject().firstProject;

    expect(knownRegions.filter((region) => region !== 'Base')).toEqual(LANGUAGES);
  });

  it.each(LANGUAGES)('explains every permission in %s', (language) => {
    expect(permissionKeys.filter((key) => !getPermissionText(key, language))).toEqual([]);
  });

  it.each(permissionKeys)('has translated the current English text of %s', (key) => {
    expect(getPermissionText(key, 'en')).toBe(info[key]);
  });
});

describe('Android', () => {
  const parseMainFile = (name) => parseXmlFile(resolveAppPath('android/app/src/main', name));
  const [application] = parseMainFile('AndroidManifest.xml').manifest[0].application;

  it('offers each language in the system settings', () => {
    const resourceName = application['android:localeConfig'].replace('@', '');

    const [{ locale }] = parseMainFile(`res/${resourceName}.xml`)['locale-config'];

    expect(locale.map((entry) => entry['android:name'])).toEqual(LANGUAGES);
  });

  it("has no string resource that needs a translation, since Lingui holds the app's text", () => {
    const [{ string: strings }] = parseMainFile('res/values/strings.xml').resources;

    expect(strings.filter(({ translatable }) => translatable !== 'false')).toEqual([]);
  });

  it('supports right-to-left views', () => {
    expect(application['android:supportsRtl']).toBe('true');
  });

  it("keeps its activity, and the open screen, when the phone's language changes", () => {
    expect(application.activity[0]['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['locale', 'layoutDirection']),
    );
  });
});
