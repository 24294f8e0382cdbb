import type { Nutrients } from '../../src/types/nutrient.type';

const MISSING_MARKERS = new Set(['', '-', 'n', 'n/a', 'n.d.']);
const TRACE_MARKERS = new Set(['tr', 'tr.', 'traces']);

/** The largest `x` for which "< x" counts as zero. Above it the value is unknown. */
const MAX_TRACE_LIMIT = 0.5;

/** Parses a nutrient cell of any table. Returns `null` for an unknown value. */
export function parseValue(cell: string): number | null {
  const text = cell.trim().toLowerCase();
  if (MISSING_MARKERS.has(text)) {
    return null;
  }
  if (TRACE_MARKERS.has(text)) {
    return 0;
  }
  if (text.startsWith('<')) {
    return parseDecimal(text.slice(1)) <= MAX_TRACE_LIMIT ? 0 : null;
  }
  return parseDecimal(text);
}

export function parseDecimal(text: string): number {
  const value = Number(text.replace(',', '.'));
  if (!Number.isFinite(value)) {
    throw new Error(`Invalid number in a food table: "${text}"`);
  }
  return value;
}

export function parseNutrients(cells: { protein: string; fiber: string; kcal: string }): Nutrients {
  return {
    protein: parseValue(cells.protein),
    fiber: parseValue(cells.fiber),
    kcal: parseValue(cells.kcal),
    lowerBounds: [],
  };
}
