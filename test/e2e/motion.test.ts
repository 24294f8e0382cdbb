import { waitUntilStable } from '../../dev/screenshots/page.helper';
import { expect, test } from './support/app.fixture';
import { getButton, getRing } from './support/logging.support';

for (const [reducedMotion, isAnimated] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test.describe(`with reduced motion ${isAnimated ? 'off' : 'on'}`, () => {
    test.beforeEach(async ({ app, page }) => {
      await page.emulateMedia({ reducedMotion });
      await app.open({ sampleDayCount: 1 });
    });

    test(`a pressed button ${isAnimated ? 'shrinks' : 'keeps its size'}`, async ({ page }) => {
      const button = getButton(page, 'Choose a day');
      await button.hover();

      await page.mouse.down();
      await expect(button).toHaveCSS('opacity', '0.75');

      expect(await button.evaluate(({ style }) => style.transform !== 'scale(1)')).toBe(isAnimated);
    });

    test(`a ring ${isAnimated ? 'eases' : 'jumps'} to its new value`, async ({ app, page }) => {
      await expect(getRing(page, 'protein')).toContainText('of 84 g');
      const selector = '[data-testid=protein-ring] circle[stroke-dashoffset]';
      await waitUntilStable(page);
      const readStepCount = await recordSteps(page, selector, 'stroke-dashoffset');

      await app.changeSettings({ dateTime: '2027-01-08T12:30' });
      await expect(getRing(page, 'protein')).toContainText('84 g to go');

      expect((await readStepCount()) > 2).toBe(isAnimated);
    });

    test(`a sheet ${isAnimated ? 'slides in' : 'appears at once'}`, async ({ page }) => {
      const selector = '[aria-modal] [aria-label][style*=translateY]';
      const readStepCount = await recordSteps(page, selector, 'style');

      await getButton(page, 'Options for Lunch').click();
      await page.getByRole('dialog').waitFor();

      expect((await readStepCount()) > 2).toBe(isAnimated);
    });
  });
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
