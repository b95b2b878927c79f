import { test as baseTest, expect, type Page } from '@playwright/test';
import type { ApiUser } from '../../support/api-user';

/** Drives the browser preview by the labels that a screen reader announces. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** Opens the app, signed in as `user` if one is given. */
  async open(path = '/', user?: ApiUser, preferences?: object) {
    const storage: Record<string, string> = { 'triveni.apiUrl': process.env.REAL_API_URL! };
    if (user)
      Object.assign(storage, {
        'triveni.tokens': JSON.stringify(user.tokens),
        account: JSON.stringify(await user.get('/me')),
      });
    if (preferences) storage.preferences = JSON.stringify({ state: preferences, version: 0 });
    await this.page.addInitScript((entries) => {
      if (localStorage.length === 0) Object.assign(localStorage, entries);
    }, storage);
    await this.page.goto(process.env.PREVIEW_URL + path);
  }

  findControl(name: string | RegExp, role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' = 'button') {
    // The last match is the one in the topmost screen or sheet.
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async press(...control: Parameters<AppPage['findControl']>) {
    await this.findControl(...control).click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.page
        .getByLabel(label, { exact: true })
        .and(this.page.locator('input:visible, textarea:visible'))
        .last()
        .fill(value);
    }
  }

  async expectText(text: string | RegExp) {
    await expect(this.page.getByText(text, { exact: true }).filter({ visible: true }).last()).toBeVisible();
  }

  async expectNoText(text: string | RegExp) {
    await expect(this.page.getByText(text, { exact: true }).filter({ visible: true })).toHaveCount(0);
  }
}

export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, provideFixture) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await provideFixture(new AppPage(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
