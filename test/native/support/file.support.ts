import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import plist from 'plist';

// Relative paths start at the repository root.
export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

const GENERATED_DIRECTORY = /^(\..*|build|DerivedData|Pods|xcuserdata)$/;

export function resolvePath(filePath) {
  return path.resolve(ROOT_DIRECTORY, filePath);
}

export function isMissing(filePath) {
  return !fs.existsSync(resolvePath(filePath));
}

/** Lists the source files under `directory` whose path matches `pattern`. */
export function listFiles(directory, pattern = /./) {
  return fs.readdirSync(resolvePath(directory), { withFileTypes: true }).flatMap(entry => {
    const entryPath = `${directory}/${entry.name}`;
    if (entry.isDirectory()) {
      return GENERATED_DIRECTORY.test(entry.name) ? [] : listFiles(entryPath, pattern);
    }
    return pattern.test(entryPath) ? [entryPath] : [];
  });
}

export function listNativeFiles(pattern) {
  return [...listFiles('android', pattern), ...listFiles('ios', pattern)];
}

export function readText(filePath) {
  return fs.readFileSync(resolvePath(filePath), 'utf8');
}

export function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

export function readXml(filePath) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    readText(filePath),
    'text/xml',
  );
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

export function listElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function listAttributes(parent, tagName, attributeName) {
  return listElements(parent, tagName).map(element => element.getAttribute(attributeName));
}

/** Lists the first group of each match. Throws if there is none, so that no check is vacuous. */
export function listCaptures(text, pattern) {
  const captures = [...text.matchAll(pattern)].map(match => match[1]);
  if (captures.length === 0) {
    throw new Error(`No match for ${pattern}`);
  }
  return captures;
}

/** Resolves to the standard output. Rejects if the exit code is not 0. */
export async function runProgram(program, programArguments, environment = {}) {
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...environment } };
  return (await promisify(execFile)(program, programArguments, options)).stdout;
}

export function runPackageScript(scriptPath, scriptArguments, environment = {}) {
  return runProgram(
    process.execPath,
    [`node_modules/${scriptPath}`, ...scriptArguments],
    environment,
  );
}

/** Creates a directory that is removed after the calling test file. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'lupini-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}
