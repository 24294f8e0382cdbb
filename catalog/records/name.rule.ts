import { upperFirst } from 'es-toolkit';
import type { TableId } from '../catalog.type';

type Replacement = [pattern: RegExp, replacement: string];

const ACRONYMS = new Set('ABV AOP ARA BBQ BLT DHA IGP KFC MG PDO UHT UK US USA'.split(' '));

const TABLE_REPLACEMENTS: Record<TableId, Replacement[]> = {
  sr28: [
    [/^Beverages, carbonated/i, 'Carbonated drink'],
    [/^(Alcoholic beverages?|Beverages|Crustaceans|Fish|Game meat|Mollusks), /i, ''],
    [/^(Nuts|Seeds|Snacks|Spices), (?!formulated)/, ''],
    [/^Cereals ready-to-eat,/, 'Cereal,'],
    [/^Babyfood/, 'Baby food'],
    [/^(Fast food|Restaurant)s?, (.+)/i, '$2 ($1)'],
    [/\(includes [^)]*\)|USDA( Commodity,?)?/gi, ''],
    [/\. Not manufactured anymore\.|, not specified|, NFSMI Recipe.*/, ''],
    [
      /, (broilers? or fryers|variety meats and by-products|mixed species|all grades|all classes)/g,
      '',
    ],
    [/, (mature seeds|year round average|all commercial varieties|single brand)/g, ''],
    [/composite of trimmed (retail )?cuts/, 'mixed cuts'],
    [/\bseparable /g, ''],
    [/solids and liquids?/, 'with liquid'],
    [/drained solids/, 'drained'],
    [/(home-)?prepared[ -]from[ -]recipe/, 'homemade'],
    [/commercially prepared/, 'store-bought'],
    [
      /cooked, (?=(boiled|braised|broiled|roasted|grilled|fried|pan-|baked|steamed|stewed|simmered))/,
      '',
    ],
    [/KELLOGG, (?=KELLOGG)/, ''],
    [/ -- /g, ', '],
    [/\bw\/o /g, 'without '],
    [/\bw\/ ?/g, 'with '],
  ],
  fndds: [
    [/^Fish, (?!NS |NFS|raw|cake|stick|white|noodles|tofu|\w+ed\b)/, ''],
    [/, NS as to (light, heavy, or half and half|fresh, smoked or cured)/, ''],
    [/,? NS as to [^,;]*/g, ''],
    [/ including carrots, broccoli,? and\/or dark[- ]green leafy/, ' (with carrots or greens)'],
    [/ excluding carrots, broccoli,? and dark[- ]green leafy/, ''],
    [/(skin|coating|skin ?\/ ?coating|fat|peel) not eaten/, 'without $1'],
    [/(skin|coating|skin ?\/ ?coating|peel) eaten/, 'with $1'],
    [/(lean only|lean and fat) eaten/, '$1'],
  ],
  ciqual: [
    [/\((average|aliment moyen)\)/g, ''],
    [/\(s\)|-> ARCHIVE/g, ''],
    [/, sampled in the island of (La )?/, ', from '],
  ],
  swiss: [[/\((average|Durchschnitt|moyenne|media)\)/g, '']],
  uk: [[/, (average|retail)(?=,|$)/g, '']],
  fineli: [[/, average( of industrial products)?(?=,|$)/g, '']],
};

const COMMON_REPLACEMENTS: Replacement[] = [
  [/(,| or)? NFS\b/g, ''],
  [/\s+/g, ' '],
  [/\( /g, '('],
  [/ ?,( ?,)*/g, ','],
  [/,(?=\p{L})/gu, ', '],
  [/^[ ,]+|[ ,]+$/g, ''],
];

/** Rewrites a table's name for display: no survey jargon, filing prefixes or words in capitals. */
export function formatRecordName(name: string, table: TableId): string {
  // Fineli capitalizes every word.
  const casedName = table === 'fineli' ? name.toLowerCase() : name;
  const replacements = [...TABLE_REPLACEMENTS[table], ...COMMON_REPLACEMENTS];
  const plainName = replacements.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    casedName,
  );
  return upperFirst(plainName.replace(/\p{Lu}[\p{Lu}']+/gu, convertToTitleCase));
}

function convertToTitleCase(word: string): string {
  return ACRONYMS.has(word) ? word : upperFirst(word.toLowerCase());
}
