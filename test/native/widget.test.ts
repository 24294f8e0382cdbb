import { omit } from 'es-toolkit';
import { linking } from '../../src/navigation/linking.config';
import { listAttributes, listCaptures, readPlist, readText, readXml } from './support/file.support';

const TODAY_LINK = 'lupini://today';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/lupini/widget';

const NATIVE_TYPES = { string: 'String', 'string | null': 'String?', number: 'Double' };

/** The raw figures, which native code does not read because it formats nothing. */
const UNREAD_KEYS = ['protein', 'fiber', 'goals'];

const typeScriptSource = readText('src/types/widget.type.ts');
const kotlinSource = readText(`${KOTLIN_DIRECTORY}/WidgetSnapshot.kt`);
const swiftSource = readText('ios/LupiniWidget/WidgetSnapshot.swift');

/** Lists the named groups of each match of `fieldPattern` in the declaration of `typeName`. */
function listFields(source, typeName, fieldPattern) {
  const [body] = listCaptures(
    source,
    new RegExp(`(?:interface|class|struct) ${typeName}\\b(.+?)^}`, 'gms'),
  );
  return [...body.matchAll(fieldPattern)].map(match => match.groups);
}

function getExpectedTypes(typeName) {
  const fields = listFields(typeScriptSource, typeName, /^ {2}(?<key>\w+): (?<type>.+);$/gm);
  const entries = fields.map(({ key, type }) => [key, NATIVE_TYPES[type] ?? type]);
  return omit(Object.fromEntries(entries), UNREAD_KEYS);
}

describe.each(listCaptures(typeScriptSource, /interface (\w+)/g))('%s', typeName => {
  test('has the same keys and types in Swift', () => {
    const fields = listFields(swiftSource, typeName, /^ {2}let (?<key>\w+): (?<type>.+)$/gm);
    const entries = fields.map(({ key, type }) => [key, type]);

    expect(Object.fromEntries(entries)).toEqual(getExpectedTypes(typeName));
  });

  test('has the same keys and types in Kotlin', () => {
    const fields = listFields(
      kotlinSource,
      typeName,
      /(?:(?<className>\w+)\()?json\.get(?<type>\w+)\("(?<key>\w+)"\)/g,
    );
    const entries = fields.map(({ key, type, className }) => {
      const isNullable = kotlinSource.includes(`json.isNull("${key}")`);
      return [key, `${className ?? type}${isNullable ? '?' : ''}`];
    });

    expect(Object.fromEntries(entries)).toEqual(getExpectedTypes(typeName));
  });
});

test("both widgets format the current date like the snapshot's", () => {
  expect(kotlinSource).toContain('SimpleDateFormat("yyyy-MM-dd", Locale.US)');
  expect(swiftSource).toContain('dateFormat = "yyyy-MM-dd"');
});

test.each(['Lupini', 'LupiniWidget'])(
  '%s is entitled to the app group of the snapshot',
  targetName => {
    const entitlements = readPlist(`ios/${targetName}/${targetName}.entitlements`);
    const expected = listCaptures(readText('ios/Shared/SnapshotStore.swift'), /appGroup = "(.+)"/g);

    expect(entitlements['com.apple.security.application-groups']).toEqual(expected);
  },
);

describe('the link to Today', () => {
  const [scheme, host] = TODAY_LINK.split('://');

  test.each([`${KOTLIN_DIRECTORY}/TodayWidgetProvider.kt`, 'ios/LupiniWidget/TodayWidget.swift'])(
    'is the one that %s opens',
    file => {
      expect(listCaptures(readText(file), /"(\w+:\/\/.*?)"/g)).toEqual([TODAY_LINK]);
    },
  );

  test('is routed to Today in JavaScript', () => {
    const [tabs] = linking.getStateFromPath(host).routes;

    expect(linking.prefixes).toEqual([`${scheme}://`]);
    expect(tabs.state.routes).toMatchObject([{ name: 'Today' }]);
  });

  test('is registered on Android', () => {
    const manifest = readXml('android/app/src/main/AndroidManifest.xml');

    expect(listAttributes(manifest, 'data', 'android:scheme')).toEqual([scheme]);
    expect(listAttributes(manifest, 'data', 'android:host')).toEqual([host]);
  });

  test('is registered on iOS', () => {
    expect(readPlist('ios/Lupini/Info.plist').CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: [scheme] },
    ]);
  });
});
