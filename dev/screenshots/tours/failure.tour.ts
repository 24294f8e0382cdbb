import type { TourDriver } from '../tour.driver';

/** Runs in the page. Each query is a call to the SQLite worker, so every query then fails. */
function injectQueryFault(): void {
  MessagePort.prototype.postMessage = new Proxy(MessagePort.prototype.postMessage, {
    apply(postMessage, port, parameters) {
      if (parameters[0]?.path?.includes('execute')) {
        throw new Error('Injected query fault');
      }
      Reflect.apply(postMessage, port, parameters);
    },
  });
}

/** Runs in the page. The Week screen then throws while it renders, which React would log. */
function injectRenderFault(): void {
  console.error = () => {};
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct(DateTimeFormat, [locale, options]) {
      if (options.month === 'short' && !options.weekday) {
        throw new Error('Injected render fault');
      }
      return new DateTimeFormat(locale, options);
    },
  });
}

export async function tourFailures(tour: TourDriver): Promise<void> {
  await tour.openApp({ sampleDayCount: 3 });
  await tour.app.changeSettings({ isDiskFull: true });
  await tour.pressButton('today.logAgainChip');
  await tour.visitCheckpoint('write-toast', 'errors.writeFailed');

  await tour.app.changeSettings({ isDiskFull: false, isDiaryDamaged: true });
  await tour.app.reload();
  await tour.pressButton('common.retry');
  await tour.visitCheckpoint('recovery', 'recovery.retryFailed');
  await tour.pressRow('recovery.empty.title');
  await tour.visitCheckpoint('recovery-dialog', 'recovery.empty.message');
  await tour.closeSheet('common.cancel');
  await tour.app.changeSettings({ isDiaryDamaged: false });
  // Today preloads Week, so the fault must be in place before the diary opens.
  await tour.page.evaluate(injectRenderFault);
  await tour.pressButton('common.retry');

  await tour.openTab('week');
  await tour.visitCheckpoint('crash', 'errors.crash.title');
  await tour.page.evaluate(injectQueryFault);
  await tour.openTab('saved');
  await tour.visitCheckpoint('read', 'errors.readFailed');
}
