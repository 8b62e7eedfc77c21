import { existsSync, readdirSync, readFileSync } from 'node:fs';
import * as plist from 'simple-plist';
import xcode from 'xcode';
import { parseXmlFile, resolveAppPath } from './projectFiles';

const info = plist.readFileSync(resolveAppPath('ios/Mayfly/Info.plist'));
const project = xcode.project(resolveAppPath('ios/Mayfly.xcodeproj/project.pbxproj')).parseSync();
const { objects } = project.hash.project;

/** Returns the paths, relative to ios/, of the files in the project's build phase. */
function listBuildPhasePaths(phaseType) {
  const [phase] = Object.values(objects[phaseType]);
  return phase.files.map(
    ({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path,
  );
}

describe('iOS project', () => {
  it.each(['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase'])('finds every file of %s', (phase) => {
    const paths = listBuildPhasePaths(phase);

    expect(paths.filter((path) => existsSync(resolveAppPath('ios', path)))).toEqual(paths);
  });

  it('compiles every Swift file', () => {
    const names = readdirSync(resolveAppPath('ios/Mayfly')).filter((name) => /\.swift$/.test(name));

    expect(listBuildPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(
      names.map((name) => `Mayfly/${name}`).sort(),
    );
  });

  it('names a compiled scene delegate, without which iOS 27 stops the app at launch', () => {
    const [configuration] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [moduleName, className] = configuration.UISceneDelegateClassName.split('.');

    expect(moduleName).toBe('$(PRODUCT_MODULE_NAME)');
    expect(listBuildPhasePaths('PBXSourcesBuildPhase')).toContain(`Mayfly/${className}.swift`);
  });

  it.each(['../assets/fonts', 'Mayfly/PrivacyInfo.xcprivacy', 'Mayfly/InfoPlist.xcstrings'])(
    'copies %s into the app',
    (path) => {
      expect(listBuildPhasePaths('PBXResourcesBuildPhase')).toContain(path);
    },
  );

  it('registers every font', () => {
    const fontPaths = readdirSync(resolveAppPath('assets/fonts')).map((name) => `fonts/${name}`);

    expect(info.UIAppFonts).toEqual(fontPaths.sort());
  });

  it.each(['Camera', 'Microphone', 'FaceID', 'PhotoLibrary', 'PhotoLibraryAdd'])(
    'explains the %s permission',
    (permission) => {
      expect(info[`NS${permission}UsageDescription`]).toMatch(/^Mayfly .+\.$/);
    },
  );

  it('allows no cleartext traffic outside the Debug build phase', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it("permits the background fetch library's task", () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  it('opens mayfly:// links', () => {
    expect(info.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['mayfly'] }]);
  });

  it('declares no tracking', () => {
    const privacyManifest = plist.readFileSync(resolveAppPath('ios/Mayfly/PrivacyInfo.xcprivacy'));

    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  it("has the launch screen's image in the asset catalog", () => {
    const [storyboard] = parseXmlFile(
      resolveAppPath('ios/Mayfly/LaunchScreen.storyboard'),
    ).document;
    const imageName = storyboard.resources[0].image[0].name;
    const imageSet = resolveAppPath(`ios/Mayfly/Images.xcassets/${imageName}.imageset`);

    const { images } = JSON.parse(readFileSync(`${imageSet}/Contents.json`, 'utf8'));

    expect(readdirSync(imageSet)).toContain(images[0].filename);
  });
});
