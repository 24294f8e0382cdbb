import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import { BACKUP_SCHEMA_VERSION } from '../constants/backup.constant';
import { FOOD_GROUPS, FOOD_KINDS, FOOD_SOURCES, NUTRIENTS } from '../constants/food.constant';
import { LANGUAGES } from '../constants/language.constant';
import { GOAL_RANGES } from '../constants/limits.constant';
import { LABEL_BASES, MEAL_PERIODS, SAVED_MEAL_KINDS } from '../constants/meal.constant';
import { THEME_CHOICES } from '../constants/theme.constant';
import { BASE_UNITS, PORTION_UNITS, UNITS, WEIGHT_UNITS } from '../constants/unit.constant';
import { parseName } from './name.rule';
import { validatePortionCount } from './savedMeal.rule';

const id = z.string().min(1);
const name = z.string().refine(text => !parseName(text).error);
const nutrientValue = z.number().nonnegative().nullable();
const nutrientValues = { protein: nutrientValue, fiber: nutrientValue, kcal: nutrientValue };
const foodRef = z.object({ kind: z.enum(FOOD_KINDS), id });
const amount = z.object({ quantity: z.number().positive(), unit: z.enum(UNITS) });
const item = z.object({ id, snapshotId: z.int(), ...amount.shape });

/** Timestamps are compared as text, so each one is rewritten in UTC with milliseconds. */
const timestamp = z.iso.datetime({ offset: true }).transform(text => new Date(text).toISOString());

/** The name becomes part of a path, so it has no separator and no leading dot. */
const coverFileName = z.string().regex(/^[\w-]{1,64}\.jpg$/);

const goals = z.object({
  protein: z.number().min(GOAL_RANGES.protein.min).max(GOAL_RANGES.protein.max),
  fiber: z.number().min(GOAL_RANGES.fiber.min).max(GOAL_RANGES.fiber.max),
  proteinSource: z.string().nullable(),
  fiberSource: z.string().nullable(),
});

const food = z.object({
  ref: foodRef,
  names: z.object({ en: z.string().min(1) }).catchall(z.string()),
  source: z.enum(FOOD_SOURCES),
  group: z.enum(FOOD_GROUPS),
  baseUnit: z.enum(BASE_UNITS),
  nutrients: z.object({ ...nutrientValues, lowerBounds: z.array(z.enum(NUTRIENTS)) }),
  portions: z.array(z.object({ unit: z.enum(PORTION_UNITS), size: z.number().positive() })),
  defaultAmount: amount,
});

const meal = z.object({
  id,
  date: z.iso.date(),
  minuteOfDay: z.int().nonnegative().lt(minutesInDay).nullable(),
  period: z.enum(MEAL_PERIODS),
  name: name.nullable(),
  items: z.array(item).min(1),
  sourceSavedMealId: id.nullable(),
  servings: z.number().positive(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const savedMeal = z.object({
  id,
  kind: z.enum(SAVED_MEAL_KINDS),
  name,
  items: z.array(item).min(1),
  portions: z.number().refine(portionCount => !validatePortionCount(portionCount)),
  folderId: id.nullable(),
  tags: z.array(name),
  coverFileName: coverFileName.nullable(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const labelFood = z.object({
  id,
  name,
  basis: z.enum(LABEL_BASES),
  servingGrams: z.number().positive().nullable(),
  ...nutrientValues,
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const recordSchemas = { food, amount, meal, savedMeal };

export const backupHeaderSchema = z.object({ schemaVersion: z.int().positive() });

/** Checks each value on its own. Other keys, such as a meal's `totals`, are dropped. */
export const backupFileSchema = z.object({
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: timestamp,
  goals: goals.nullable(),
  goalHistory: z.array(goals.extend({ effectiveFrom: z.iso.date(), updatedAt: timestamp })),
  settings: z.object({
    language: z.enum(LANGUAGES).nullable(),
    unit: z.enum(WEIGHT_UNITS),
    theme: z.enum(THEME_CHOICES),
  }),
  reviewUnlock: z.object({ weekStart: z.iso.date(), unlockedFree: z.boolean() }).nullable(),
  meals: z.array(meal),
  savedMeals: z.array(savedMeal),
  labelFoods: z.array(labelFood),
  folders: z.array(z.object({ id, name, updatedAt: timestamp })),
  recents: z.array(z.object({ foodRef, amount, usedAt: timestamp })),
  foodSnapshots: z.array(z.object({ id: z.int(), food })),
  covers: z.array(z.object({ fileName: coverFileName, base64: z.base64() })),
});

export type BackupFile = z.infer<typeof backupFileSchema>;
export type BackupFileItem = z.infer<typeof item>;
