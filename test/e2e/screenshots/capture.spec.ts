import { expect } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createCompany, signInToDemo } from '../../support/api-user';
import { test, type AppPage } from '../support/app-page';
import { auditPage } from './audit';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
// The time that a sheet or tab underline takes to come to rest.
const ANIMATION_DURATION_MS = 600;

function loadScenes(fileName: string): Scene[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Playwright collects tests synchronously.
  return require(path.join(SCENE_DIRECTORY, fileName)).scenes;
}

const scenes = readdirSync(SCENE_DIRECTORY).flatMap(loadScenes);

async function openScene(app: AppPage, { path: scenePath, getUser = signInToDemo, mode, prepare }: Scene) {
  const user = await getUser?.();
  await app.open(typeof scenePath === 'string' ? scenePath : await scenePath(user!), user, { mode });
  await expect(app.page.getByRole('button').first()).toBeVisible();
  await prepare?.(app);
}

async function waitUntilLoaded({ page }: AppPage) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

const COMPANY_ROUTES = '**/companies/*/**';

const VARIANTS: Record<string, (app: AppPage, scene: Scene) => Promise<void>> = {
  light: openScene,
  async dark(app, scene) {
    await app.page.emulateMedia({ colorScheme: 'dark' });
    await openScene(app, scene);
  },
  async 'hindi-360x640'(app, scene) {
    await app.page.setViewportSize({ width: 360, height: 640 });
    await openScene(app, scene);
    await waitUntilLoaded(app);
    await app.page.evaluate("setPreferences({ language: 'hi' })");
  },
};

const DATA_STATE_VARIANTS: typeof VARIANTS = {
  empty: (app, scene) =>
    openScene(app, { ...scene, getUser: () => createCompany({ modes: ['sales', 'insurance', 'rental'] }) }),
  async loading(app, scene) {
    await app.page.route(COMPANY_ROUTES, () => {});
    await openScene(app, scene);
  },
  async error(app, scene) {
    await app.page.route(COMPANY_ROUTES, (route) =>
      route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
    );
    await openScene(app, scene);
  },
  async offline(app, scene) {
    await openScene(app, scene);
    await waitUntilLoaded(app);
    await app.page.context().setOffline(true);
  },
};

for (const scene of scenes) {
  for (const [variant, openVariant] of Object.entries({
    ...VARIANTS,
    ...(scene.hasDataStates && DATA_STATE_VARIANTS),
  })) {
    test(`${variant}/${scene.name}`, async ({ app, page }) => {
      const consoleProblems: string[] = [];
      page.on('console', (message) => {
        // Chromium itself logs each request that a scene makes fail on purpose.
        const isNetworkReport = /^(Failed to load resource|WebSocket connection)/.test(message.text());
        if (['error', 'warning'].includes(message.type()) && !isNetworkReport) consoleProblems.push(message.text());
      });
      await openVariant(app, scene);
      if (variant !== 'loading') await waitUntilLoaded(app);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${variant}/${scene.name}.png` });
      expect([...(await auditPage(page)), ...consoleProblems]).toEqual([]);
    });
  }
}
