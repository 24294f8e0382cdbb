import fc from 'fast-check';
import { listDates } from '../../src/helpers/date.helper';
import { describeGoalRing } from '../../src/helpers/goalRing.helper';
import { getDay } from '../../src/services/day.service';
import { saveGoals } from '../../src/services/goal.service';
import { getInsights } from '../../src/services/insights.service';
import { getReportSummary } from '../../src/services/report.service';
import { getWeek } from '../../src/services/week.service';
import { publishWidgetSnapshot } from '../../src/services/widget.service';
import { generateReport, WEEK } from '../share/report.support';
import { buildGoals, buildItem, createTestContext, logMeal } from '../support/diary.support';
import { createTestFormatter, normalizeSpaces } from '../support/formatter.support';

const formatter = createTestFormatter();

const value = fc.option(fc.nat(4000).map(hundredths => hundredths / 100));

const diary = fc.record({
  goals: fc.tuple(fc.integer({ min: 10, max: 90 }), fc.integer({ min: 5, max: 80 })),
  meals: fc.array(
    fc.record({
      date: fc.constantFrom(...listDates(WEEK)),
      labels: fc.array(fc.record({ protein: value, fiber: value, kcal: value }), {
        minLength: 1,
        maxLength: 3,
      }),
    }),
    { minLength: 1, maxLength: 12 },
  ),
});

/** Calls `check` with random diaries, and with each of their days as Today reads it. */
function checkDiaries(check) {
  return fc.assert(
    fc.asyncProperty(diary, async ({ goals, meals }) => {
      const context = createTestContext();
      await saveGoals(context, buildGoals(...goals));
      for (const { date, labels } of meals) {
        await logMeal(context, labels.map(buildItem), { date });
      }
      await check(context, await Promise.all(listDates(WEEK).map(date => getDay(context, date))));
    }),
    { seed: 7, numRuns: 25 },
  );
}

function getRingFigure({ totals, goals }, nutrient) {
  return describeGoalRing(formatter, totals, nutrient, goals[nutrient]).figure;
}

function formatRingGrams(day, nutrient) {
  const figure = getRingFigure(day, nutrient);
  return figure === '?' ? 'unknown' : normalizeSpaces(`${figure} g`);
}

test('Week has the days that Today has', async () => {
  await checkDiaries(async (context, days) => {
    expect((await getWeek(context, WEEK)).days).toEqual(days);
  });
});

test('the widget shows the figures of the rings', async () => {
  await checkDiaries(async (context, days) => {
    for (const day of days) {
      await publishWidgetSnapshot(context, day.date, formatter);

      expect(context.platform.widget.snapshots.at(-1).content).toMatchObject({
        proteinRing: { figure: getRingFigure(day, 'protein') },
        fiberRing: { figure: getRingFigure(day, 'fiber') },
      });
    }
  });
});

test('the PDF prints the figures of the rings', async () => {
  await checkDiaries(async (context, days) => {
    const { rows } = await generateReport(context);

    for (const day of days.filter(({ meals }) => meals.length > 0)) {
      const weekday = formatter.formatDate(day.date, 'weekday');
      const row = rows.find(([firstCell]) => firstCell?.startsWith(weekday));
      const [, , protein, fiber] = row.filter(cell => cell !== '✓');
      expect(protein).toBe(formatRingGrams(day, 'protein'));
      expect(fiber).toBe(formatRingGrams(day, 'fiber'));
    }
  });
});

test('Insights and the PDF have the averages and goal counts of the weekly review', async () => {
  await checkDiaries(async context => {
    const { summary } = await getWeek(context, WEEK);

    const { trend } = await getInsights(context, { range: WEEK, regionCode: 'US' });
    expect(trend.summary).toEqual(summary);
    expect(await getReportSummary(context, WEEK)).toEqual(summary);
  });
});
