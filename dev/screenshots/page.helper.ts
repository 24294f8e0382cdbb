import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 3;

/** Resolves once no query is loading and the document has not changed for a few frames. */
export function waitUntilStable(page: Page): Promise<void> {
  return page.evaluate(async requiredFrameCount => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const selector = '[role=progressbar], [data-testid=query-loading]';
      const spinners = [...document.querySelectorAll(selector)];
      const isLoading = spinners.some(spinner => !spinner.closest('[aria-hidden=true]'));
      stableFrameCount = isLoading ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/** Scrolls the top sheet or screen to a page of its content. Resolves to `false` past the end. */
export function scrollToPage(page: Page, pageIndex: number): Promise<boolean> {
  return page.evaluate(index => {
    const scope = document.querySelector('[role=dialog]') ?? document.body;
    const scrollView = [...scope.querySelectorAll('div')].find(
      element =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden=true]'),
    );
    if (!scrollView) {
      return index === 0;
    }
    // Pages overlap by this height, and a shorter remainder is only the content's padding.
    const overlap = 40;
    const previousOffset = scrollView.scrollTop;
    scrollView.scrollTop = index * (scrollView.clientHeight - overlap);
    return index === 0 || scrollView.scrollTop > previousOffset + overlap;
  }, pageIndex);
}

/** Phones under 360 dp wide have 16:9 screens, and wider ones 19.5:9. */
export function getPhoneViewport(width: number) {
  return { width, height: Math.floor((width * (width < 360 ? 16 : 19.5)) / 9) };
}
