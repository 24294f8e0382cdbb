import type { CATALOG_GROUPS } from '../src/constants/food.constant';
import type { Food } from '../src/types/food.type';
import type { Language, LocalizedText } from '../src/types/language.type';
import type { Nutrients } from '../src/types/nutrient.type';
import type { TermLanguage } from '../src/types/search.type';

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
  language: TermLanguage;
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

export interface EverydayFood {
  food: Food;
  /** From 1, a staple, to 5, a niche food. */
  rank: number;
  isReadyToEat: boolean;
  /** The display name, then the aliases. */
  phrases: Record<Language, string[]>;
}

/** One food of the database. It is a table record, an everyday food, or both. */
export interface CatalogEntry {
  /** The row id, which also orders equally good matches. It changes from build to build. */
  foodNumber: number;
  food: Food;
  record?: TableRecord;
  everyday?: EverydayFood;
}

export interface CatalogManifest {
  /** A hash of the content, short enough for a file name. */
  version: string;
  sha256: string;
  byteCount: number;
  foodCount: number;
  /** Whether the catalog holds only the everyday foods and SR28. */
  isStarter: boolean;
}
