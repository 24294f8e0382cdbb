import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './app.driver';

export { expect };

/** A test starts with `app.open()`. It fails if the page throws or logs an error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ context, page }, use) => {
    const errorMessages: string[] = [];
    context.on('weberror', webError => errorMessages.push(String(webError.error())));
    context.on('console', message => {
      if (message.type() === 'error') {
        errorMessages.push(message.text());
      }
    });

    await use(new AppDriver(page));

    expect(errorMessages, 'page errors and console errors').toEqual([]);
  },
});
