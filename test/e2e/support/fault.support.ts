/**
 * Withholds the COMMIT of the next meal write from SQLite. Once `action` has reached it, resolves
 * to a function that sends it.
 */
export async function blockMealCommit(page, action) {
  await page.evaluate(() => {
    const { postMessage } = MessagePort.prototype;
    let isMealWritten = false;
    MessagePort.prototype.postMessage = function (...parameters) {
      const text = JSON.stringify(parameters);
      isMealWritten ||= text.includes('INSERT INTO meals');
      if (isMealWritten && text.includes('COMMIT')) {
        window.releaseCommit = () => {
          MessagePort.prototype.postMessage = postMessage;
          this.postMessage(...parameters);
        };
      } else {
        postMessage.apply(this, parameters);
      }
    };
  });
  await action();
  await page.waitForFunction(() => 'releaseCommit' in window);
  return () => page.evaluate(() => window.releaseCommit());
}

/** Crashes each screen that renders `dateText`. Resolves to a function that removes the fault. */
export async function injectRenderFault(page, dateText) {
  await page.evaluate(text => {
    const { prototype } = Intl.DateTimeFormat;
    const getFormatFunction = Object.getOwnPropertyDescriptor(prototype, 'format').get;
    window.faultyDateText = text;
    Object.defineProperty(prototype, 'format', {
      value(date) {
        const formattedDate = getFormatFunction.call(this)(date);
        if (formattedDate === window.faultyDateText) {
          throw new Error('Simulated render failure');
        }
        return formattedDate;
      },
    });
  }, dateText);
  return () => page.evaluate(() => delete window.faultyDateText);
}
