import { addPredecessorOfSample, createAgency } from '../../../support/insurance';
import type { AppPage } from '../../support/app-page';
import { pickSampleFromGallery, readCroppedImage } from '../../support/scanning';
import { locateRecord, pressInOrder, type Scene } from '../scene';

const lifePolicyPath = locateRecord('policies?q=937214508', '/policies/:id');

async function createScanningAgency() {
  const user = await createAgency();
  await addPredecessorOfSample(user);
  return user;
}

async function reviewSample(app: AppPage) {
  await pickSampleFromGallery(app, 'motor_photo.jpg');
  await readCroppedImage(app);
  await app.expectText('This renews D104582231');
}

/** Headless Chromium has no camera, so the page gets a plain grey stream. */
async function attachCamera({ page }: AppPage) {
  await page.addInitScript(`navigator.mediaDevices.getUserMedia = async () => {
    const context = document.createElement('canvas').getContext('2d');
    context.fillStyle = 'dimgray';
    setInterval(() => context.fillRect(0, 0, 300, 150), 100);
    return context.canvas.captureStream();
  }`);
  await page.reload();
  await page.getByRole('button', { name: 'Turn on the light' }).waitFor();
}

/** The dev server always has a chat gateway, so the queue of a server without one is scripted. */
async function openSendNext(app: AppPage) {
  const nextReminder = {
    kind: 'expiry',
    customerName: 'Sunita Deshpande',
    phone: '+919000000100',
    body: 'Hello Sunita Deshpande, the expiry date of your Go Digit policy D104582231 is 13 Jan 2027.',
  };
  await app.page.route('**/phone-reminders*', (route) => route.fulfill({ json: { count: 4, nextReminder } }));
  await app.page.reload();
  await app.press('Send 4 reminders from this phone');
}

async function startOldPolicy(app: AppPage) {
  await app.press('Life', 'radio');
  await app.press('Starts');
  await app.page.locator('input[type=date]').fill('2019-03-25');
  await app.page.getByRole('button', { name: 'OK', exact: true }).click();
  await app.findControl('First commission received', 'switch').scrollIntoViewIfNeeded();
}

const insuranceScenes: Scene[] = [
  { name: 'home', path: '/' },
  { name: 'policy-list', path: '/main', hasDataStates: true },
  { name: 'policy-filters', path: '/policies', prepare: pressInOrder('Filters') },
  { name: 'policy-sort-sheet', path: '/policies', prepare: pressInOrder('Sort') },
  { name: 'policy-detail', path: locateRecord('policies?q=MH08AP2268&status=active', '/policies/:id') },
  { name: 'policy-premiums', path: lifePolicyPath, prepare: (app) => app.press('Premiums', 'tab') },
  { name: 'policy-menu', path: lifePolicyPath, prepare: pressInOrder('More actions') },
  { name: 'policy-form', path: '/policies/new' },
  { name: 'old-policy-form', path: '/policies/new', prepare: startOldPolicy },
  { name: 'policy-renew', path: locateRecord('policies?q=MH12AB1234', '/policies/:id/renew') },
  { name: 'insurer-sheet', path: '/policies/new', prepare: pressInOrder('Insurer') },
  {
    name: 'customer',
    path: locateRecord('customers?q=sunita', '/customers/:id'),
    prepare: (app) => app.press(/^Policies/, 'tab'),
  },
  { name: 'renewals', path: '/renewals', hasDataStates: true },
  { name: 'renewals-selection', path: '/renewals', prepare: pressInOrder('Select several', 'Select all') },
  { name: 'renewal-actions', path: '/renewals', prepare: pressInOrder(/^Sunita/) },
  { name: 'not-renewing', path: '/renewals', prepare: pressInOrder(/^Sunita/, 'Not renewing') },
  { name: 'send-next', path: '/renewals', prepare: openSendNext },
  { name: 'premiums-due', path: '/premiums-due', hasDataStates: true },
  { name: 'premium-sheet', path: '/premiums-due', prepare: pressInOrder(/^Sunita/, 'Record premium') },
  { name: 'claim-list', path: '/claims', hasDataStates: true },
  { name: 'claim-detail', path: locateRecord('claims?status=review', '/claims/:id') },
  {
    name: 'claim-settlement',
    path: locateRecord('claims?status=approved', '/claims/:id'),
    prepare: pressInOrder('Mark settled'),
  },
  { name: 'claim-menu', path: locateRecord('claims', '/claims/:id'), prepare: pressInOrder('More actions') },
  { name: 'claim-form', path: '/claims/new' },
  { name: 'claim-policy-sheet', path: '/claims/new', prepare: pressInOrder('Policy') },
  { name: 'commissions', path: '/commissions', hasDataStates: true },
  { name: 'commission-month-sheet', path: '/commissions', prepare: pressInOrder(/^Month · /) },
  { name: 'commission-share', path: '/commissions', prepare: pressInOrder('Set share') },
  { name: 'commission-list', path: '/commissions/list', hasDataStates: true },
  { name: 'commission-sheet', path: '/commissions/list?view=short', prepare: pressInOrder(/^Vidya/) },
  {
    name: 'commission-reverse-sheet',
    path: '/commissions/list?view=short',
    prepare: pressInOrder(/^Vidya/, 'Reverse receipt'),
  },
  { name: 'opening-commission', path: lifePolicyPath, prepare: pressInOrder(/^First premium/) },
  { name: 'single-receipt', path: '/commissions/list', prepare: pressInOrder(/^Nimbus/, 'Record receipt') },
  {
    name: 'receipt',
    path: '/commissions/list',
    prepare: pressInOrder('Select several', 'Select all', /^Record receipt/),
  },
  { name: 'scan-camera', path: '/policies/scan', prepare: attachCamera },
  { name: 'scan-denied', path: '/policies/scan', prepare: (app) => app.expectText('Open Settings') },
  { name: 'scan-crop', path: '/policies/scan', prepare: (app) => pickSampleFromGallery(app, 'motor_photo.jpg') },
  { name: 'scan-review', path: '/policies/scan', getUser: createScanningAgency, prepare: reviewSample },
  {
    name: 'scan-compare',
    path: '/policies/scan',
    getUser: createScanningAgency,
    prepare: (app) => reviewSample(app).then(() => app.press(/^Policy photo/)),
  },
  {
    name: 'scan-id-card',
    path: '/customers/scan',
    async prepare(app) {
      await pickSampleFromGallery(app, 'pan.jpg');
      await readCroppedImage(app);
      await app.expectText(/^Read from the ID card/);
    },
  },
];

export const scenes = insuranceScenes.map((scene): Scene => ({
  ...scene,
  name: `insurance-${scene.name}`,
  mode: 'insurance',
}));
