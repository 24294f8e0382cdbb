import axe from 'axe-core';

export const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** Runs every rule that axe enables by default, or only those that `runOnly` selects. */
export async function findAxeViolations(page, runOnly?) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async runOnly => {
    const options = { resultTypes: ['violations'], selectors: false, ...(runOnly && { runOnly }) };
    const { violations } = await window.axe.run(options);
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
  }, runOnly);
}
