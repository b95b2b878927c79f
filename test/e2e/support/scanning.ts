import { getSamplePath } from '../../support/insurance';
import type { AppPage } from './app-page';

export async function pickSampleFromGallery(app: AppPage, fileName: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('Gallery');
  await (await fileChooser).setFiles(getSamplePath(fileName));
  await app.expectText('Read the details');
}
