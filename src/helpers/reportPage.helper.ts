import { PAGE_SIZES, REPORT_HEIGHTS } from '../constants/report.constant';
import type { PageSize } from '../types/report.type';
import { markup, type Markup, type MarkupValue } from './reportMarkup.helper';

const PIXELS_PER_POINT = 96 / 72;

/** A part of the report that is never split across pages. */
export interface ReportBlock {
  /** In CSS pixels. */
  height: number;
  content: Markup;
}

/** The rows that fit under a title and a header row on Letter, the shorter page size. */
export const MAX_TABLE_ROW_COUNT =
  Math.floor((getContentHeight(PAGE_SIZES.letter) - REPORT_HEIGHTS.title) / REPORT_HEIGHTS.row) - 1;

/** Returns the height that a page has for blocks, in CSS pixels. */
export function getContentHeight({ height }: PageSize): number {
  const { pageMargin, footer } = REPORT_HEIGHTS;
  return Math.floor(height * PIXELS_PER_POINT) - 2 * pageMargin - footer;
}

interface TitledBlock {
  title: MarkupValue;
  caption?: string;
  bodyHeight: number;
  body: MarkupValue;
}

export function createTitledBlock({
  title,
  caption = '',
  bodyHeight,
  body,
}: TitledBlock): ReportBlock {
  return {
    height: REPORT_HEIGHTS.title + bodyHeight,
    content: markup`<div class="title"><h2>${title}</h2><p>${caption}</p></div>${body}`,
  };
}

/**
 * Fills pages with `blocks`, in order. The report breaks its own pages, because the iOS renderer
 * neither applies `@page` margins nor repeats table headers.
 */
export function paginateBlocks(blocks: ReportBlock[], pageSize: PageSize): ReportBlock[][] {
  const pages: ReportBlock[][] = [];
  let remainingHeight = 0;
  for (const block of blocks) {
    if (block.height > remainingHeight) {
      pages.push([]);
      remainingHeight = getContentHeight(pageSize);
    }
    pages.at(-1)?.push(block);
    remainingHeight -= block.height;
  }
  return pages;
}
