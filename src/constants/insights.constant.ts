export const TREND_DAY_COUNTS = [30, 90, 365] as const;

/** A longer trend has a point for each week: daily bars would be under a pixel wide. */
export const MAX_DAILY_TREND_LENGTH = 90;
