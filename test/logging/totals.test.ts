import fc from 'fast-check';
import { getTotals } from '../../src/rules/amount.rule';
import { getGoalProgress, isGoalMet } from '../../src/rules/goal.rule';
import { createItems } from '../../src/rules/meal.rule';
import { isExact, isIncomplete } from '../../src/rules/nutrient.rule';
import { buildItem } from '../support/diary.support';
import { createTestFormatter, normalizeSpaces } from '../support/formatter.support';

const { formatFigure, formatGrams, formatKcal, formatRemaining } = createTestFormatter();

const sumFiber = (...values) => getTotals(values.map(fiber => buildItem({ fiber })));

describe('unknown values', () => {
  test('a known value plus an unknown one is a lower bound', () => {
    expect(normalizeSpaces(formatGrams(sumFiber(4, null), 'fiber'))).toBe('≥ 4 g');
  });

  test('a total of unknown values only is unknown', () => {
    expect(formatGrams(sumFiber(null, null), 'fiber')).toBe('unknown');
  });

  test('unknown fiber leaves protein exact', () => {
    expect(normalizeSpaces(formatGrams(sumFiber(4, null), 'protein'))).toBe('20 g');
  });

  test('unknown fiber makes a total incomplete', () => {
    expect(isIncomplete(sumFiber(4, null))).toBe(true);
  });

  test('unknown kcal alone does not make a total incomplete', () => {
    const totals = getTotals([buildItem({ kcal: null }), buildItem({ kcal: 120 })]);
    expect(isIncomplete(totals)).toBe(false);
    expect(normalizeSpaces(formatKcal(totals))).toBe('≥ 120 kcal');
  });

  test('the distance to a goal is an upper bound when a value is unknown', () => {
    expect(normalizeSpaces(formatRemaining(sumFiber(17, null), 'fiber', 25))).toBe(
      'at most 8 g to go',
    );
  });

  test('a total that includes an unknown is never exact, at any scale', () => {
    const knownValues = fc.array(fc.double({ min: 0, max: 90, noNaN: true }));
    fc.assert(
      fc.property(knownValues, fc.constantFrom(0.5, 1, 1.5), (values, factor) => {
        const items = [...values, null].map(fiber => buildItem({ fiber }));
        expect(isExact(getTotals(createItems(items, factor)), 'fiber')).toBe(false);
      }),
      { seed: 1 },
    );
  });
});

describe('rounding', () => {
  test('float error does not decide a goal', () => {
    expect(isGoalMet(sumFiber(8.1, 8.2, 8.7).fiber, 25)).toBe(true);
  });

  test('a missed goal does not read as met in whole grams', () => {
    expect(formatFigure(sumFiber(24.6), 'fiber', { goal: 25, fractionDigits: 0 })).toBe('24');
  });

  test('a missed goal does not read as met at one decimal', () => {
    expect(formatFigure(sumFiber(24.96), 'fiber', { goal: 25 })).toBe('24.9');
  });

  test('a missed goal never has 0 g to go', () => {
    expect(normalizeSpaces(formatRemaining(sumFiber(24.99), 'fiber', 25))).toBe('0.1 g to go');
  });

  test('a lower bound is rounded down', () => {
    expect(normalizeSpaces(formatGrams(sumFiber(4.08, null), 'fiber'))).toBe('≥ 4 g');
  });

  test('progress is 1 only when the goal is met', () => {
    expect(getGoalProgress(24.99, 25)).toBeLessThan(1);
    expect(getGoalProgress(40, 25)).toBe(1);
  });
});
