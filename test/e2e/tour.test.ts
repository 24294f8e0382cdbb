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

/** `FULL_TOUR=1` checks each checkpoint in every theme and language, which takes several minutes. */
const isFullTour = Boolean(process.env.FULL_TOUR);

const layouts = isFullTour
  ? [...NARROW_SIZES, { width: 390, fontScale: 2 }].flatMap(size =>
      LANGUAGES.map(language => ({ ...size, language })),
    )
  : NARROW_SIZES.map(size => ({ ...size, language: 'de' }));

/** Outside a full tour, the checkpoints take the other themes in turn. */
async function listOtherThemes(page, checkpointIndex) {
  const themes = (await readIsPlusActive(page)) ? ['dark', ...PLUS_THEMES] : ['dark'];
  return isFullTour ? themes : [themes[checkpointIndex % themes.length]];
}

async function checkThemes(page, checkpointName, checkpointIndex) {
  for (const theme of await listOtherThemes(page, checkpointIndex)) {
    await applyTheme(page, theme);
    expect
      .soft(await findAxeViolations(page, COLOR_RULES), `${checkpointName}, ${theme}`)
      .toEqual([]);
  }
  await applyTheme(page, 'light');
  expect.soft(await findAxeViolations(page), `${checkpointName}, light`).toEqual([]);
}

async function checkLayouts(app, checkpointName) {
  const { page } = app;
  for (const { language, width, fontScale } of [...layouts, DEFAULT_LAYOUT]) {
    await page.setViewportSize(getPhoneViewport(width));
    await app.changeSettings({ fontScale, locale: PHONE_LOCALES[language] });
    await waitUntilStable(page);
    const findFaults = async () => [
      ...(await page.evaluate(findLayoutFaults)),
      ...(await page.evaluate(findControlFaults)),
    ];
    // Polled, because a new region moves the week, and its bars can arrive a few frames later.
    await expect
      .configure({ soft: true })
      .poll(findFaults, { message: `${checkpointName}, ${language}, ${width} dp, ${fontScale}x` })
      .toEqual([]);
  }
}

for (const [area, runTour] of Object.entries(TOURS)) {
  test(`each checkpoint of the ${area} tour is accessible and fits the screen`, async ({
    app,
    page,
  }) => {
    test.slow();
    let checkpointCount = 0;
    async function onCheckpoint(checkpointName) {
      await checkThemes(page, checkpointName, checkpointCount++);
      await checkLayouts(app, checkpointName);
    }
    await connectStore(page);

    await runTour(new TourDriver(app, { ...DEFAULT_LAYOUT, theme: 'light', onCheckpoint }));
  });
}
