import { flattenObject, uniq } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../src/constants/language.constant';
import { UNITS } from '../../src/constants/unit.constant';
import { i18n } from '../../src/locales/i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

const getMessages = language => flattenObject(i18n.getResourceBundle(language, 'translation'));

const listPlaceholders = message => uniq(message.match(/{{\w+}}/g) ?? []).sort();

const englishMessages = getMessages('en');

function readSourceText() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /\.tsx?$/.test(fileName))
    .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
}

/** Turns each template such as `units.${unit}` into a pattern that captures its variable parts. */
function listKeyPatterns(sourceText) {
  return [...sourceText.matchAll(/`([a-zA-Z]+\.[\w.]*\${[^`]*)`/g)].map(([, template]) => {
    const fixedParts = template.split(/\${[^}]*}/).map(part => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${fixedParts.join('(\\w+)')}$`);
  });
}

describe.each(LANGUAGES)('the %s messages', language => {
  const messages = getMessages(language);

  test('have exactly the English keys', () => {
    expect(Object.keys(messages).sort()).toEqual(Object.keys(englishMessages).sort());
  });

  test('are never blank', () => {
    expect(Object.keys(messages).filter(key => messages[key].trim() === '')).toEqual([]);
  });

  test('have the placeholders of the English ones', () => {
    const mismatchedKeys = Object.keys(messages).filter(
      key =>
        String(listPlaceholders(messages[key])) !== String(listPlaceholders(englishMessages[key])),
    );
    expect(mismatchedKeys).toEqual([]);
  });
});

test('every unit has a singular and a plural', () => {
  const expectedKeys = UNITS.flatMap(unit => [`units.${unit}_one`, `units.${unit}_other`]);
  expect(Object.keys(englishMessages)).toEqual(expect.arrayContaining(expectedKeys));
});

test('every key is used in the source', () => {
  const sourceText = readSourceText();
  const sourceWords = new Set(sourceText.match(/\w+/g));
  const keyPatterns = listKeyPatterns(sourceText);
  const isUsed = key =>
    sourceText.includes(`'${key}'`) ||
    keyPatterns.some(pattern =>
      pattern
        .exec(key)
        ?.slice(1)
        .every(word => sourceWords.has(word)),
    );

  const keys = Object.keys(englishMessages).map(key => key.replace(/_(one|other)$/, ''));

  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});
