import { REPORT_HEIGHTS } from '../constants/report.constant';
import { FOOD_TABLE_CREDITS } from '../data/source.data';
import type { FoodSource } from '../types/food.type';
import type { Report } from '../types/report.type';
import type { Formatter } from './format.helper';
import { markup, type Markup } from './reportMarkup.helper';
import { createTitledBlock, type ReportBlock } from './reportPage.helper';

/** The lines that the method note takes in the language where it is longest. */
const METHOD_LINE_COUNT = 3;

export function renderMethod({ t }: Formatter): ReportBlock {
  return createTitledBlock({
    title: t('report.document.methodTitle'),
    bodyHeight: METHOD_LINE_COUNT * REPORT_HEIGHTS.textLine,
    body: markup`<p class="note">${t('report.document.method')}</p>`,
  });
}

export function renderSources({ sources }: Report, formatter: Formatter): ReportBlock {
  const lines = sources.flatMap(source => renderSourceLines(source, formatter));
  return createTitledBlock({
    title: formatter.t('report.document.sourcesTitle'),
    bodyHeight: lines.length * REPORT_HEIGHTS.textLine,
    body: lines,
  });
}

function renderSourceLines(source: FoodSource, { t }: Formatter): Markup[] {
  if (source === 'curated' || source === 'label' || source === 'recipe') {
    return [markup`<p class="note">${t(`report.document.sources.${source}`)}</p>`];
  }
  const credits = FOOD_TABLE_CREDITS.filter(credit => credit.source === source);
  return credits.flatMap(({ name, edition, publisher }) => [
    markup`<p class="note">${name}</p>`,
    markup`<p class="note publisher muted">${edition} · ${publisher}</p>`,
  ]);
}
