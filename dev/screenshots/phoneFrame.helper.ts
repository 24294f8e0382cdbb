import sharp from 'sharp';
import { THEMES } from '../../src/constants/theme.constant';

export const SCREEN_SIZE = { width: 390, height: 844 };

const MARGIN = 40;
const BEZEL_WIDTH = 10;
const CORNER_RADIUS = 26;

const { panel: BEZEL_COLOR, rule: BACKGROUND_COLOR } = THEMES.light.colors;

function getScreenLeft(index: number): number {
  return MARGIN + index * (SCREEN_SIZE.width + MARGIN);
}

/** The bezel is wide enough to cover the screenshot's square corners. */
function drawBezel(index: number): string {
  return `<rect x="${getScreenLeft(index) - BEZEL_WIDTH / 2}" y="${MARGIN - BEZEL_WIDTH / 2}"
    width="${SCREEN_SIZE.width + BEZEL_WIDTH}" height="${SCREEN_SIZE.height + BEZEL_WIDTH}"
    rx="${CORNER_RADIUS}" fill="none" stroke="${BEZEL_COLOR}" stroke-width="${BEZEL_WIDTH}"/>`;
}

/** Places screenshots of `SCREEN_SIZE` side by side, each in a phone frame. */
export function composePhones(screenshots: Buffer[]) {
  const width = getScreenLeft(screenshots.length);
  const height = SCREEN_SIZE.height + 2 * MARGIN;
  const bezels = screenshots.map((_, index) => drawBezel(index)).join('');
  return sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } }).composite([
    ...screenshots.map((input, index) => ({ input, left: getScreenLeft(index), top: MARGIN })),
    { input: Buffer.from(`<svg width="${width}" height="${height}">${bezels}</svg>`) },
  ]);
}
