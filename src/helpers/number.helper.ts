import type { Parsed } from '../types/input.type';

interface Measure {
  quantity: number;
  /** The unit typed after the number: a symbol such as `g`, or else the lowercase text. */
  unit: string | null;
}

const MAX_TEXT_LENGTH = 40;

const FRACTION_BY_GLYPH: Record<string, string> = {
  '½': '1/2',
  '⅓': '1/3',
  '⅔': '2/3',
  '¼': '1/4',
  '¾': '3/4',
  '⅛': '1/8',
};

const UNIT_PATTERNS: [symbol: string, pattern: RegExp][] = [
  ['g', /^(g|gr|grs|gramm?(s|es?|os?|as?|i)?)$/],
  ['kg', /^(kgs?|kilos?|chil[oi]|quilos?)$/],
  ['oz', /^(oz|ounces?|unzen?|onces?|onzas?|oncia|onças?)$/],
  ['lb', /^(lbs?|pounds?)$/],
  ['kcal', /^(kcal|cals?|[ck]alor[ií][ea][ns]?)$/],
];

const NUMBER_AND_UNIT = /^([\d.,/' ]+)(\D*)$/;
const FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?([1-9]\d*)$/;
const AMBIGUOUS_SEPARATOR = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

function normalizeText(text: string): string {
  return text
    .replace(/[½⅓⅔¼¾⅛]/g, glyph => ` ${FRACTION_BY_GLYPH[glyph]}`)
    .replace(/⁄/g, '/')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function parseDigits(digits: string): Parsed<number> {
  const fraction = FRACTION.exec(digits);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    return { value: Number(whole) + Number(numerator) / Number(denominator) };
  }
  if (AMBIGUOUS_SEPARATOR.test(digits)) {
    const parameters = { text: digits, integer: digits.replace(/[.,]/, '') };
    return { error: { code: 'ambiguousNumber', parameters } };
  }
  const groupSeparator = GROUPED_THOUSANDS.exec(digits)?.[1];
  const decimal = groupSeparator ? digits.replaceAll(groupSeparator, '') : digits;
  return DECIMAL.test(decimal)
    ? { value: Number(decimal.replace(',', '.')) }
    : { error: { code: 'notANumber' } };
}

function normalizeUnit(text: string): string | null {
  const word = text.replace(/\.$/, '');
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0] ?? (word || null);
}

/** Reads a non-negative number and an optional unit, in the notation of any app language. */
export function parseMeasure(text: string): Parsed<Measure> {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return { error: { code: 'numberRequired' } };
  }
  if (/^[-−–] ?[\d.,]/.test(normalizedText)) {
    return { error: { code: 'negativeNumber' } };
  }
  const match = normalizedText.length <= MAX_TEXT_LENGTH && NUMBER_AND_UNIT.exec(normalizedText);
  if (!match) {
    return { error: { code: 'notANumber' } };
  }
  const [, digits = '', unitText = ''] = match;
  const { value: quantity, error } = parseDigits(digits.trim());
  return error ? { error } : { value: { quantity, unit: normalizeUnit(unitText) } };
}

/** Reads a required number. A typed unit is accepted only if it is `expectedUnit`. */
export function parseNumber(text: string, expectedUnit?: string): Parsed<number> {
  const { value: measure, error } = parseMeasure(text);
  if (error) {
    return { error };
  }
  if (measure.unit !== null && measure.unit !== expectedUnit) {
    return { error: { code: 'unexpectedUnit', parameters: { unit: measure.unit } } };
  }
  return { value: measure.quantity };
}

/** Like `parseNumber`, but blank text is `null`. */
export function parseOptionalNumber(text: string, expectedUnit?: string): Parsed<number | null> {
  return text.trim() === '' ? { value: null } : parseNumber(text, expectedUnit);
}
