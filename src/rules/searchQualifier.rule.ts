import { mapValues } from 'es-toolkit';
import type { Language } from '../types/language.type';
import { stemWord } from './searchStem.rule';

/** "2 eggs" and "100 g rice", but not "2% milk". */
const LEADING_AMOUNT_PATTERN = /^\d{1,4}([.,/]\d{1,2})? ?(g|gr|ml|oz|x)? +(?!%)/i;

/** Words that people add to a food's name, and that the catalog's names mostly leave out. */
const DESCRIPTIVE_STEMS = createStemSets({
  en: 'fresh plain organic natural regular homemade ripe small medium large slice chopped piece cup glass bowl',
  de: 'frisch natur bio normal selbstgemacht hausgemacht reif klein gross scheibe stuck tasse glas',
  fr: 'frais fraiche nature bio maison petit grand gros tranche morceau tasse verre bol',
  es: 'fresco natural ecologico organico normal casero maduro pequeno mediano grande rebanada loncha trozo taza vaso',
  it: 'fresco naturale bio biologico normale casalingo maturo piccolo medio grande fetta pezzo tazza bicchiere',
  pt: 'fresco natural organico biologico normal caseiro maduro pequeno medio grande fatia pedaco xicara copo',
});

const PREPARATION_STEMS = createStemSets({
  en: 'raw cooked boiled steamed grilled roasted baked fried sauteed toasted frozen canned tinned',
  de: 'roh gegart gekocht gedampft gedunstet gegrillt gebraten gebacken gerostet tiefgekuhlt tk dose',
  fr: 'cru cuit bouilli vapeur grille roti four frit poele saute surgele conserve boite',
  es: 'crudo cocido cocinado hervido vapor plancha asado horno frito salteado tostado congelado lata',
  it: 'crudo cotto lesso bollito vapore grigliato griglia arrosto forno fritto padella tostato surgelato scatola',
  pt: 'cru crua cozido vapor grelhado assado forno frito refogado torrado congelado lata',
});

export function removeLeadingAmount(query: string): string {
  return query.trim().replace(LEADING_AMOUNT_PATTERN, '');
}

export function removeDescriptiveWords(words: string[], language: Language): string[] {
  return words.filter(word => !DESCRIPTIVE_STEMS[language].has(stemWord(word, language)));
}

export function removePreparationWords(words: string[], language: Language): string[] {
  return words.filter(word => !PREPARATION_STEMS[language].has(stemWord(word, language)));
}

function createStemSets(wordLists: Record<Language, string>): Record<Language, Set<string>> {
  return mapValues(
    wordLists,
    (wordList, language) => new Set(wordList.split(' ').map(word => stemWord(word, language))),
  );
}
