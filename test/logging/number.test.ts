import fc from 'fast-check';
import { parseMeasure, parseNumber, parseOptionalNumber } from '../../src/helpers/number.helper';
import { createTestFormatter } from '../support/formatter.support';

describe('the number reader', () => {
  test.each([
    ['3,2', 3.2],
    ['3.2', 3.2],
    ['1/2', 0.5],
    ['½', 0.5],
    ['1 1/2', 1.5],
    ['1½', 1.5],
    ['150 g', 150],
    ['150G', 150],
    ['150 Gramm', 150],
    ['150 gr.', 150],
    [' 42\u00A0', 42],
    ['.5', 0.5],
    [',5', 0.5],
    ['5.', 5],
    ['0.125', 0.125],
    ['1 000', 1000],
    ['1\u202F000,5', 1000.5],
    ['1’000', 1000],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNumber(text, 'g')).toEqual({ value: expected });
  });

  test.each([
    ['', 'numberRequired'],
    ['1.000', 'ambiguousNumber'],
    ['1,000', 'ambiguousNumber'],
    ['-3', 'negativeNumber'],
    ['abc', 'notANumber'],
    ['1/0', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1 2', 'notANumber'],
    ['1e3', 'notANumber'],
    ['9'.repeat(400), 'notANumber'],
    ['5 oz', 'unexpectedUnit'],
  ])('refuses case %# with its cause', (text, expectedCode) => {
    expect(parseNumber(text, 'g').error.code).toBe(expectedCode);
  });

  test('reads a blank optional number as unknown, not as zero', () => {
    expect(parseOptionalNumber('  ')).toEqual({ value: null });
  });

  test('gives a finite number or an error for any text', () => {
    const numberLikeText = fc.string({ unit: fc.constantFrom(..."0123456789.,/ '½-gk") });
    fc.assert(
      fc.property(fc.oneof(numberLikeText, fc.string({ unit: 'binary' })), text => {
        const { value, error } = parseMeasure(text);
        expect(error !== undefined || Number.isFinite(value.quantity)).toBe(true);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });

  test.each(['en-US', 'de-DE', 'de-CH', 'fr-FR', 'es-MX', 'it-IT', 'pt-BR'])(
    'reads back every number that prefills a field in %s',
    languageTag => {
      const { formatInputNumber } = createTestFormatter(languageTag);
      fc.assert(
        fc.property(fc.integer({ min: 0, max: 500_000 }), hundredths => {
          const value = hundredths / 100;
          expect(parseNumber(formatInputNumber(value))).toEqual({ value });
        }),
        { seed: 1 },
      );
    },
  );
});
