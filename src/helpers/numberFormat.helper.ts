import { memoize } from 'es-toolkit';

const GLYPH_BY_FRACTION: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

export type NumberFormatter = ReturnType<typeof createNumberFormatter>;

export function createNumberFormatter(locale: string) {
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const inputFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });

  function formatNumber(value: number, maximumFractionDigits = 1): string {
    return getNumberFormat(maximumFractionDigits).format(value);
  }

  /** The text that prefills a number field. `parseNumber` never finds it ambiguous. */
  function formatInputNumber(value: number | null | undefined): string {
    return typeof value === 'number' ? inputFormat.format(value) : '';
  }

  /** Writes quarters and halves as fractions: "½", "1½", "1.2". */
  function formatFraction(value: number): string {
    const glyph = GLYPH_BY_FRACTION[value % 1];
    return glyph ? `${Math.floor(value) || ''}${glyph}` : formatNumber(value, 2);
  }

  return { formatNumber, formatInputNumber, formatFraction };
}
