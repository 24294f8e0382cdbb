import { FIBER_REFERENCES, PROTEIN_REFERENCES } from '../../src/data/intake.data';
import { isInGoalRange } from '../../src/rules/goal.rule';
import { isCitationId, suggestFiber, suggestProtein } from '../../src/rules/intake.rule';

function getProteinResult(weightText, gramsPerKg, weightUnit = 'kg') {
  const reference = PROTEIN_REFERENCES.find(candidate => candidate.gramsPerKg === gramsPerKg);
  return suggestProtein({ reference, weightText, weightUnit });
}

function getFiberSuggestion(referenceId, input = {}) {
  const reference = FIBER_REFERENCES.find(({ id }) => id === referenceId);
  return suggestFiber({ reference, sex: null, ageBand: null, maternalStage: 'none', ...input });
}

describe('a protein suggestion', () => {
  test.each([
    [0.8, 56, 'iom2005'],
    [1.2, 84, 'protAge2013'],
    [1.6, 112, 'morton2018'],
  ])('for 70 kg at %d is %d g, and holds only that and the id %s', (factor, grams, source) => {
    expect(getProteinResult('70', factor).value).toEqual({ nutrient: 'protein', grams, source });
  });

  test.each([
    ['70.4', 84],
    ['70.5', 85],
    ['71.25', 86],
  ])('for %s kg at 1.2 rounds to %d g', (weightText, expectedGrams) => {
    expect(getProteinResult(weightText, 1.2).value.grams).toBe(expectedGrams);
  });

  test.each(['70,5', ' 70.5 ', '70½', '70,5 Kilo'])('reads "%s" as 70.5 kg', weightText => {
    expect(getProteinResult(weightText, 1.6).value.grams).toBe(113);
  });

  test('converts pounds', () => {
    expect(getProteinResult('154', 1.2, 'lb').value.grams).toBe(84);
  });

  test('prefers a typed unit to the selected one', () => {
    expect(getProteinResult('154 lbs', 1.2, 'kg').value.grams).toBe(84);
  });

  test.each([
    ['', 'numberRequired'],
    ['heavy', 'notANumber'],
    ['-70', 'negativeNumber'],
    ['11 stone', 'unexpectedUnit'],
  ])('refuses the weight "%s" with %s', (weightText, expectedCode) => {
    expect(getProteinResult(weightText, 1.2).error.code).toBe(expectedCode);
  });

  test.each([
    ['200', 1.6],
    ['11', 0.8],
    ['0', 1.2],
  ])('for %s kg at %d is outside the range of a goal', (weightText, factor) => {
    expect(isInGoalRange(getProteinResult(weightText, factor).value)).toBe(false);
  });

  test.each([
    ['250', 1.2],
    ['12.5', 0.8],
  ])('for %s kg at %d is on a limit of the range, and allowed', (weightText, factor) => {
    expect(isInGoalRange(getProteinResult(weightText, factor).value)).toBe(true);
  });
});

describe('a fiber suggestion', () => {
  test.each([
    ['european', 'efsa2010'],
    ['who', 'who2023'],
  ])('from the %s reference is 25 g and needs no sex or age', (referenceId, source) => {
    expect(getFiberSuggestion(referenceId)).toEqual({ nutrient: 'fiber', grams: 25, source });
  });

  test.each([
    ['male', 'upTo50', 'none', 38],
    ['male', 'over50', 'none', 30],
    ['female', 'upTo50', 'none', 25],
    ['female', 'over50', 'none', 21],
    ['female', 'upTo50', 'pregnant', 28],
    ['female', 'upTo50', 'breastfeeding', 29],
  ])(
    'from the US reference for %s, %s, %s is %d g, under one citation id',
    (sex, ageBand, maternalStage, grams) => {
      const suggestion = getFiberSuggestion('us', { sex, ageBand, maternalStage });

      expect(suggestion).toEqual({ nutrient: 'fiber', grams, source: 'iom2005' });
    },
  );

  test.each([{ sex: 'female' }, { ageBand: 'over50' }])(
    'from the US reference is not made from %j alone',
    input => {
      expect(getFiberSuggestion('us', input)).toBeNull();
    },
  );

  test('ignores a pregnancy that was selected before the sex changed', () => {
    const input = { sex: 'male', ageBand: 'upTo50', maternalStage: 'pregnant' };

    expect(getFiberSuggestion('us', input).grams).toBe(38);
  });
});

test.each([null, 'unknown2030', 'constructor'])('the source %p has no citation', source => {
  expect(isCitationId(source)).toBe(false);
});
