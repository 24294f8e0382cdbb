import fs from 'node:fs';
import path from 'node:path';
import {
  createTemporaryDirectory,
  readJson,
  ROOT_DIRECTORY,
  runPackageScript,
  runProgram,
} from './support/file.support';

const PLATFORMS = ['android', 'ios'];
const BUILD_TIMEOUT_MS = 480_000;

const HERMES_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

const outputDirectory = createTemporaryDirectory();

/** Follows the native builds, which do not minify a bundle that Hermes compiles. */
async function buildReleaseBundle(platform) {
  const outputPath = `${outputDirectory}/${platform}`;
  const bundleOptions = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=1',
    `--bundle-output=${outputPath}.js`,
    `--sourcemap-output=${outputPath}.map`,
  ];
  await runPackageScript('react-native/cli.js', ['bundle', ...bundleOptions], {
    NODE_ENV: 'production',
  });
  await runProgram(HERMES_COMPILER, [
    '-emit-binary',
    // Optimizing takes several times as long and rejects no further syntax.
    '-O0',
    '-w',
    `-out=${outputPath}.hbc`,
    `${outputPath}.js`,
  ]);
}

function listBundledFiles(platform) {
  return readJson(`${outputDirectory}/${platform}.map`).sources.map(file =>
    path.relative(ROOT_DIRECTORY, file),
  );
}

beforeAll(() => Promise.all(PLATFORMS.map(buildReleaseBundle)), BUILD_TIMEOUT_MS);

describe.each(PLATFORMS)('the %s release bundle', platform => {
  test('compiles to Hermes bytecode', () => {
    const bytecode = fs.readFileSync(`${outputDirectory}/${platform}.hbc`);

    expect(bytecode.readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
  });

  test("holds the app and the phone's services", () => {
    expect(listBundledFiles(platform)).toEqual(
      expect.arrayContaining(['src/App.tsx', 'src/platform/phone/platform.phone.ts']),
    );
  });

  test('holds no development code', () => {
    const developmentPath =
      /^(bench|catalog|dev|test|node_modules\/(react-native-web|@sqlite\.org))\//;

    expect(listBundledFiles(platform).filter(file => developmentPath.test(file))).toEqual([]);
  });
});
