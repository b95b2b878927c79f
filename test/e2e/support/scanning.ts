import { getSamplePath } from '../../support/insurance';
import type { AppPage } from './app-page';

export async function pickSampleFromGallery(app: AppPage, fileName: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('Gallery');
  await (await fileChooser).setFiles(getSamplePath(fileName));
  await app.expectText('Read the details');
}

export async function readCroppedImage(app: AppPage) {
  const response = app.page.waitForResponse(/\/ocr/, { timeout: 60_000 });
  await app.press('Read the details');
  await response;
}
