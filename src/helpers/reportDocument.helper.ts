import type { PageSize, Report } from '../types/report.type';
import type { Formatter } from './format.helper';
import { renderCharts } from './reportChart.helper';
import { markup, serializeMarkup, type Markup } from './reportMarkup.helper';
import { renderMethod, renderSources } from './reportNote.helper';
import { paginateBlocks, type ReportBlock } from './reportPage.helper';
import { renderRanking } from './reportRanking.helper';
import { renderStyles } from './reportStyle.helper';
import { renderBanner, renderSummary } from './reportSummary.helper';
import { renderDayTable, renderGoalTable } from './reportTable.helper';

/**
 * Returns the report as one self-contained HTML document. Both phones render it in a web view with
 * JavaScript enabled, so its policy forbids all scripts and all requests.
 */
export function renderReport(report: Report, pageSize: PageSize, formatter: Formatter): string {
  const { t, language } = formatter;
  const pages = paginateBlocks(listBlocks(report, formatter), pageSize);
  const renderedPages = pages.map((blocks, index) => {
    const pageLabel = t('report.document.page', { page: index + 1, total: pages.length });
    return renderPage(blocks, renderFooter(report, pageLabel, formatter));
  });
  return serializeMarkup(markup`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>${t('report.document.title')}</title>
        ${renderStyles(pageSize)}
      </head>
      <body>${renderedPages}</body>
    </html>`);
}

function listBlocks(report: Report, formatter: Formatter): ReportBlock[] {
  const { t } = formatter;
  return [
    renderBanner(report, formatter),
    renderSummary(report, formatter),
    ...renderGoalTable(report, formatter),
    renderCharts(report, formatter),
    renderMethod(formatter),
    renderRanking(t('report.document.topFoods'), report.foods, formatter),
    renderRanking(t('report.document.topMeals'), report.meals, formatter),
    renderSources(report, formatter),
    ...renderDayTable(report, formatter),
  ];
}

function renderPage(blocks: ReportBlock[], footer: Markup): Markup {
  const sections = blocks.map(
    ({ height, content }) => markup`<section style="min-height: ${height}px">${content}</section>`,
  );
  return markup`<div class="page"><div class="content">${sections}</div>${footer}</div>`;
}

function renderFooter(
  { range, createdOn }: Report,
  pageLabel: string,
  formatter: Formatter,
): Markup {
  const { t, formatDate, formatDateRange } = formatter;
  const createdText = t('report.document.createdOn', {
    date: formatDate(createdOn, 'shortWithYear'),
  });
  return markup`<footer>
    <div>
      <span>${formatDateRange(range, 'shortWithYear')} · ${createdText}</span>
      <span>${pageLabel}</span>
    </div>
    <p>${t('settings.disclaimer.title')}. ${t('settings.disclaimer.message')}</p>
  </footer>`;
}
