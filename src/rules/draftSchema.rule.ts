import { z } from 'zod';
import type { Draft } from '../types/draft.type';
import { hasUnit } from './amount.rule';
import { recordSchemas } from './backupSchema.rule';

const { food, amount, meal, savedMeal } = recordSchemas;

const items = z.array(
  z.object({ id: z.string(), food, amount }).refine(item => hasUnit(item.food, item.amount.unit)),
);

/** Unlike a stored record, a draft may have no items, and any name or portion count. */
const draftSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('meal'), isNew: z.boolean(), record: meal.extend({ items }) }),
  z.object({
    kind: z.literal('savedMeal'),
    isNew: z.boolean(),
    record: savedMeal.extend({ items, name: z.string(), portions: z.number() }),
  }),
]);

export function isDraft(value: unknown): value is Draft {
  return draftSchema.safeParse(value).success;
}
