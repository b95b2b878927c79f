import { expect } from '@playwright/test';
import { createCompany } from '../../support/api-user';
import { test } from '../support/app-page';

test.use({ viewport: { width: 360, height: 640 } });

test('a long sheet shows its submit button without scrolling', async ({ app }) => {
  await app.open('/invoices/new', await createCompany());

  await app.press('Add item');

  await expect(app.findControl('Save item')).toBeInViewport({ ratio: 1 });
});
