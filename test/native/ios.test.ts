import { difference } from 'es-toolkit';
import fs from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../src/constants/language.constant';
import {
  isMissing,
  listAttributes,
  listCaptures,
  listFiles,
  readJson,
  readPlist,
  readText,
  readXml,
  resolvePath,
} from './support/file.support';
import {
  getBuildSettings,
  getTarget,
  listBuildPhases,
  listPhaseFiles,
  objects,
  PROJECT_PATH,
} from './support/xcode.support';

const CONFIGURATIONS = ['Debug', 'Release'];

const appInfo = readPlist('ios/Lupini/Info.plist');

function listResources(targetName) {
  return listPhaseFiles(targetName, 'PBXResourcesBuildPhase');
}

function listStringKeys(file) {
  return listCaptures(readText(file), /^"(\w+)"/gm);
}

test('every object that the project or its scheme names exists', () => {
  const scheme = readXml('ios/Lupini.xcodeproj/xcshareddata/xcschemes/Lupini.xcscheme');
  const ids = [
    ...listCaptures(readText(PROJECT_PATH), /\b([\dA-F]{24})\b/g),
    ...listAttributes(scheme, 'BuildableReference', 'BlueprintIdentifier'),
  ];

  expect(difference(ids, Object.keys(objects))).toEqual([]);
});

describe.each(['Lupini', 'LupiniWidget'])('the target %s', targetName => {
  const directory = `ios/${targetName}`;

  test('compiles exactly its own and the shared sources', () => {
    const expected = [directory, 'ios/Shared'].flatMap(root => listFiles(root, /\.(swift|mm)$/));

    expect(listPhaseFiles(targetName, 'PBXSourcesBuildPhase').sort()).toEqual(expected.sort());
  });

  test('bundles only resources that exist', () => {
    expect(listResources(targetName).filter(isMissing)).toEqual([]);
  });

  test('bundles every resource in its directory', () => {
    const expected = [
      `${directory}/Assets.xcassets`,
      ...listFiles(directory, /\.(strings|xcprivacy)$/),
    ];

    expect(difference(expected, listResources(targetName))).toEqual([]);
  });

  test.each(CONFIGURATIONS)('has its Info.plist and entitlements in %s', configuration => {
    expect(getBuildSettings(targetName, configuration)).toMatchObject({
      INFOPLIST_FILE: `${targetName}/Info.plist`,
      CODE_SIGN_ENTITLEMENTS: `${targetName}/${targetName}.entitlements`,
    });
  });

  test("declares the app's languages", () => {
    expect(readPlist(`${directory}/Info.plist`).CFBundleLocalizations).toEqual(LANGUAGES);
  });
});

describe('the app', () => {
  test('names a scene delegate that exists', () => {
    const [className] = listCaptures(
      readText('ios/Lupini/Info.plist'),
      /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
    );

    expect(readText(`ios/Lupini/${className}.swift`)).toContain(`class ${className}:`);
  });

  test.each([
    ['picking a cover', 'NSPhotoLibraryUsageDescription'],
    ["the share sheet's Save Image action", 'NSPhotoLibraryAddUsageDescription'],
    ['the camera API that the photo picker links', 'NSCameraUsageDescription'],
  ])('has a purpose string for %s', (_useCase, key) => {
    expect(appInfo).toHaveProperty(key);
  });

  test.each(LANGUAGES)('explains each permission in %s', language => {
    const expected = Object.keys(appInfo).filter(key => key.endsWith('UsageDescription'));

    expect(listStringKeys(`ios/Lupini/${language}.lproj/InfoPlist.strings`)).toEqual(expected);
  });

  test.each(listFiles('ios/Lupini', /(image|appicon)set\/Contents\.json$/))(
    'has the images of %s',
    file => {
      const files = readJson(file).images.map(image => `${path.dirname(file)}/${image.filename}`);

      expect(files.filter(isMissing)).toEqual([]);
    },
  );

  test('has the assets of its launch screen', () => {
    const { UIColorName, UIImageName } = appInfo.UILaunchScreen;
    const names = [`${UIColorName}.colorset`, `${UIImageName}.imageset`];

    expect(names.map(name => `ios/Lupini/Assets.xcassets/${name}`).filter(isMissing)).toEqual([]);
  });

  test('excludes stored settings from backups', () => {
    expect(appInfo.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('declares that it neither collects data nor tracks', () => {
    expect(readPlist('ios/Lupini/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test('runs the catalog script before it copies resources', () => {
    const phases = listBuildPhases('Lupini');
    const resourcesIndex = phases.findIndex(phase => phase.isa === 'PBXResourcesBuildPhase');
    const earlierScripts = phases.slice(0, resourcesIndex).map(phase => phase.shellScript);

    expect(earlierScripts).toContainEqual(expect.stringContaining('$SRCROOT/build-catalog.sh'));
    expect(() =>
      fs.accessSync(resolvePath('ios/build-catalog.sh'), fs.constants.X_OK),
    ).not.toThrow();
  });

  test("builds a release's catalog in release mode", () => {
    expect(readText('ios/build-catalog.sh')).toContain('npm run catalog -- --release');
  });
});

describe('the widget extension', () => {
  const swiftSource = listFiles('ios/LupiniWidget', /\.swift$/)
    .map(readText)
    .join('\n');

  test('is a dependency of the app', () => {
    const targets = getTarget('Lupini').dependencies.map(id => objects[objects[id].target]);

    expect(targets).toMatchObject([
      { name: 'LupiniWidget', productType: 'com.apple.product-type.app-extension' },
    ]);
  });

  test("is embedded in the app's PlugIns directory", () => {
    const plugInsSubfolderSpec = 13;
    const { files } = listBuildPhases('Lupini').find(
      phase => phase.dstSubfolderSpec === plugInsSubfolderSpec,
    );

    expect(files.map(id => objects[id].fileRef)).toEqual([
      getTarget('LupiniWidget').productReference,
    ]);
  });

  test('extends WidgetKit', () => {
    expect(readPlist('ios/LupiniWidget/Info.plist').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  test('has every color that it draws', () => {
    const files = listCaptures(swiftSource, /\bColor\("(\w+)"\)/g).map(
      name => `ios/LupiniWidget/Assets.xcassets/${name}.colorset/Contents.json`,
    );

    expect(files.filter(isMissing)).toEqual([]);
  });

  test.each(LANGUAGES)('has every string that it shows in %s', language => {
    const keys = listStringKeys(`ios/LupiniWidget/${language}.lproj/Localizable.strings`);

    expect(new Set(keys)).toEqual(new Set(listCaptures(swiftSource, /"(widget_\w+)"/g)));
  });

  test('bundles and registers every font that it uses', () => {
    const fonts = listCaptures(swiftSource, /\.custom\("(.+?)"/g).map(name => `${name}.ttf`);
    const bundledNames = listResources('LupiniWidget').map(file => path.basename(file));

    expect(difference(fonts, bundledNames)).toEqual([]);
    expect(difference(fonts, readPlist('ios/LupiniWidget/Info.plist').UIAppFonts)).toEqual([]);
  });
});
