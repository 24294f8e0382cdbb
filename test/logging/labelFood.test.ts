import { getGrams, getItemNutrients, listUnits } from '../../src/rules/amount.rule';
import { parseLabelForm } from '../../src/rules/labelForm.rule';
import { buildItem } from '../support/diary.support';
import { createTestFormatter } from '../support/formatter.support';

const BLANK_FORM = {
  name: 'Quark',
  basis: 'per100g',
  servingGrams: '',
  protein: '',
  fiber: '',
  kcal: '',
};

const parseForm = fields => parseLabelForm({ ...BLANK_FORM, ...fields });

describe('the label form', () => {
  test('keeps a blank value unknown and a typed zero as zero', () => {
    expect(parseForm({ protein: '0' }).value).toMatchObject({
      protein: 0,
      fiber: null,
      kcal: null,
    });
  });

  test.each([
    [{ protein: '120' }, 'protein', 'nutrientExceedsWeight'],
    [{ protein: '60', fiber: '60' }, 'fiber', 'nutrientSumExceedsWeight'],
    [{ basis: 'serving', servingGrams: '0' }, 'servingGrams', 'amountNotPositive'],
    [{ basis: 'serving', servingGrams: '30', protein: '31' }, 'protein', 'nutrientExceedsWeight'],
    [{ name: '  ' }, 'name', 'nameRequired'],
    [{ name: 'x'.repeat(61) }, 'name', 'nameTooLong'],
  ])('refuses %j beside its field', (fields, field, expectedCode) => {
    expect(parseForm(fields).errors[field].code).toBe(expectedCode);
  });

  test('asks whether 1,500 kcal per 100 g is kJ', () => {
    const { errors } = parseForm({ kcal: '1500' });
    expect(createTestFormatter().formatInputError(errors.kcal)).toContain('Is this kJ?');
  });

  test('counts an emoji as one character of a name', () => {
    expect(parseForm({ name: '🥣'.repeat(60) }).value.name).toBe('🥣'.repeat(60));
  });
});

describe('a label food', () => {
  test('with a serving weight scales by weight', () => {
    const { food } = buildItem({ basis: 'serving', servingGrams: 40, protein: 8 });
    expect(getItemNutrients({ food, amount: { quantity: 60, unit: 'g' } }).protein).toBeCloseTo(12);
  });

  test('without a serving weight is logged in servings only', () => {
    const { food } = buildItem({ basis: 'serving', protein: 20 });
    const item = { food, amount: { quantity: 1.5, unit: 'serving' } };
    expect(listUnits(food)).toEqual(['serving']);
    expect(getItemNutrients(item).protein).toBe(30);
    expect(getGrams(item)).toBeNull();
  });

  test('per 100 ml is logged in ml only', () => {
    const { food } = buildItem({ basis: 'per100ml', protein: 3.4 });
    expect(listUnits(food)).toEqual(['ml']);
    expect(getItemNutrients({ food, amount: { quantity: 250, unit: 'ml' } }).protein).toBe(8.5);
  });
});
