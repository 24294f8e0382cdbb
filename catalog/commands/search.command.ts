import { createInterface } from 'node:readline';
import { LANGUAGES } from '../../src/constants/language.constant';
import { i18n } from '../../src/locales/i18n';
import { searchCatalog } from '../../src/services/catalog.service';
import type { Food } from '../../src/types/food.type';
import type { Language } from '../../src/types/language.type';
import { updateCatalog } from '../catalog.updater';
import { openBuiltCatalog } from '../output.helper';
import { runCommand } from './command.helper';

const RESULT_COUNT = 10;

runCommand(async () => {
  await updateCatalog();
  const catalog = await openBuiltCatalog();

  for await (const line of createInterface({ input: process.stdin })) {
    if (line === '') {
      continue;
    }
    const { language, query } = parseLine(line);
    const foods = await searchCatalog(catalog, { query, language, limit: RESULT_COUNT });
    console.log(JSON.stringify({ results: foods.map(food => formatResult(food, language)) }));
  }
});

function parseLine(line: string): { language: Language; query: string } {
  const [code, ...queryParts] = line.split('\t');
  const language = LANGUAGES.find(candidate => candidate === code);
  if (!language) {
    throw new Error(`Expected "language<TAB>query" with one of ${LANGUAGES.join(', ')}: "${line}"`);
  }
  return { language, query: queryParts.join(' ') };
}

/** A food that is measured in servings has no figures per 100 g and no portion weights. */
function formatResult(food: Food, language: Language) {
  const hasWeight = food.baseUnit !== 'serving';
  return {
    id: food.ref.id,
    source: food.source,
    name: food.names[language] ?? food.names.en,
    nameEn: food.names.en,
    protein: hasWeight ? food.nutrients.protein : null,
    fiber: hasWeight ? food.nutrients.fiber : null,
    kcal: hasWeight ? food.nutrients.kcal : null,
    portions: food.portions.map(({ unit, size }) => ({
      label: i18n.t(`units.${unit}`, { count: 1, lng: language }),
      grams: hasWeight ? size : null,
    })),
  };
}
