import {
  createTemporaryDirectory,
  listCaptures,
  readJson,
  readText,
  runPackageScript,
} from './support/file.support';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/lupini';

const { name: libraryName, jsSrcsDir, android, ios } = readJson('package.json').codegenConfig;
const outputDirectory = createTemporaryDirectory();
const schemaPath = `${outputDirectory}/schema.json`;

// These are the two scripts that React Native's Gradle plugin runs.
beforeAll(async () => {
  await runPackageScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    schemaPath,
    jsSrcsDir,
  ]);
  for (const platform of ['android', 'ios']) {
    await runPackageScript('react-native/scripts/generate-specs-cli.js', [
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}/${platform}`,
      `--libraryName=${libraryName}`,
      `--javaPackageName=${android.javaPackageName}`,
      '--libraryType=modules',
    ]);
  }
});

describe('the Kotlin module', () => {
  const source = readText(`${KOTLIN_DIRECTORY}/widget/WidgetModule.kt`);
  const specClass = `${android.javaPackageName}.NativeWidgetSpec`;

  test('extends the generated class', () => {
    expect(source).toContain(`import ${specClass}\n`);
    expect(source).toMatch(/class WidgetModule\(.+\) : NativeWidgetSpec\(/);
  });

  test('overrides exactly the generated methods', () => {
    const spec = readText(`${outputDirectory}/android/java/${specClass.replaceAll('.', '/')}.java`);
    // Java's `String json` is Kotlin's `json: String`.
    const expected = listCaptures(spec, /public abstract \w+ (\w+\(.*\));/g).map(signature =>
      signature.replace(/(\w+) (\w+)/g, '$2: $1'),
    );

    expect(listCaptures(source, /override fun (\w+\(.*\))/g)).toEqual(expected);
  });

  test('is registered with React Native', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain('add(WidgetPackage())');
  });
});

describe('the Objective-C++ module', () => {
  const source = readText('ios/Lupini/WidgetModule.mm');
  const headerName = `${libraryName}/${libraryName}.h`;
  const readHeader = () => readText(`${outputDirectory}/ios/${headerName}`);

  function listMethods(text) {
    return listCaptures(text, /^- \(void\)([^;{]+)/gm).map(method =>
      method.replace(/\s+/g, ' ').trim(),
    );
  }

  test('adopts the generated protocol', () => {
    expect(source).toContain(`#import <${headerName}>`);
    expect(listCaptures(source, /NSObject <(\w+)>/g)).toEqual(
      listCaptures(readHeader(), /@protocol (\w+)/g),
    );
  });

  test('implements exactly the generated methods', () => {
    const [protocol] = listCaptures(readHeader(), /@protocol(.+?)@end/gs);

    expect(listMethods(source)).toEqual(listMethods(protocol));
  });

  test('returns the generated C++ class', () => {
    expect(listCaptures(source, /make_shared<facebook::react::(\w+)>/g)).toEqual(
      listCaptures(readHeader(), /class JSI_EXPORT (\w+)/g),
    );
  });

  test('is registered under the name that JavaScript requests', () => {
    const [{ moduleName }] = Object.values(readJson(schemaPath).modules);
    const [className] = listCaptures(source, /@implementation (\w+)/g);

    expect(ios.modulesProvider).toEqual({ [moduleName]: className });
    expect(source).toContain(`return @"${moduleName}";`);
  });

  test('calls the selector that Swift exports', () => {
    const [className, selector] = listCaptures(
      readText('ios/Lupini/WidgetPublisher.swift'),
      /@objc\((.+)\)/g,
    );
    const [message] = listCaptures(source, new RegExp(`\\[${className} (.+?)\\]`, 'g'));

    expect(listCaptures(message, /(\w+:)/g).join('')).toBe(selector);
  });
});
