import { mapValues } from 'es-toolkit';
import type { Language } from '../types/language.type';
import { stemWord } from './searchStem.rule';

/** "2 eggs" and "100 g rice", but not "2% milk". */
const LEADING_AMOUNT_PATTERN = /^\d{1,4}([.,/]\d{1,2})? ?(g|gr|ml|oz|x)? +(?!%)/i;

/** Words that people add to a food's name, and that the catalog's names mostly leave out. */
const DESCRIPTIVE_STEMS = createStemSets({
  en: 'fresh plain organic natural regular homemade ripe small medium large slice chopped piece cup glass bowl fillet filet',
  de: 'frisch natur bio normal selbstgemacht hausgemacht reif klein gross scheibe stuck tasse glas filet filets',
  fr: 'frais fraiche nature bio maison petit grand gros tranche morceau tasse verre bol filet',
  es: 'fresco natural ecologico organico normal casero maduro pequeno mediano grande rebanada loncha trozo taza vaso filete',
  it: 'fresco naturale bio biologico normale casalingo maturo piccolo medio grande fetta pezzo tazza bicchiere filetto',
  pt: 'fresco natural organico biologico normal caseiro maduro pequeno medio grande fatia pedaco xicara copo file filete',
});

const COOKING_STEMS = createStemSets({
  en: 'cooked boiled steamed grilled roasted baked fried sauteed toasted',
  de: 'gegart gekocht gedampft gedunstet gegrillt gebraten gebacken gerostet',
  fr: 'cuit bouilli vapeur grille roti four frit poele saute',
  es: 'cocido cocinado hervido vapor plancha asado horno frito salteado tostado',
  it: 'cotto lesso bollito vapore grigliato griglia arrosto forno fritto padella tostato',
  pt: 'cozido vapor grelhado assado forno frito refogado torrado',
});

const STATE_STEMS = createStemSets({
  en: 'raw frozen canned tinned',
  de: 'roh tiefgekuhlt tk dose',
  fr: 'cru surgele conserve boite',
  es: 'crudo congelado lata',
  it: 'crudo surgelato scatola',
  pt: 'cru crua congelado lata',
});

const COOKED_WORDS: Record<Language, string> = {
  en: 'cooked',
  de: 'gekocht',
  fr: 'cuit',
  es: 'cocido',
  it: 'cotto',
  pt: 'cozido',
};

export function removeLeadingAmount(query: string): string {
  return query.trim().replace(LEADING_AMOUNT_PATTERN, '');
}

export function removeDescriptiveWords(words: string[], language: Language): string[] {
  return words.filter(word => !DESCRIPTIVE_STEMS[language].has(stemWord(word, language)));
}

export function removePreparationWords(words: string[], language: Language): string[] {
  return words.filter(
    word => !isCookingWord(word, language) && !STATE_STEMS[language].has(stemWord(word, language)),
  );
}

/** Replaces each cooking method, such as "steamed", with "cooked". */
export function generalizeCookingWords(words: string[], language: Language): string[] {
  return words.map(word => (isCookingWord(word, language) ? COOKED_WORDS[language] : word));
}

function isCookingWord(word: string, language: Language): boolean {
  return COOKING_STEMS[language].has(stemWord(word, language));
}

function createStemSets(wordLists: Record<Language, string>): Record<Language, Set<string>> {
  return mapValues(
    wordLists,
    (wordList, language) => new Set(wordList.split(' ').map(word => stemWord(word, language))),
  );
}
