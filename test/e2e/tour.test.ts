import { getPhoneViewport, waitUntilStable } from '../../dev/screenshots/page.helper';
import { PHONE_LOCALES, TourDriver } from '../../dev/screenshots/tour.driver';
import { TOURS } from '../../dev/screenshots/tour.list';
import { LANGUAGES } from '../../src/constants/language.constant';
import { PLUS_THEMES } from '../../src/constants/theme.constant';
import { expect, test } from './support/app.fixture';
import { COLOR_RULES, findAxeViolations } from './support/axe.check';
import { findControlFaults } from './support/control.check';
import { findLayoutFaults } from './support/layout.check';
import { applyTheme, connectStore, readIsPlusActive } from './support/theme.support';

const DEFAULT_LAYOUT = { language: 'en', width: 390, fontScale: 1 };

const NARROW_SIZES = [
  { width: 320, fontScale: 1 },
  { width: 320, fontScale: 2 },
];

/** `FULL_TOUR=1` checks each stop in every theme and language, which takes several minutes. */
const isFullTour = Boolean(process.env.FULL_TOUR);

const layouts = isFullTour
  ? [...NARROW_SIZES, { width: 390, fontScale: 2 }].flatMap(size =>
      LANGUAGES.map(language => ({ ...size, language })),
    )
  : NARROW_SIZES.map(size => ({ ...size, language: 'de' }));

/** Outside a full tour, the stops take the other themes in turn. */
async function listOtherThemes(page, stopIndex) {
  const themes = (await readIsPlusActive(page)) ? ['dark', ...PLUS_THEMES] : ['dark'];
  return isFullTour ? themes : [themes[stopIndex % themes.length]];
}

async function checkThemes(page, stopName, stopIndex) {
  for (const theme of await listOtherThemes(page, stopIndex)) {
    await applyTheme(page, theme);
    expect.soft(await findAxeViolations(page, COLOR_RULES), `${stopName}, ${theme}`).toEqual([]);
  }
  await applyTheme(page, 'light');
  expect.soft(await findAxeViolations(page), `${stopName}, light`).toEqual([]);
}

async function checkLayouts(app, stopName) {
  const { page } = app;
  for (const { language, width, fontScale } of [...layouts, DEFAULT_LAYOUT]) {
    await page.setViewportSize(getPhoneViewport(width));
    await app.changeSettings({ fontScale, locale: PHONE_LOCALES[language] });
    await waitUntilStable(page);
    const faults = [
      ...(await page.evaluate(findLayoutFaults)),
      ...(await page.evaluate(findControlFaults)),
    ];
    expect.soft(faults, `${stopName}, ${language}, ${width} dp, ${fontScale}x`).toEqual([]);
  }
}

for (const [area, runTour] of Object.entries(TOURS)) {
  test(`each stop of the ${area} tour is accessible and fits the screen`, async ({ app, page }) => {
    test.slow();
    let stopCount = 0;
    async function onStop(stopName) {
      await checkThemes(page, stopName, stopCount++);
      await checkLayouts(app, stopName);
    }
    await connectStore(page);

    await runTour(new TourDriver(app, { ...DEFAULT_LAYOUT, theme: 'light', onStop }));
  });
}
