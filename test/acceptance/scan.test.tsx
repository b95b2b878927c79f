import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { client } from '@/api/generated/client.gen';
import type { ApiUser } from '../support/api-user';
import {
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  pressControl,
  runBesideApp,
} from '../support/app-driver';
import { createLocalFile } from '../support/fake-files';
import { createFakeServices } from '../support/fake-services';
import { addPredecessorOfSample, createAgency, getSamplePath } from '../support/insurance';

let user: ApiUser;

beforeEach(async () => {
  user = await createAgency();
});

async function photographSample(path: string, fileName: string) {
  const services = await launchApp({ user, path });
  services.camera.takePhoto.mockResolvedValue(createLocalFile(fileName, readFileSync(getSamplePath(fileName))).uri);
  await pressControl('Take photo');
  await pressControl('Read the details');
  return services;
}

test('check 6: a policy photo fills the form with the number and dates, and is saved only after confirmation', async () => {
  await addPredecessorOfSample(user);

  await photographSample('/policies/scan', 'motor_photo.jpg');

  await expectText('5 Apr 2026', '4 Apr 2027', 'Existing customer', 'This renews D104582231');
  expect(screen.getByLabelText('Policy number')).toHaveDisplayValue('97657731260100096610');
  expect(await runBesideApp(user.listItems('policies?q=9765773'))).toEqual([]);

  await pressControl('Confirm and save');

  await expectOnServer(
    async () => user.listItems(`attachments?recordType=policy&recordId=${await user.findId('policies?q=9765773')}`),
    [{ fileName: 'scan.jpg' }],
  );
});

test('a value read with low confidence is marked until the user edits it', async () => {
  const scan = { policyNo: 'D1O4582231', lowConfidenceFields: ['policyNo'] };
  const { files } = await launchApp({ user, path: '/policies/scan' });
  files.pickFile.mockResolvedValue(createLocalFile('policy.pdf', '%PDF-1.7', 'application/pdf'));
  client.getConfig().axios!.interceptors.request.use((config) => {
    if (config.url?.endsWith('/ocr'))
      config.adapter = async () => ({ config, data: scan, status: 200, statusText: 'OK', headers: {} });
    return config;
  });
  await pressControl('PDF');
  await expectText('This was hard to read. Please check it.');

  await fillFields({ 'Policy number': 'D104582231' });

  await expectNoText('This was hard to read. Please check it.');
});

test('an Aadhaar card fills a customer with the masked number, and its photo is deleted', async () => {
  const { camera } = await photographSample('/customers/scan', 'aadhaar.jpg');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Yamini Moharath');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Aadhaar: XXXXXXXX5311');
  expect(camera.deleteCachedFile).toHaveBeenCalledTimes(1);
});

test('a denied camera is explained, with the gallery and typing on offer', async () => {
  const services = createFakeServices();
  services.camera.requestPermission.mockResolvedValue(false);

  await launchApp({ user, services, path: '/policies/scan' });

  await expectText(/needs the camera/, 'Gallery', 'Type the details instead');
});

test('a refused file opens the empty form with the reason', async () => {
  const { files } = await launchApp({ user, path: '/policies/scan' });
  files.pickFile.mockResolvedValue(createLocalFile('policy.pdf', '%PDF-1.7 damaged', 'application/pdf'));

  await pressControl('PDF');

  await expectText('This PDF is damaged and cannot be opened.');
  expect(screen.getByLabelText('Policy number')).toHaveDisplayValue('');
});
