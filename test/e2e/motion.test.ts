import { waitUntilStable } from '../../dev/screenshots/page.helper';
import { expect, test } from './support/app.fixture';
import { getButton, getRing, openTab } from './support/logging.support';

test('buttons, rings and sheets are animated by default', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });

  expect(await detectAnimations(app)).toEqual({ ring: true, button: true, sheet: true });
});

test('nothing is animated under reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  expect(await detectAnimations(app)).toEqual({ ring: false, button: false, sheet: false });
});

test('a button returns to full opacity after its first press', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.open();

  await openTab(page, 'Settings');

  await expect(page.getByRole('tab', { name: 'Settings' })).toHaveAttribute('style', /opacity: 1;/);
});

async function detectAnimations(app) {
  await app.open({ sampleDayCount: 1 });
  return {
    ring: await isRingAnimated(app),
    button: await isButtonAnimated(app.page),
    sheet: await isSheetAnimated(app.page),
  };
}

async function isRingAnimated(app) {
  const ring = getRing(app.page, 'protein');
  await expect(ring).toContainText('of 84 g');
  await waitUntilStable(app.page);
  const selector = '[data-testid=protein-ring] circle[stroke-dashoffset]';
  const readStepCount = await recordSteps(app.page, selector, 'stroke-dashoffset');
  await app.changeSettings({ dateTime: '2027-01-08T12:30' });
  await expect(ring).toContainText('84 g to go');
  return (await readStepCount()) > 2;
}

async function isButtonAnimated(page) {
  const tab = page.getByRole('tab', { name: 'Settings' });
  await tab.hover();
  await page.mouse.down();
  await expect(tab).toHaveCSS('opacity', '0.75');
  const transform = await tab.evaluate(({ style }) => style.transform);
  await page.mouse.up();
  return transform === 'scale(0.95)';
}

async function isSheetAnimated(page) {
  await openTab(page, 'Settings');
  const selector = '[aria-modal] [aria-label][style*=translateY]';
  const readStepCount = await recordSteps(page, selector, 'style');
  await getButton(page, /^Units/).click();
  await page.getByRole('dialog').waitFor();
  return (await readStepCount()) > 2;
}

/** Returns a function that counts the distinct values that an attribute has taken since. */
async function recordSteps(page, selector, attributeName) {
  const values = await page.evaluateHandle(
    ({ selector, attributeName }) => {
      const values = new Set();
      const observer = new MutationObserver(() =>
        document
          .querySelectorAll(selector)
          .forEach(element => values.add(element.getAttribute(attributeName))),
      );
      observer.observe(document, { attributeFilter: [attributeName], subtree: true });
      return values;
    },
    { selector, attributeName },
  );
  return async () => {
    await waitUntilStable(page);
    return values.evaluate(({ size }) => size);
  };
}
