/** The native half of react-native-blob-util, on a temporary directory. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { isUtf8 } from 'node:buffer';
import { Platform } from 'react-native';

// The space and the percent sign expose a path that is encoded or decoded wrongly.
const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lupini 100% '));

export const directories = {
  assets: `${rootDirectory}/Bundle`,
  cache: `${rootDirectory}/Caches`,
  documents: `${rootDirectory}/Documents`,
  temporary: `${rootDirectory}/tmp`,
};

const excludedPaths = new Set();

export function isExcludedFromBackup(filePath) {
  return [...excludedPaths].some(excludedPath => filePath.startsWith(`${excludedPath}/`));
}

export function listFiles(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .map(name => `${directory}/${name}`)
    .filter(filePath => fs.statSync(filePath).isFile())
    .sort();
}

export function createFileSystem() {
  Object.values(directories).forEach(directory => fs.mkdirSync(directory, { recursive: true }));
}

export function removeFileSystem() {
  fs.rmSync(rootDirectory, { recursive: true });
  excludedPaths.clear();
}

function resolveAsset(filePath) {
  return filePath.replace('bundle-assets://', `${directories.assets}/`);
}

function refuseOverwriteOnIos(filePath) {
  if (Platform.OS === 'ios' && fs.existsSync(filePath)) {
    throw new Error('An item with the same name already exists');
  }
}

/** Wraps `operation` as a native method that reports through a `(message, result)` callback. */
function createCallbackMethod(operation) {
  return (...parameters) => {
    const callback = parameters.pop();
    Promise.resolve()
      .then(() => operation(...parameters))
      .then(
        result => callback(null, result),
        error => callback(error.message),
      );
  };
}

export const nativeFiles = {
  // The library checks for these four when it is imported.
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),

  getConstants: () => ({ CacheDir: directories.cache, DocumentDir: directories.documents }),
  exists: (filePath, callback) => callback(fs.existsSync(filePath), false),
  ls: async directory => fs.readdirSync(directory),
  stat: createCallbackMethod(filePath => ({ size: String(fs.statSync(filePath).size) })),
  hash: async (filePath, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
  writeFile: async (filePath, encoding, data) => fs.writeFileSync(filePath, data, encoding),
  async readFile(filePath, encoding) {
    const bytes = fs.readFileSync(resolveAsset(filePath));
    const isUndecodable = Platform.OS === 'ios' && encoding === 'utf8' && !isUtf8(bytes);
    return isUndecodable ? undefined : bytes.toString(encoding);
  },
  async mkdir(directory) {
    if (fs.existsSync(directory)) {
      throw new Error(`Directory '${directory}' already exists`);
    }
    fs.mkdirSync(directory, { recursive: true });
  },
  cp: createCallbackMethod((source, destination) => {
    refuseOverwriteOnIos(destination);
    // iOS reports success for a missing asset.
    if (Platform.OS === 'android' || fs.existsSync(resolveAsset(source))) {
      fs.copyFileSync(resolveAsset(source), destination);
    }
  }),
  mv: createCallbackMethod((source, destination) => {
    refuseOverwriteOnIos(destination);
    fs.renameSync(source, destination);
  }),
  unlink: createCallbackMethod(filePath =>
    fs.rmSync(filePath, { recursive: true, force: Platform.OS === 'ios' }),
  ),
  async excludeFromBackupKey(url) {
    // An unparseable URL reports success.
    if (!url.includes(' ')) {
      excludedPaths.add(decodeURIComponent(url.replace('file://', '')));
    }
  },
};
