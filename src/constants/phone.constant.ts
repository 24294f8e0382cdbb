export const PDF_PAPER_COLOR = '#FFFFFF';

/** On iOS the PDF library never settles if its web view fails to load. */
export const PDF_TIMEOUT_MS = 60_000;

/** JPEG quality of a picked photo, from 0 to 1. */
export const PHOTO_QUALITY = 0.8;
