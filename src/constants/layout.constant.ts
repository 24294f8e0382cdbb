export const SPACING = { none: 0, xxs: 2, xs: 6, sm: 10, md: 16, lg: 24, xl: 32 } as const;

export const RADII = { control: 14, card: 16, chart: 20, sheet: 26, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const DURATIONS_MS = { press: 90, dialog: 180, sheet: 220, progress: 750 } as const;

/** A spinner for a shorter wait would only flicker, and delay the result. */
export const SPINNER_DELAY_MS = 200;
