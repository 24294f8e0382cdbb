import { parseGoalForm } from '../../src/rules/goalForm.rule';
import { buildGoals } from '../support/diary.support';

test('goals are read with a decimal comma or a unit', () => {
  expect(parseGoalForm(buildGoals('84,5', '30 g')).value).toEqual(buildGoals(84.5, 30));
});

test.each([
  [10, 5],
  [300, 80],
])('the limits of %d g protein and %d g fiber are valid goals', (protein, fiber) => {
  const form = buildGoals(String(protein), String(fiber));

  expect(parseGoalForm(form).value).toEqual(buildGoals(protein, fiber));
});

test.each([
  ['9.9', '4.9'],
  ['300.1', '80.1'],
])('%s g protein and %s g fiber are refused, each with its range', (protein, fiber) => {
  expect(parseGoalForm(buildGoals(protein, fiber)).errors).toEqual({
    protein: { code: 'outOfRange', parameters: { min: 10, max: 300 } },
    fiber: { code: 'outOfRange', parameters: { min: 5, max: 80 } },
  });
});

test('a blank goal is reported as missing, not as zero', () => {
  expect(parseGoalForm(buildGoals('84', '')).errors).toEqual({ fiber: { code: 'numberRequired' } });
});
