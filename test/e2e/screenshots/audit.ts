import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'label',
  'select-name',
];

const catalogNames = readdirSync('src/i18n/en').map((fileName) =>
  fileName.replace(/\..*/, '').replace(/-(.)/g, (_, letter) => letter.toUpperCase()),
);
const RAW_KEY_PATTERN = new RegExp(`\\b(${catalogNames.join('|')})\\.(?!pdf|csv|xls)[a-zA-Z0-9_]+`, 'g');

async function findAccessibilityProblems(page: Page) {
  const builder = new AxeBuilder({ page }).withRules(AXE_RULES).setLegacyMode();
  // The screen behind an open sheet is dimmed on purpose.
  if (await page.getByRole('dialog').count()) builder.include('[role=dialog]');
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(-120)} ${node.any[0]?.message ?? ''}`),
  );
}

async function findRawKeys(page: Page) {
  const labels = await page
    .locator('[aria-label]')
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  const text = [await page.locator('body').innerText(), ...labels].join('\n');
  return (text.match(RAW_KEY_PATTERN) ?? []).map((key) => `raw translation key: ${key}`);
}

/** Finds text that passes an edge of the screen, unless it is in a row that scrolls sideways. */
function findOverflow(page: Page) {
  return page.locator('[dir=auto]:visible').evaluateAll((elements) => {
    function isInHorizontalScroller(element: Element | null): boolean {
      return (
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement))
      );
    }
    return elements
      .filter((element) => !element.closest('[aria-hidden=true]') && !isInHorizontalScroller(element))
      .filter(
        (element) =>
          element.getBoundingClientRect().right > innerWidth + 1 || element.getBoundingClientRect().left < -1,
      )
      .map((element) => `horizontal overflow: ${element.textContent}`);
  });
}

/** Returns the contrast failures, unlabelled controls, raw translation keys and overflowing text on the page. */
export async function auditPage(page: Page) {
  return [...(await findAccessibilityProblems(page)), ...(await findRawKeys(page)), ...(await findOverflow(page))];
}
