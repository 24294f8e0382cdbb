import { difference, uniq } from 'es-toolkit';
import path from 'node:path';
import { FALLBACK_LANGUAGE, LANGUAGES } from '../../src/constants/language.constant';
import {
  isMissing,
  listAttributes,
  listCaptures,
  listElements,
  listFiles,
  readText,
  readXml,
  runPackageScript,
} from './support/file.support';

const SOURCE_DIRECTORY = 'android/app/src/main/java';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const manifest = readXml('android/app/src/main/AndroidManifest.xml');
const [application] = listElements(manifest, 'application');
const kotlinSource = listFiles(SOURCE_DIRECTORY, /\.kt$/).map(readText).join('\n');
const xmlSource = listFiles('android/app/src', /\.xml$/)
  .map(readText)
  .join('\n');

/** Lists every declared resource as `type/name`. */
function listResources() {
  const resources = listFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(file => {
    const directoryName = path.basename(path.dirname(file));
    if (directoryName === 'values') {
      return listElements(readXml(file), '*').map(
        element => `${element.tagName}/${element.getAttribute('name')}`,
      );
    }
    return `${directoryName.split('-')[0]}/${path.parse(file).name}`;
  });
  return [...resources, ...listCaptures(xmlSource, /@\+(id\/\w+)/g)];
}

function listStringNames(directoryName) {
  return listAttributes(
    readXml(`${RESOURCE_DIRECTORY}/${directoryName}/strings.xml`),
    'string',
    'name',
  );
}

function readApplicationResource(attributeName) {
  return readXml(`${RESOURCE_DIRECTORY}/${application.getAttribute(attributeName).slice(1)}.xml`);
}

async function listLibraryManifests() {
  const { dependencies } = JSON.parse(await runPackageScript('react-native/cli.js', ['config']));
  return Object.values(dependencies)
    .map(dependency => dependency.platforms.android.sourceDir)
    .concat('node_modules/react-native/ReactAndroid/src/main')
    .flatMap(directory => listFiles(directory, /AndroidManifest\w*\.xml$/))
    .map(readXml);
}

describe('references', () => {
  test('every resource that XML or Kotlin names exists', () => {
    const references = [
      ...listCaptures(xmlSource, /[">]@(\w+\/\w+)/g),
      ...listCaptures(kotlinSource, /(?<![\w.])R\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
    ];

    expect(difference(references, listResources())).toEqual([]);
  });

  test('every class that the manifest names exists', () => {
    const files = ['application', 'activity', 'receiver']
      .flatMap(tagName => listAttributes(manifest, tagName, 'android:name'))
      .map(name => `${SOURCE_DIRECTORY}/app/lupini${name.replaceAll('.', '/')}.kt`);

    expect(files.filter(isMissing)).toEqual([]);
  });

  test.each(listFiles(SOURCE_DIRECTORY, /\.kt$/))("%s declares its directory's package", file => {
    const expected = path.posix.relative(SOURCE_DIRECTORY, path.dirname(file)).replaceAll('/', '.');

    expect(listCaptures(readText(file), /^package (.+)$/gm)).toEqual([expected]);
  });

  test('every font that Kotlin loads exists', () => {
    const files = listCaptures(kotlinSource, /"(fonts\/.+?)"/g).map(name => `assets/${name}`);

    expect(files.filter(isMissing)).toEqual([]);
  });

  test('every file that Gradle reads exists', () => {
    const gradleSource = listFiles('android/app', /\.gradle$/)
      .map(readText)
      .join('\n');
    const names = listCaptures(gradleSource, /"(\.\.\/.+?|[\w-]+\.(?:gradle|pro))"/g);

    expect(names.map(name => `android/app/${name}`).filter(isMissing)).toEqual([]);
  });
});

describe('languages', () => {
  test("the system is told the app's languages", () => {
    const localeConfig = readApplicationResource('android:localeConfig');

    expect(listAttributes(localeConfig, 'locale', 'android:name')).toEqual(LANGUAGES);
  });

  test.each(difference(LANGUAGES, [FALLBACK_LANGUAGE]))('%s has every string', language => {
    expect(listStringNames(`values-${language}`)).toEqual(
      difference(listStringNames('values'), ['app_name']),
    );
  });
});

describe('backups', () => {
  test('are disabled', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test.each([
    ['full-backup-content', 'android:fullBackupContent'],
    ['cloud-backup', 'android:dataExtractionRules'],
    ['device-transfer', 'android:dataExtractionRules'],
  ])('%s excludes every storage domain', (tagName, attributeName) => {
    const [rules] = listElements(readApplicationResource(attributeName), tagName);

    expect(listAttributes(rules, 'exclude', 'domain')).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });
});

describe('a release', () => {
  const buildScript = readText('android/app/build.gradle');

  test('has no permission from the app or a linked library', async () => {
    const releaseManifest = readXml('android/app/src/release/AndroidManifest.xml');
    const manifests = [manifest, releaseManifest, ...(await listLibraryManifests())];
    const requested = manifests.flatMap(document =>
      listAttributes(document, 'uses-permission', 'android:name'),
    );
    const removed = listElements(releaseManifest, 'uses-permission')
      .filter(element => element.getAttribute('tools:node') === 'remove')
      .map(element => element.getAttribute('android:name'));

    expect(uniq(requested).sort()).toEqual(removed.sort());
  });

  test("is signed only with the builder's key", () => {
    expect(listCaptures(buildScript, /signingConfig\b[ =]*(.+)/g)).toEqual([
      'signingConfigs.findByName("release")',
    ]);
  });

  test('strips the debug log, to which the PDF library writes the report', () => {
    expect(buildScript).toMatch(/minifyEnabled = true\s+.*proguard-android-optimize/);
    expect(readText('android/app/proguard-rules.pro')).toMatch(
      /-assumenosideeffects class android\.util\.Log \{[^}]* d\(/,
    );
  });

  test('builds the catalog in release mode', () => {
    expect(readText('android/app/assets.gradle')).toContain('"catalog", "--", "--release"');
  });
});
