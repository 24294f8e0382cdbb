import type { SqlExecutor } from '../platform/database.interface';
import {
  filterKnownSplits,
  isCorrectable,
  isPossibleVariant,
  listSplits,
  listTypoCompletions,
  listTypoCorrections,
} from '../rules/searchCorrection.rule';
import { removeDescriptiveWords } from '../rules/searchQualifier.rule';
import { createResolvedQuery, isCompleteWord, listPhrases } from '../rules/searchQuery.rule';
import { stemWord } from '../rules/searchStem.rule';
import { removeStopWords } from '../rules/searchText.rule';
import {
  selectSimilarTerms,
  selectTermMatches,
  selectTranslations,
} from '../storage/catalogVocabulary.storage';
import type { Language } from '../types/language.type';
import type { ResolvedQuery, Vocabulary } from '../types/search.type';

/** These limits bound the statements that a query without a match can cause. */
const MAX_SUSPECT_WORD_COUNT = 2;
const MAX_CORRECTION_COUNT = 2;

export async function resolveQuery(
  catalog: SqlExecutor,
  words: string[],
  language: Language,
): Promise<ResolvedQuery> {
  const contentWords = removeStopWords(words);
  const stemKeys = listPhrases(contentWords, language).map(phrase => phrase.stemKey);
  const vocabulary = await readVocabulary(catalog, contentWords, stemKeys, language);
  return createResolvedQuery(words, language, vocabulary);
}

/** Lists variants of `words` in which a word that only the tables have gets its everyday spelling. */
export async function listRespelledQueries(
  catalog: SqlExecutor,
  words: string[],
  query: ResolvedQuery,
): Promise<string[][]> {
  const variant = query.words.find(word => isPossibleVariant(word, query.words.length))?.text;
  if (variant === undefined) {
    return [];
  }

  const similarTerms = await selectSimilarTerms(catalog, variant, query.language);
  const everydayTerms = similarTerms.filter(term => term.popularity > 0);
  return listTypoCorrections(variant, everydayTerms, query.language)
    .slice(0, 1)
    .map(spelling => words.map(word => (word === variant ? spelling : word)));
}

/** Lists variants of `words` in which one word is respelled or split, the most likely first. */
export async function listCorrectedQueries(
  catalog: SqlExecutor,
  words: string[],
  query: ResolvedQuery,
): Promise<string[][]> {
  const unknownWords = query.words.filter(word => word.matches.length === 0);
  if (unknownWords.length > 1) {
    return [];
  }

  const rareWords = query.words.filter(
    word => !word.matches.some(match => isCompleteWord(match, query.language)),
  );
  const suspectWords = (unknownWords.length > 0 ? unknownWords : rareWords)
    .map(word => word.text)
    .filter(isCorrectable)
    .slice(0, MAX_SUSPECT_WORD_COUNT);
  const variants = await Promise.all(
    suspectWords.map(async suspectWord => {
      const corrections = await listWordCorrections(catalog, suspectWord, query.language);
      return corrections.map(correction =>
        words.flatMap(word => (word === suspectWord ? correction : word)),
      );
    }),
  );
  return variants.flat();
}

async function listWordCorrections(catalog: SqlExecutor, word: string, language: Language) {
  const splits = listSplits(word);
  const stems = splits.flat().map(part => stemWord(part, language));
  const [similarTerms, vocabulary] = await Promise.all([
    selectSimilarTerms(catalog, word, language),
    readVocabulary(catalog, splits.flat(), stems, language),
  ]);
  const knownSplits = filterKnownSplits(splits, language, vocabulary).slice(
    0,
    MAX_CORRECTION_COUNT,
  );
  return [
    ...listTypoCorrections(word, similarTerms, language).slice(0, MAX_CORRECTION_COUNT),
    ...knownSplits,
    ...knownSplits
      .map(parts => removeDescriptiveWords(parts, language))
      .filter(parts => parts.length === 1),
    ...listTypoCompletions(word, similarTerms, language).slice(0, 1),
  ];
}

async function readVocabulary(
  catalog: SqlExecutor,
  words: string[],
  stemKeys: string[],
  language: Language,
): Promise<Vocabulary> {
  const [matches, translations] = await Promise.all([
    selectTermMatches(catalog, words, language),
    selectTranslations(catalog, stemKeys, language),
  ]);
  return { matches, translations };
}
