import { expect } from '@playwright/test';
import { addPredecessorOfSample, createAgency } from '../../support/insurance';
import { test } from '../support/app-page';
import { pickSampleFromGallery, readCroppedImage } from '../support/scanning';

test('an agent scans a renewal, records its commission and renews it again', async ({ app, page }) => {
  const user = await createAgency();
  await addPredecessorOfSample(user);
  await app.open('/main', user);

  await app.press('Scan policy');
  await pickSampleFromGallery(app, 'motor_photo.jpg');
  await page.getByTestId('crop-bottom-right').hover();
  await page.mouse.down();
  await page.mouse.move(360, 600, { steps: 4 });
  await page.mouse.up();
  await readCroppedImage(app);
  await app.expectText('Existing customer');
  await app.press('This renews D104582231', 'switch');
  await app.press('Confirm and save');
  await app.expectText('scan.jpg');
  await app.expectText('Renewal history');

  await app.press(/^First premium/);
  await app.press('Record receipt');
  await app.press('Save receipt');
  await app.expectText('Received');

  await app.press('More actions');
  await page.getByRole('dialog').getByRole('button', { name: 'Renew', exact: true }).click();
  await app.fillFields({ 'Policy number': 'NEXT-1' });
  await app.press('Save policy');
  await app.expectText('5 Apr 2027 – 4 Apr 2028');

  await expect
    .poll(() => user.listItems('policies'))
    .toMatchObject([{ policyNo: 'NEXT-1', premium: '14675.00' }, { status: 'renewed' }, { status: 'renewed' }]);
});
