import { test as base, expect } from '@playwright/test';

import { drive } from './app';

export { expect };
export { newUser, portal } from '../support/portal';

export const test = base.extend({
  /** A fresh install. Any uncaught error in the page fails the test. */
  app: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    const app = drive(page);
    await app.restart();
    await run(app);
    expect(errors).toEqual([]);
  },
});
