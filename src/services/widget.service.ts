import { pick } from 'es-toolkit';
import { GOAL_NUTRIENTS } from '../constants/food.constant';
import type { Formatter } from '../helpers/format.helper';
import { describeGoalRing } from '../helpers/goalRing.helper';
import { getTotals } from '../rules/amount.rule';
import type { DateKey } from '../types/date.type';
import type { Goals } from '../types/goal.type';
import type { Nutrients } from '../types/nutrient.type';
import type { WidgetContent } from '../types/widget.type';
import type { ServiceContext } from './context.service';
import { getDay } from './day.service';

const RING_KEYS = ['label', 'figure', 'caption', 'progress'] as const;

function buildContent(formatter: Formatter, totals: Nutrients, goals: Goals | null): WidgetContent {
  const { t } = formatter;
  const proteinRing = describeGoalRing(formatter, totals, 'protein', goals?.protein);
  const fiberRing = describeGoalRing(formatter, totals, 'fiber', goals?.fiber);

  return {
    title: t('widget.title'),
    proteinRing: pick(proteinRing, RING_KEYS),
    fiberRing: pick(fiberRing, RING_KEYS),
    noGoalsText: goals ? null : t('widget.setGoals'),
    accessibilityLabel: t(goals ? 'widget.description' : 'widget.descriptionWithoutGoals', {
      protein: proteinRing.accessibilityLabel,
      fiber: fiberRing.accessibilityLabel,
    }),
  };
}

export async function publishWidgetSnapshot(
  context: ServiceContext,
  date: DateKey,
  formatter: Formatter,
): Promise<void> {
  const { totals, goals } = await getDay(context, date);

  await context.platform.widget.writeSnapshot({
    date,
    protein: totals.protein,
    fiber: totals.fiber,
    // A goal's source stays out: together with the goal it reveals the body weight.
    goals: goals && pick(goals, GOAL_NUTRIENTS),
    content: buildContent(formatter, totals, goals),
    zeroContent: buildContent(formatter, getTotals([]), goals),
  });
}
