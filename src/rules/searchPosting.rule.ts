import { sumBy } from 'es-toolkit';
import { LANGUAGES } from '../constants/language.constant';
import type { Language } from '../types/language.type';
import type { Posting } from '../types/search.type';

// A posting list is text with one character for each field, so that all the foods of a term cross
// the native bridge as one value, and SQL can merge lists by concatenating them.

const FIELD_OFFSETS = {
  foodNumber: 0,
  cost: 1,
  originalNumber: 2,
  nearOriginalNumber: 3,
  languageMask: 4,
};
const POSTING_LENGTH = 5;

/** Field values are stored between the control characters and the surrogates. */
const FIRST_CHARACTER_CODE = 0x20;
const MAX_FIELD_VALUE = 0xd7ff - FIRST_CHARACTER_CODE;

/** Added to the cost of a food that has no name in the user's language. */
const ENGLISH_FALLBACK_COST = 60;

export function encodePosting(posting: Posting, nameLanguages: readonly Language[]): string {
  const { foodNumber, cost, originalNumber, nearOriginalNumber } = posting;
  const fields = [
    foodNumber,
    cost,
    // Zero takes one byte in UTF-8, and most foods repeat no other.
    originalNumber === foodNumber ? 0 : originalNumber,
    nearOriginalNumber === foodNumber ? 0 : nearOriginalNumber,
    sumBy(nameLanguages, getLanguageBit),
  ];
  if (fields.some(value => value < 0 || value > MAX_FIELD_VALUE)) {
    throw new RangeError(`Posting fields must be from 0 to ${MAX_FIELD_VALUE}: ${fields.join()}`);
  }
  return String.fromCharCode(...fields.map(value => value + FIRST_CHARACTER_CODE));
}

/** Decodes `list` for a user of `language`, keeping only the foods in `allowedFoods` if given. */
export function decodePostings(
  list: string,
  language: Language,
  allowedFoods?: { has(foodNumber: number): boolean },
): Posting[] {
  const languageBit = getLanguageBit(language);
  const readField = (index: number) => list.charCodeAt(index) - FIRST_CHARACTER_CODE;
  const postings: Posting[] = [];

  for (let start = 0; start < list.length; start += POSTING_LENGTH) {
    const foodNumber = readField(start + FIELD_OFFSETS.foodNumber);
    if (allowedFoods && !allowedFoods.has(foodNumber)) {
      continue;
    }

    const hasName = (readField(start + FIELD_OFFSETS.languageMask) & languageBit) !== 0;
    postings.push({
      foodNumber,
      cost: readField(start + FIELD_OFFSETS.cost) + (hasName ? 0 : ENGLISH_FALLBACK_COST),
      originalNumber: readField(start + FIELD_OFFSETS.originalNumber) || foodNumber,
      nearOriginalNumber: readField(start + FIELD_OFFSETS.nearOriginalNumber) || foodNumber,
    });
  }
  return postings;
}

function getLanguageBit(language: Language): number {
  return 2 ** LANGUAGES.indexOf(language);
}
