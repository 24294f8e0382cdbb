import { difference } from 'es-toolkit';
import path from 'node:path';
import sharp from 'sharp';
import { FONT_FAMILIES } from '../../src/constants/typography.constant';
import {
  isMissing,
  listCaptures,
  listFiles,
  listNativeFiles,
  readJson,
  readPlist,
  readText,
  resolvePath,
} from './support/file.support';
import { getBuildSettings, listPhaseFiles, PROJECT_PATH } from './support/xcode.support';

const APPLICATION_ID = 'app.lupini';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/lupini';

const appDelegate = readText('ios/Lupini/AppDelegate.swift');
const buildScript = readText('android/app/build.gradle');
const iosResources = listPhaseFiles('Lupini', 'PBXResourcesBuildPhase');

test('both platforms start the component that JavaScript registers', () => {
  const { name } = readJson('app.json');

  expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${name}"`,
  );
  expect(appDelegate).toContain(`withModuleName: "${name}"`);
});

test('debug builds on both platforms start from the entry in dev/', () => {
  const entry = 'dev/phone/index';

  expect(isMissing(`${entry}.js`)).toBe(false);
  expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain(
    `jsMainModulePath = "${entry}"`,
  );
  expect(listCaptures(appDelegate, /#if DEBUG\s+.*forBundleRoot: "(.+)"/g)).toEqual([entry]);
});

test('Android uses the application id', () => {
  expect(listCaptures(buildScript, /(?:namespace|applicationId) = "(.+)"/g)).toEqual([
    APPLICATION_ID,
    APPLICATION_ID,
  ]);
});

test.each(['Debug', 'Release'])('iOS uses the application id in %s', configuration => {
  const identifiers = ['Lupini', 'LupiniWidget'].map(
    targetName => getBuildSettings(targetName, configuration).PRODUCT_BUNDLE_IDENTIFIER,
  );

  expect(identifiers).toEqual([APPLICATION_ID, `${APPLICATION_ID}.widget`]);
});

test("both platforms have the package's version", () => {
  const versions = [
    ...listCaptures(buildScript, /versionName = "(.+)"/g),
    ...listCaptures(readText(PROJECT_PATH), /MARKETING_VERSION = (.+);/g),
  ];

  expect(new Set(versions)).toEqual(new Set([readJson('package.json').version]));
});

test("app.json has the package's version", () => {
  expect(readJson('app.json').version).toBe(readJson('package.json').version);
});

test('both platforms bundle the catalog files that the app opens', () => {
  const files = listCaptures(
    readText('src/platform/phone/catalog.phone.ts'),
    /_ASSET = '(.+)'/g,
  ).map(name => `catalog/output/${name}`);
  const androidAssets = listCaptures(readText('android/app/assets.gradle'), /"\.\.\/\.\.\/(.+?)"/g);

  expect(difference(files, androidAssets)).toEqual([]);
  expect(difference(files, iosResources)).toEqual([]);
});

test('iOS bundles and registers the text and icon fonts', () => {
  const textFonts = Object.values(FONT_FAMILIES).map(name => `assets/fonts/${name}.ttf`);
  // The icon package's pod bundles its own font.
  const iconFonts = listFiles(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  );
  const expectedNames = [...textFonts, ...iconFonts].map(file => path.basename(file));

  expect(difference(textFonts, iosResources)).toEqual([]);
  expect(readPlist('ios/Lupini/Info.plist').UIAppFonts).toEqual(expectedNames);
});

test("both platforms bundle the fonts' licenses", () => {
  const licenses = ['assets/fonts/Apache-2.0.txt', 'assets/fonts/OFL.txt'];

  expect(difference(licenses, iosResources)).toEqual([]);
  expect(readText('android/app/assets.gradle')).toMatch(
    /assets\/fonts"\)\) \{\s+into "fonts"\s+\}/,
  );
});

test('both platforms stay in portrait', () => {
  expect(readText('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:screenOrientation="portrait"',
  );
  expect(readPlist('ios/Lupini/Info.plist').UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
});

test('the App Store icon measures 1024 pixels and has no alpha channel', async () => {
  const icon = sharp(resolvePath('ios/Lupini/Assets.xcassets/AppIcon.appiconset/icon.png'));

  expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test("no file carries the project template's names", () => {
  const templateName = /hello ?world|hello app|org\.reactjs|powered by react native/i;

  expect(listNativeFiles(/./).filter(file => templateName.test(file + readText(file)))).toEqual([]);
});
