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

/** Whether the page has a skeleton only in the loading variant, and a Retry button in the error variant. */
async function isShowingVariant({ page }: AppPage, variant: string): Promise<boolean> {
  const hasSkeleton = (await page.getByRole('progressbar', { name: 'Loading' }).count()) > 0;
  if (variant === 'loading') return hasSkeleton;
  if (variant === 'error') return !hasSkeleton && (await page.getByRole('button', { name: 'Retry' }).count()) > 0;
  return !hasSkeleton;
}

async function waitForVariant(app: AppPage, variant: string) {
  await expect.poll(() => isShowingVariant(app, variant), `the page reaches variant=${variant}`).toBe(true);
}

const COMPANY_ROUTES = '**/companies/*/**';

const PHONE = { colorScheme: 'light', language: 'en', viewport: { width: 390, height: 844 } } as const;
const APPEARANCES = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  'hindi-360x640': { ...PHONE, language: 'hi', viewport: { width: 360, height: 640 } },
} as const;

type Appearance = (typeof APPEARANCES)[keyof typeof APPEARANCES];

async function setAppearance({ page }: AppPage, { colorScheme, language, viewport }: Appearance) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(`setPreferences({ language: '${language}' })`);
}

const DATA_STATES: Record<string, (app: AppPage, scene: Scene) => Promise<void>> = {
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
};

function recordConsoleProblems({ page }: AppPage): string[] {
  const problems: string[] = [];
  page.on('console', (message) => {
    // Chromium itself logs each request that a scene makes fail on purpose.
    const isNetworkReport = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (['error', 'warning'].includes(message.type()) && !isNetworkReport) problems.push(message.text());
  });
  return problems;
}

async function captureAndAudit(app: AppPage, scene: Scene, variant: string) {
  // A refetch can bring the skeleton back during the capture, which is then repeated.
  do {
    await waitForVariant(app, variant);
    await app.page.waitForTimeout(ANIMATION_DURATION_MS);
    await app.page.screenshot({ path: `screenshots/${variant}/${scene.name}.png` });
  } while (!(await isShowingVariant(app, variant)));
  expect.soft(await auditPage(app.page), variant).toEqual([]);
}

for (const scene of scenes) {
  test(`scene/${scene.name}`, async ({ app }) => {
    const consoleProblems = recordConsoleProblems(app);
    await openScene(app, scene);
    for (const [variant, appearance] of Object.entries(APPEARANCES)) {
      await setAppearance(app, appearance);
      await captureAndAudit(app, scene, variant);
    }
    if (scene.hasDataStates) {
      await setAppearance(app, PHONE);
      await app.page.context().setOffline(true);
      await captureAndAudit(app, scene, 'offline');
    }
    expect(consoleProblems).toEqual([]);
  });

  for (const [variant, openState] of scene.hasDataStates ? Object.entries(DATA_STATES) : []) {
    test(`${variant}/${scene.name}`, async ({ app }) => {
      const consoleProblems = recordConsoleProblems(app);
      await openState(app, scene);
      await captureAndAudit(app, scene, variant);
      expect(consoleProblems).toEqual([]);
    });
  }
}
