import {
  REPORT_COLORS as COLORS,
  REPORT_CONTENT_WIDTH,
  REPORT_HEIGHTS as HEIGHTS,
} from '../constants/report.constant';
import type { PageSize } from '../types/report.type';
import { markup, type Markup } from './reportMarkup.helper';
import { getContentHeight } from './reportPage.helper';

/**
 * No rule sets a background, which a printer may drop: filled shapes are SVG. The body is as wide
 * as the paper, so that the iOS renderer, which shrinks to fit, lays pages out as Android does.
 */
export function renderStyles(pageSize: PageSize): Markup {
  return markup`<style>
    @page { margin: 0; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    body {
      width: ${pageSize.width}pt;
      color: ${COLORS.text};
      font: 13px/${HEIGHTS.textLine}px 'Helvetica Neue', Roboto, Arial, sans-serif;
      -webkit-text-size-adjust: none;
    }
    h2, .serif { font-family: Georgia, 'Noto Serif', serif; font-weight: bold; }

    .page { width: ${REPORT_CONTENT_WIDTH}px; margin: 0 auto; padding-top: ${HEIGHTS.pageMargin}px; }
    .page + .page { page-break-before: always; }
    .content { min-height: ${getContentHeight(pageSize)}px; }
    footer { padding-top: 12px; color: ${COLORS.muted}; font-size: 10px; line-height: 13px; }
    footer div { display: flex; justify-content: space-between; font-weight: bold; }
    svg { display: block; }

    .title { display: flex; align-items: baseline; justify-content: space-between; }
    .title { height: ${HEIGHTS.title}px; padding-top: 19px; white-space: nowrap; }
    .title h2 { font-size: 16px; }
    .title p, .muted, dt { color: ${COLORS.muted}; }
    .title p, dt, .note { font-size: 12px; }
    .protein { color: ${COLORS.protein}; }
    .fiber { color: ${COLORS.fiber}; }
    .kcal { color: ${COLORS.kcal}; }

    .columns { display: flex; align-items: flex-start; gap: 16px; }
    .columns > * { flex: 1; min-width: 0; }
    .tile { margin-top: 16px; padding: 12px 16px; border: 2px solid; border-radius: 14px; }
    .tile h2 { font-size: 16px; line-height: 20px; }
    .tile p { color: ${COLORS.text}; }
    .tile strong { display: block; font-size: 30px; line-height: 38px; }
    .facts { margin-top: 14px; text-align: center; }
    .facts div + div { border-left: 1px solid ${COLORS.onPanelMuted}; }
    .facts dd { font-size: 17px; line-height: 24px; font-weight: bold; }
    .facts.columns { gap: 0; }

    .chart text { fill: ${COLORS.muted}; font-size: 11px; text-anchor: middle; }
    .chart .scale { text-anchor: end; }
    .chart .figure { fill: ${COLORS.text}; font-weight: bold; }
    .gridline { stroke: ${COLORS.rule}; }
    .goal-line { fill: none; stroke: ${COLORS.text}; stroke-dasharray: 5 3; }
    .bar { fill: currentColor; fill-opacity: 0.15; stroke: currentColor; stroke-width: 0.75; }
    .bar.met { fill-opacity: 1; }
    .legend { display: flex; gap: 18px; justify-content: center; height: ${HEIGHTS.legend}px; }
    .legend li { display: flex; gap: 6px; align-items: center; font-size: 11px; }

    table { width: 100%; border-spacing: 0; table-layout: fixed; }
    th, td { height: ${HEIGHTS.row}px; text-align: right; white-space: nowrap; }
    th { border-bottom: 1px solid ${COLORS.muted}; font-size: 12px; }
    td { border-bottom: 1px solid ${COLORS.rule}; }
    th:first-child, td:first-child, .check, .remark { text-align: left; }
    .weekday { display: inline-block; width: 34px; color: ${COLORS.muted}; }
    .check { padding-left: 5px; }
    .remark, .publisher { padding-left: 20px; }
    .rankings.columns { gap: 32px; }
    .rankings td { height: ${HEIGHTS.rankingRow}px; font-size: 12px; line-height: 15px; }
    .name { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }
    .name { overflow: hidden; overflow-wrap: break-word; white-space: normal; }
  </style>`;
}
