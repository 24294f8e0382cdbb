import { listDates } from '../../src/helpers/date.helper';
import { saveGoals } from '../../src/services/goal.service';
import { buildGoals, buildItem, logMeal } from '../support/diary.support';
import { TEST_DATE_TIME } from '../support/platform.support';

/** Logs one meal with `labelValues` on each day from `start` to `end`, and returns the meals. */
export function logDays(context, start, end, labelValues = {}) {
  return Promise.all(
    listDates({ start, end }).map(date => logMeal(context, [buildItem(labelValues)], { date })),
  );
}

export async function saveGoalsOn(context, date, protein, fiber) {
  context.platform.clock.setNow(`${date}T08:00`);
  await saveGoals(context, buildGoals(protein, fiber));
  context.platform.clock.setNow(TEST_DATE_TIME);
}
