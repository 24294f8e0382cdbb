import type { SourceTable } from '../types/food.type';

export interface FoodTableCredit {
  /** The prefix of the ids of the table's foods. */
  id: string;
  source: SourceTable;
  name: string;
  publisher: string;
  edition: string;
  /** `license` names the terms; the other two are worded by the screen, in the user's language. */
  terms: { kind: 'publicDomain' } | { kind: 'freeWithCredit' } | { kind: 'license'; name: string };
  url: string;
}

export const FOOD_TABLE_CREDITS: FoodTableCredit[] = [
  {
    id: 'sr28',
    source: 'usda',
    name: 'USDA National Nutrient Database for Standard Reference',
    publisher: 'U.S. Department of Agriculture, Agricultural Research Service',
    edition: 'SR28',
    terms: { kind: 'publicDomain' },
    url: 'https://www.ars.usda.gov',
  },
  {
    id: 'fndds',
    source: 'usda',
    name: 'USDA Food and Nutrient Database for Dietary Studies',
    publisher: 'U.S. Department of Agriculture, Agricultural Research Service',
    edition: 'FNDDS 2021–2023',
    terms: { kind: 'publicDomain' },
    url: 'https://www.ars.usda.gov',
  },
  {
    id: 'ciqual',
    source: 'ciqual',
    name: 'Table de composition nutritionnelle des aliments Ciqual',
    publisher: 'Anses',
    edition: 'Ciqual 2025',
    terms: { kind: 'license', name: 'Licence Ouverte Etalab 2.0' },
    url: 'https://ciqual.anses.fr',
  },
  {
    id: 'swiss',
    source: 'swiss',
    name: 'Swiss Food Composition Database',
    publisher: 'Federal Food Safety and Veterinary Office (FSVO)',
    edition: 'V7.0, 2025',
    terms: { kind: 'freeWithCredit' },
    url: 'https://naehrwertdaten.ch',
  },
  {
    id: 'uk',
    source: 'uk',
    name: 'McCance and Widdowson’s Composition of Foods Integrated Dataset',
    publisher: 'Public Health England',
    edition: 'CoFID 2021',
    terms: { kind: 'license', name: 'Open Government Licence v3.0' },
    url: 'https://www.gov.uk/government/publications/composition-of-foods-integrated-dataset-cofid',
  },
  {
    id: 'fineli',
    source: 'finnish',
    name: 'Fineli',
    publisher: 'Finnish Institute for Health and Welfare (THL)',
    edition: 'Fineli 20',
    terms: { kind: 'license', name: 'CC BY 4.0' },
    url: 'https://fineli.fi',
  },
];
