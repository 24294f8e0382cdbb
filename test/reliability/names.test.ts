import { flattenObject } from 'es-toolkit';
import { LANGUAGES } from '../../src/constants/language.constant';
import { i18n } from '../../src/locales/i18n';
import { createItems } from '../../src/rules/meal.rule';
import { createSavedMeal } from '../../src/rules/savedMeal.rule';
import { createServiceContext } from '../../src/services/context.service';
import { loadDraft, persistDraft } from '../../src/services/draft.service';
import { createFolder } from '../../src/services/folder.service';
import { getInsights } from '../../src/services/insights.service';
import { saveLabelFood } from '../../src/services/labelFood.service';
import { quickLog } from '../../src/services/quickLog.service';
import { updateSavedMeal } from '../../src/services/savedMeal.service';
import { readRecords } from '../support/backup.support';
import { buildLabel, createTestContext, TODAY } from '../support/diary.support';

const NAMES = [
  `"Tom's" \\ stew`,
  '<b>Fish &amp; chips</b>',
  "'); DROP TABLE meals;--",
  '{{x}} {{name}} {{count}} {{- name}}',
  '$t(x) $t(common.today)',
  "$& $1 $$ $' %s",
  '__proto__',
  '👩‍🍳 🇧🇷',
  'شوربة عدس',
  '007',
];

describe.each(NAMES)('the name %s', name => {
  let context;
  let favorite;

  beforeEach(async () => {
    context = createTestContext();
    const food = await saveLabelFood(context, buildLabel({ id: 'label-1', name }));
    const items = createItems([{ food, amount: food.defaultAmount }]);
    favorite = { ...createSavedMeal('favorite', new Date(0)), name, items, tags: [name] };
    await updateSavedMeal(context, favorite);
    await createFolder(context, { name });
    await quickLog(context, {
      kind: 'favorite',
      date: TODAY,
      savedMealId: favorite.id,
      servings: 1,
    });
  });

  test('is unchanged in every kind of record after a restart', async () => {
    expect(await readRecords(createServiceContext(context.platform))).toMatchObject({
      meals: [{ name, items: [{ food: { names: { en: name } } }] }],
      savedMeals: [{ name, tags: [name] }],
      labelFoods: [{ name }],
      folders: [{ name }],
    });
  });

  test('is unchanged in a stored draft', async () => {
    await persistDraft(context, { kind: 'savedMeal', record: favorite, isNew: false });

    expect(await loadDraft(context)).toMatchObject({ record: favorite });
  });

  test('is unchanged in the top foods and meals', async () => {
    const range = { start: TODAY, end: TODAY };

    const { rankings } = await getInsights(context, { range, regionCode: 'US' });

    expect(rankings.protein).toMatchObject({
      foods: [{ food: { names: { en: name } } }],
      meals: [{ meal: { name } }],
    });
  });

  test('is unchanged in every message and screen-reader label of every language', () => {
    for (const language of LANGUAGES) {
      const templates = flattenObject(i18n.getResourceBundle(language, 'translation'));
      const keys = Object.keys(templates).filter(key => templates[key].includes('{{name}}'));

      expect(keys).toContain('meal.logged');
      for (const key of keys) {
        const placeholders = templates[key].match(/(?<={{)\w+/g);
        const values = Object.fromEntries(placeholders.map(placeholder => [placeholder, 2]));
        expect(i18n.getFixedT(language)(key, { ...values, name })).toContain(name);
      }
    }
  });
});
