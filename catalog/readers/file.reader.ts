import { readFile } from 'node:fs/promises';
import { parse, type Options } from 'csv-parse/sync';
import { mapValues } from 'es-toolkit';
import { readSheet } from 'read-excel-file/node';

export async function readCsvRows(
  filePath: string,
  encoding: 'utf-8' | 'windows-1252',
  options: Pick<Options, 'delimiter' | 'quote' | 'escape' | 'relax_quotes'> = {},
): Promise<string[][]> {
  const text = new TextDecoder(encoding).decode(await readFile(filePath));
  return parse(text, { ...options, relax_column_count: true, skip_empty_lines: true });
}

export async function readSheetRows(filePath: string, sheetNumber = 1): Promise<string[][]> {
  const rows = await readSheet(filePath, sheetNumber);
  return rows.map(row => row.map(cell => String(cell ?? '')));
}

/**
 * Converts rows to objects. `titles` maps each key to its column title; the header is the first
 * row that contains every title, and the rows above it are skipped.
 */
export function selectColumns<Key extends string>(
  rows: string[][],
  titles: Record<Key, string>,
): Record<Key, string>[] {
  const expectedTitles = Object.values<string>(titles);
  const header = rows.find(row => expectedTitles.every(title => findColumn(row, title) >= 0));
  if (!header) {
    throw new Error(`No header row has the columns: ${expectedTitles.join('; ')}`);
  }

  const columnIndexes = mapValues(titles, title => findColumn(header, title));
  return pickColumns(rows.slice(rows.indexOf(header) + 1), columnIndexes);
}

/** Converts rows without a header to objects. `columnIndexes` maps each key to its column. */
export function pickColumns<Key extends string>(
  rows: string[][],
  columnIndexes: Record<Key, number>,
): Record<Key, string>[] {
  return rows.map(row => mapValues(columnIndexes, index => collapseSpaces(row[index] ?? '')));
}

function findColumn(row: string[], title: string): number {
  return row.findIndex(cell => collapseSpaces(cell) === title);
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
