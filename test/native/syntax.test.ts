import v8 from 'node:v8';
import { listNativeFiles, readPlist, readText, readXml, runProgram } from './support/file.support';

// Optimizing the Swift grammar's WebAssembly takes far longer than parsing with it.
v8.setFlagsFromString('--liftoff-only');

// The package calls `import()`. Node's loader accepts that; Jest's does not.
const requireWithNode = process.getBuiltinModule('module').createRequire(__filename);
const { Language, Parser } = requireWithNode('web-tree-sitter');

function listSyntaxErrors(node) {
  const children = node.children.filter(child => child.hasError);
  if (node.hasError && children.length === 0) {
    return [`line ${node.startPosition.row + 1}: ${node.text}`];
  }
  return children.flatMap(listSyntaxErrors);
}

beforeAll(() => Parser.init());

describe.each([
  ['kotlin', /\.kt$/],
  ['swift', /\.swift$/],
  ['ruby', /Podfile$/],
])('%s', (grammar, pattern) => {
  let parser;

  beforeAll(async () => {
    const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`);
    parser = new Parser().setLanguage(await Language.load(grammarPath));
  });

  test.each(listNativeFiles(pattern))('%s parses', file => {
    expect(listSyntaxErrors(parser.parse(readText(file)).rootNode)).toEqual([]);
  });
});

test.each(listNativeFiles(/\.(xml|xcscheme|plist|entitlements|xcprivacy)$/))(
  '%s is well-formed XML',
  file => {
    expect(() => readXml(file)).not.toThrow();
  },
);

test.each(listNativeFiles(/\.(plist|entitlements|xcprivacy)$/))('%s is a property list', file => {
  expect(Object.keys(readPlist(file))).not.toHaveLength(0);
});

test.each(listNativeFiles(/\.strings$/))('%s is a strings table', file => {
  expect(readText(file)).toMatch(/^("\w+" = "[^"\n]+";\n)+$/);
});

test.each(listNativeFiles(/\.sh$/))('%s is a shell script', async file => {
  expect(await runProgram('bash', ['-n', file])).toBe('');
});
