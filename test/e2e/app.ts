import { expect } from '@playwright/test';

/** The app as a user handles it. Screens under the open one stay mounted, so only what shows counts. */
export function drive(page) {
  const shown = (locator) => locator.and(page.locator(':visible:not([aria-hidden=true] *)'));
  const exactly = (name) => ({ name, exact: true });

  const app = {
    page,
    button: (name) => page.getByRole('button', exactly(name)),
    text: (text) => shown(page.getByText(text, { exact: true })),
    field: (name) => page.getByRole('textbox', exactly(name)),
    byId: (id) => shown(page.getByTestId(id)),
    rows: () => app.button(/ [A-Z]{2}[0-9A-Z]{4,5} · /),
    row: (code) => app.button(new RegExp(` ${code} · `)),
    description: () => page.frameLocator('iframe[title=Description]:visible'),

    tap: (name) => app.button(name).last().click(),
    tab: (name) => page.getByRole('tab', { name }).click(),
    choose: (name) => page.getByRole('radio', exactly(name)).click(),
    toggle: (name) => page.getByRole('switch', { name }).click(),
    simulate: (world) => page.evaluate((changes) => globalThis.simulator.setState(changes), world),

    async home() {
      while (!(await page.getByRole('tablist').isVisible())) {
        const before = page.url();
        await app.tap('Back');
        await expect(page).not.toHaveURL(before);
      }
    },

    async go(tab) {
      await app.home();
      await app.tab(tab);
    },

    async restart() {
      await page.goto('/');
      await page.getByRole('tablist').waitFor();
    },

    async restartOffline() {
      await app.simulate({ isAirplaneMode: true });
      await app.restart();
    },

    async startDownload(codes) {
      await app.go('Download');
      await app.choose('Code');
      await app.field('Cache codes').fill([codes].flat().join(', '));
      await app.tap('Download');
    },

    async download(codes) {
      await app.startDownload(codes);
      await expect(app.text(/^[\d,]+ new, [\d,]+ updated$/)).toBeVisible();
    },

    untilAllReady: () => expect(app.text(/^([\d,]+) of \1 ready/)).toBeVisible({ timeout: 90_000 }),

    async open(code) {
      await app.go('Caches');
      await page.getByRole('searchbox').fill(code);
      await app.row(code).click();
      await expect(app.button('Menu')).toBeVisible();
    },

    async menu(item) {
      await app.tap('Menu');
      await page.getByRole('dialog').getByRole('button', exactly(item)).click();
    },

    /**
     * Logs in at the portal and returns its popup once the consent page has loaded.
     * Chromium drops a `close()` that arrives during a navigation, and the call never resolves.
     */
    async logInAtPortal({ name, password }) {
      const [portal] = await Promise.all([page.waitForEvent('popup'), app.tap(/^Sign in/)]);
      await portal.getByLabel('Username').fill(name);
      await portal.getByLabel('Password').fill(password);
      await portal.getByRole('button', { name: 'Log in' }).click();
      await expect(portal.getByRole('button', { name: 'Allow' })).toBeVisible();
      return portal;
    },

    async signIn(user) {
      await app.go('Settings');
      const portal = await app.logInAtPortal(user);
      await portal.getByRole('button', { name: 'Allow' }).click();
      await expect(app.text(`Signed in as ${user.name}`)).toBeVisible();
    },

    async writeLog(code, { type, text, rating, recommend, password } = {}) {
      await app.open(code);
      await app.tap('Logs');
      await app.tap('Add log');
      if (type) await app.choose(type);
      if (text) await app.field('Log text').fill(text);
      if (password) await app.field('Cache password').fill(password);
      if (rating) {
        await page
          .getByRole('slider', { name: 'Rating' })
          .click({ position: { x: rating * 44 - 22, y: 22 } });
      }
      if (recommend) await app.toggle('Recommend this cache');
      await app.tap('Save draft');
      await expect(app.button('Add log')).toBeVisible();
    },

    async openMyLogs() {
      await app.home();
      await app.tap(/^My logs/);
    },

    async addManualCache(name, coordinates) {
      await app.go('Caches');
      await app.tap('Add a manual cache');
      await app.field('Name').fill(name);
      if (coordinates) await app.field('Coordinates').fill(coordinates);
      else await app.tap('Use my position');
      await expect(app.text(/^Read as/)).toBeVisible();
      await app.tap('Save cache');
      await expect(app.button('Menu')).toBeVisible();
    },
  };
  return app;
}

export async function metersIn(locator) {
  const [, figure, unit] = /([\d.]+) (k?m)\b/.exec(await locator.innerText());
  return Number(figure) * (unit === 'km' ? 1000 : 1);
}
