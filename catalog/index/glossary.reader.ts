import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { createStemKey } from '../../src/rules/searchStem.rule';
import { listSpellings, splitWords } from '../../src/rules/searchText.rule';
import type { Language } from '../../src/types/language.type';
import { CATALOG_DIRECTORY } from '../paths.constant';

const GLOSSARY_PATH = path.join(CATALOG_DIRECTORY, 'glossary.csv');

/** Maps the stem key of each glossary phrase in `language` to the stems of its English phrases. */
export function readGlossary(language: Language): Map<string, string[][]> {
  const rows = parse<Record<Language, string>>(readFileSync(GLOSSARY_PATH), { columns: true });
  const glossary = new Map<string, string[][]>();
  for (const row of rows) {
    const stemLists = listStemKeys(row.en, 'en').map(stemKey => stemKey.split(' '));
    for (const stemKey of listStemKeys(row[language], language)) {
      glossary.set(stemKey, [...(glossary.get(stemKey) ?? []), ...stemLists]);
    }
  }
  return glossary;
}

function listStemKeys(cell: string, language: Language): string[] {
  const spellings = cell.split('|').flatMap(listSpellings);
  return spellings.map(spelling => createStemKey(splitWords(spelling), language));
}
