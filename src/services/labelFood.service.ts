import { convertLabelToFood } from '../rules/labelFood.rule';
import { validateLabel } from '../rules/labelForm.rule';
import { parseName } from '../rules/name.rule';
import {
  deleteLabelFoods,
  findLabelFoods,
  selectLabelFoods,
  upsertLabelFoods,
} from '../storage/labelFood.storage';
import type { Food } from '../types/food.type';
import type { LabelFood, LabelValues } from '../types/labelFood.type';
import type { ServiceContext } from './context.service';
import { pinUserFood } from './userFood.service';
import { assertValid } from './validation.service';

export function listLabelFoods({ diary }: ServiceContext): Promise<LabelFood[]> {
  return diary.read(selectLabelFoods);
}

/** Inserts or updates the label food with `label.id`, and resolves to it as a loggable food. */
export function saveLabelFood(
  { diary, platform }: ServiceContext,
  label: LabelValues & { id: string },
): Promise<Food> {
  return diary.write(async sql => {
    assertValid(parseName(label.name).error);
    Object.values(validateLabel(label)).forEach(assertValid);
    const updatedAt = platform.clock.getNow().toISOString();
    const [stored] = await findLabelFoods(sql, [label.id]);
    const labelFood = { ...label, createdAt: stored?.createdAt ?? updatedAt, updatedAt };
    await upsertLabelFoods(sql, [labelFood]);
    return convertLabelToFood(labelFood);
  });
}

export function removeLabelFood({ diary }: ServiceContext, id: string): Promise<void> {
  return diary.write(async sql => {
    await pinUserFood(sql, { kind: 'label', id });
    await deleteLabelFoods(sql, [id]);
  });
}

/** Undoes `removeLabelFood`. */
export function restoreLabelFood({ diary }: ServiceContext, labelFood: LabelFood): Promise<void> {
  return diary.write(sql => upsertLabelFoods(sql, [labelFood]));
}
