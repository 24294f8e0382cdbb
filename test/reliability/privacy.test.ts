import { getDay } from '../../src/services/day.service';
import { removeMeal, saveMeal } from '../../src/services/meal.service';
import { callService } from '../../src/store/base.api';
import { exportBackupText } from '../support/backup.support';
import { buildItem, createTestContext, logMeal, TODAY } from '../support/diary.support';

const NAME = 'Tiramisu';

let context;
let meal;

beforeEach(async () => {
  context = createTestContext();
  meal = await logMeal(context, [buildItem({ id: 'label-1', name: NAME })], { name: NAME });
});

test('an export holds neither the name nor the food snapshot of a deleted meal', async () => {
  expect(await exportBackupText(context)).toContain(NAME);

  await removeMeal(context, meal.id);

  expect(await exportBackupText(context)).not.toContain(NAME);
});

test('the failure of a statement does not quote its values', async () => {
  const { error } = await callService(saveMeal)({ ...meal, servings: NAME }, { extra: context });

  expect(error.message).toContain('SQLITE_CONSTRAINT');
  expect(JSON.stringify(error)).not.toContain(NAME);
});

test('the failure to decode a row does not quote it', async () => {
  await context.diary.write(sql => sql.execute('UPDATE food_snapshots SET food = ?', [NAME]));

  const { error } = await callService(getDay)(TODAY, { extra: context });

  expect(error.message).toContain('invalid JSON');
  expect(JSON.stringify(error)).not.toContain(NAME);
});
