import type { CATALOG_GROUPS } from '../src/constants/food.constant';
import type { Language, LocalizedText } from '../src/types/language.type';
import type { Nutrients } from '../src/types/nutrient.type';

export type TableId = 'sr28' | 'fndds' | 'ciqual' | 'swiss' | 'uk' | 'fineli';

export type CatalogGroup = (typeof CATALOG_GROUPS)[number];

export interface TablePortion {
  /** The table's own wording, without the leading quantity. */
  description: string;
  /** The weight of one unit. */
  grams: number;
}

/** A name that finds a food but is not displayed. */
export interface Alias {
  language: Language | 'fi';
  text: string;
}

/** One row of a composition table, as its publisher words it. */
export interface TableRecord {
  /** The table's id and the record's code, such as `sr28:16070`. Diaries store it. */
  id: string;
  table: TableId;
  names: LocalizedText;
  aliases: Alias[];
  /** The table's own category code or name. */
  category: string;
  baseUnit: 'g' | 'ml';
  /** Per 100 of `baseUnit`. */
  nutrients: Nutrients;
  portions: TablePortion[];
  /** The amount usually eaten at once, where the table states one. */
  usualGrams?: number;
}
