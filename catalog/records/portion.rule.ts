import { minBy, round, uniqBy } from 'es-toolkit';
import type { Amount, Food, Portion, PortionUnit } from '../../src/types/food.type';
import type { CatalogGroup, TablePortion, TableRecord } from '../catalog.type';
import { IGNORED_PORTION_PATTERN, PORTION_PATTERNS } from './portion.data';

/** A serving and the portions of a drink come on top of these. */
const MAX_TABLE_PORTION_COUNT = 4;
const MAX_PORTION_GRAMS = 2000;
const MAX_DEFAULT_GRAMS = 500;

const ML_PER_CUP = 236.588;
const VOLUMES: [description: RegExp, ml: number][] = [
  [/^ml$/, 1],
  [/^decilitre/, 100],
  [/^fl oz(?!.*with ice)/, 29.5735],
  [/^cup/, ML_PER_CUP],
];

/** In g per ml. A drink whose table gives no volume is taken to be as dense as water. */
const WATER_DENSITY = 1;

/** A lower density belongs to the powder that the drink is made from. */
const MIN_DENSITY = 0.65;

const DRINK_SERVINGS: Partial<Record<CatalogGroup, { unit: PortionUnit; ml: number } | null>> = {
  milks: { unit: 'glass', ml: 250 },
  drinks: { unit: 'glass', ml: 250 },
  juices: { unit: 'glass', ml: 200 },
  hotDrinks: { unit: 'cup', ml: ML_PER_CUP },
  alcohol: null,
};

const CONCENTRATE_PATTERN =
  /powder|\b(dried|dry|mix|instant|ground|condensed|evaporated|syrup|undiluted|dehydrated|leaf)\b|(?<!from )concentrate/i;
const PREPARED_PATTERN =
  /\b(prepared|diluted|made up|ready.to.drink|brewed)|(?<!not )reconstituted/i;

const DEFAULT_UNITS: PortionUnit[] = [
  'serving',
  'glass',
  'medium',
  'piece',
  'slice',
  'fillet',
  'chop',
  'patty',
  'steak',
  'bar',
  'cup',
  'sachet',
  'jar',
  'scoop',
];

/** The default weight in groups that are eaten in small amounts. Other groups have 100 g. */
const SMALL_DEFAULT_GRAMS: Partial<Record<CatalogGroup, number>> = {
  spices: 2,
  fats: 10,
  sauces: 20,
  cheese: 30,
  nuts: 30,
  snacks: 30,
  supplements: 30,
  sweets: 30,
};

export function convertPortions(
  record: TableRecord,
  group: CatalogGroup,
): Pick<Food, 'portions' | 'defaultAmount'> {
  if (record.baseUnit === 'ml') {
    return { portions: [{ unit: 'ml', size: 1 }], defaultAmount: { quantity: 100, unit: 'ml' } };
  }

  const tablePortions = uniqBy(record.portions.flatMap(convertPortion), ({ unit }) => unit);
  const leadingPortions = tablePortions.slice(0, MAX_TABLE_PORTION_COUNT);
  const usualAmount = findUsualAmount(leadingPortions, record.usualGrams);
  const serving: Portion[] =
    record.usualGrams && !usualAmount
      ? [{ unit: 'serving', size: record.usualGrams }]
      : tablePortions.filter(({ unit }) => unit === 'serving');
  const drinkPortions = isDrink(record, group) ? createDrinkPortions(record, group) : [];

  const portions = uniqBy([...serving, ...leadingPortions, ...drinkPortions], ({ unit }) => unit);
  return {
    portions: portions.map(({ unit, size }) => ({ unit, size: round(size, size < 10 ? 2 : 1) })),
    defaultAmount: usualAmount ?? chooseDefaultAmount(portions, group),
  };
}

function convertPortion({ description, grams }: TablePortion): Portion[] {
  const text = description.toLowerCase();
  if (grams < 0.1 || grams > MAX_PORTION_GRAMS || IGNORED_PORTION_PATTERN.test(text)) {
    return [];
  }
  if (text === 'decilitre') {
    return [{ unit: 'cup', size: (grams * ML_PER_CUP) / 100 }];
  }

  const firstClause = text.replace(/ ?[,(].*/, '');
  const unit = PORTION_PATTERNS.find(([pattern]) => pattern.test(firstClause))?.[1];
  return unit ? [{ unit, size: grams }] : [];
}

/** Expresses `usualGrams` as a simple quantity of one of the `portions`, to within 5%. */
function findUsualAmount(portions: Portion[], usualGrams?: number): Amount | undefined {
  if (usualGrams === undefined) {
    return undefined;
  }
  const [amount] = [1, 2, 0.5, 3].flatMap(quantity =>
    portions
      .filter(({ size }) => Math.abs(quantity * size - usualGrams) <= 0.05 * usualGrams)
      .map(({ unit }) => ({ quantity, unit })),
  );
  return amount;
}

function isDrink({ names }: TableRecord, group: CatalogGroup): boolean {
  const isConcentrate = CONCENTRATE_PATTERN.test(names.en) && !PREPARED_PATTERN.test(names.en);
  return group === 'alcohol' || (group in DRINK_SERVINGS && !isConcentrate);
}

function createDrinkPortions(record: TableRecord, group: CatalogGroup): Portion[] {
  const densities = VOLUMES.flatMap(([pattern, ml]) =>
    record.portions
      .filter(portion => pattern.test(portion.description))
      .map(({ grams }) => grams / ml),
  );
  const density = densities.find(value => value >= MIN_DENSITY) ?? WATER_DENSITY;
  const serving = DRINK_SERVINGS[group];
  const milliliter: Portion = { unit: 'ml', size: density };
  return serving ? [{ unit: serving.unit, size: serving.ml * density }, milliliter] : [milliliter];
}

function chooseDefaultAmount(portions: Portion[], group: CatalogGroup): Amount {
  const smallGrams = SMALL_DEFAULT_GRAMS[group];
  const units: PortionUnit[] = smallGrams
    ? [...DEFAULT_UNITS.filter(unit => unit !== 'cup'), group === 'spices' ? 'tsp' : 'tbsp']
    : DEFAULT_UNITS;
  const portion = minBy(
    portions.filter(({ unit, size }) => units.includes(unit) && size <= MAX_DEFAULT_GRAMS),
    ({ unit }) => units.indexOf(unit),
  );
  if (portion) {
    return { quantity: 1, unit: portion.unit };
  }

  const hasVolume = portions.some(({ unit }) => unit === 'ml');
  return { quantity: smallGrams ?? 100, unit: hasVolume ? 'ml' : 'g' };
}
