/**
 * Replaces only the native half of each library, so that the library's own JavaScript runs.
 * Native results are shaped as in the library's Kotlin, Java and Objective-C source.
 */
import fs from 'node:fs';
import { NativeModules, Platform } from 'react-native';
import { createFileSystem, nativeFiles, removeFileSystem } from './file.simulator';
import { nativeSqlite as mockNativeSqlite } from './sqlite.simulator';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNativeSqlite },
}));

export const OPERATING_SYSTEMS = ['android', 'ios'];

export const nativeModules = {
  HtmlToPdf: { convert: jest.fn() },
  ImagePicker: { launchImageLibrary: jest.fn() },
  NativeWidget: { writeSnapshot: jest.fn() },
  ReactNativeBlobUtil: nativeFiles,
  RNAsyncStorage: {},
  RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
  RNLocalize: { getCountry: jest.fn(), getLocales: jest.fn(), uses24HourClock: jest.fn() },
  RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
  RNViewShot: { captureRef: jest.fn() },
};

Object.assign(NativeModules, nativeModules);

beforeEach(createFileSystem);

afterEach(() => {
  jest.restoreAllMocks();
  Object.values(nativeModules)
    .flatMap(Object.values)
    .filter(jest.isMockFunction)
    .forEach(method => method.mockReset());
  removeFileSystem();
});

/** Creates the platform as an app start on `os` does. */
export function startPlatform(os) {
  jest.replaceProperty(Platform, 'OS', os);
  // Loaded here because the libraries look their native modules up when they are imported.
  return jest.requireActual('../../../src/platform/phone/platform.phone').createPhonePlatform();
}

export function readFileAtUri(uri, encoding = 'utf8') {
  return fs.readFileSync(new URL(uri), encoding);
}
