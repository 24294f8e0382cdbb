import { THEMES } from './theme.constant';

/** A whole leap year. */
export const MAX_REPORT_DAY_COUNT = 366;

/** In points. */
export const PAGE_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;

/** From `paperSize` in Unicode CLDR's supplemental data. All other regions use A4. */
export const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Paper is white, so the report ignores the user's theme. */
export const REPORT_COLORS = THEMES.light.colors;

/** In CSS pixels. The style sheet applies these heights and pagination adds them up. */
export const REPORT_HEIGHTS = {
  pageMargin: 44,
  footer: 48,
  banner: 84,
  summary: 194,
  title: 42,
  chart: 146,
  legend: 24,
  row: 22,
  rankingRow: 36,
  textLine: 17,
} as const;

/** In CSS pixels. It leaves a margin of at least 15 mm on both page sizes. */
export const REPORT_CONTENT_WIDTH = 676;
