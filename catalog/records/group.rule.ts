import { maxBy } from 'es-toolkit';
import { CATALOG_GROUPS } from '../../src/constants/food.constant';
import type { CatalogGroup, TableId, TableRecord } from '../catalog.type';
import { CATEGORY_PREFIXES } from './category.data';

/** Divides the categories that span several groups by English name. The first match applies. */
const REFINEMENTS: [from: CatalogGroup[], name: RegExp, to: CatalogGroup][] = [
  [['dairy'], /^eggs?\b/i, 'eggs'],
  [['dairy'], /^(cream )?cheese\b/i, 'cheese'],
  [['dairy'], /^(butter)?milk(,| shake)|^kefir/i, 'milks'],
  [['dairy'], /^ice cream/i, 'sweets'],
  [
    ['legumes', 'drinks', 'juices'],
    /soymilk|^silk (?!.*yogurt)|(almond|oat|rice|soya?) (milk|drink)/i,
    'milks',
  ],
  [
    ['legumes'],
    /tofu|tempeh|meatless|veggie|vegetarian|morningstar|worthington|loma linda|gardenburger/i,
    'plantProteins',
  ],
  [['legumes'], /^peanut/i, 'nuts'],
  [['fats'], /dressing|mayonnaise/i, 'sauces'],
  [['soups'], /^(?!.*soup).*(sauce|gravy|salsa|\bdip\b|prego)/i, 'sauces'],
  [['fruits', 'vegetables', 'drinks'], /^[^,]*(?<! in) (juice|nectar|smoothie)\b/i, 'juices'],
  [['vegetables'], /^(sweet )?potato(?! leaves)/i, 'potatoes'],
  [['drinks'], /^alcoholic/i, 'alcohol'],
  [['drinks'], /\b(coffee|tea|cocoa)\b/i, 'hotDrinks'],
  [['pastries'], /^(bread|bagels?|rolls|english muffins?|tortillas?)\b/i, 'breads'],
  [['pastries'], /^(?!.*(crust|graham)).*cracker/i, 'snacks'],
  [['grains'], /pasta|noodle|macaroni|spaghetti|gnocchi/i, 'pasta'],
  [['dishes', 'grains'], /pizza(?! hut)/i, 'pizza'],
  [['dishes'], /sandwich|burger(?! king)|burrito|\btaco\b(?! bell)/i, 'sandwiches'],
  [['dishes'], /\bsalad\b/i, 'salads'],
  [['meat'], /^(chicken|turkey|duck|goose)\b/i, 'poultry'],
  [['other'], /^fish\b/i, 'seafood'],
];

export function getRecordGroup({ table, category, names }: TableRecord): CatalogGroup {
  // A Swiss record can have several categories, each written as "category/subcategory".
  const [mainCategory = '', subcategory = ''] = category.replace(/;.*/, '').split('/');
  const group = findGroup(table, subcategory) ?? findGroup(table, mainCategory) ?? 'other';
  const refinement = REFINEMENTS.find(
    ([from, name]) => from.includes(group) && name.test(names.en),
  );
  return refinement?.[2] ?? group;
}

function findGroup(table: TableId, category: string): CatalogGroup | undefined {
  const matches = CATALOG_GROUPS.flatMap(group => {
    const prefixes = CATEGORY_PREFIXES[table][group]?.split('|') ?? [];
    return prefixes
      .filter(prefix => category.startsWith(prefix))
      .map(prefix => ({ group, prefix }));
  });
  return maxBy(matches, match => match.prefix.length)?.group;
}
