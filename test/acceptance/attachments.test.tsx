import { waitFor } from '@testing-library/react-native';
import { PermissionDeniedError } from '@/services/files';
import { createCompany, type ApiUser } from '../support/api-user';
import {
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  pressControl,
  setAirplaneMode,
} from '../support/app-driver';
import { createLocalFile } from '../support/fake-files';

let user: ApiUser;

beforeEach(async () => {
  user = await createCompany();
});

async function openFilePicker() {
  const lead = await user.post('leads', { name: 'Rohan Mehta', phone: '9000000001' });
  const { files } = await launchApp({ user, path: `/leads/${lead.id}` });
  await pressControl('Add a file');
  return files;
}

test('an attached file opens with its original content', async () => {
  const files = await openFilePicker();
  files.pickFile.mockResolvedValue(createLocalFile('quote.pdf', 'file content'));
  await pressControl('Document');
  await pressControl('Activity', 'tab');
  await expectText('File added');
  await pressControl('Overview', 'tab');

  await pressControl(/^quote\.pdf/);

  await waitFor(() => expect(files.shareContent).toHaveBeenCalled());
  expect(Buffer.from(files.shareContent.mock.calls[0][0].content).toString()).toBe('file content');
});

test('a photo attached offline to an offline lead is uploaded after the lead and then released', async () => {
  const { files } = await launchApp({ user, path: '/leads/new' });
  files.pickFile.mockResolvedValue(createLocalFile('card.jpg', 'photo', 'image/jpeg'));
  setAirplaneMode(true);
  await fillFields({ Name: 'Rohan Mehta', Phone: '9000000001' });
  await pressControl('Save lead');
  await pressControl('Add a file');
  await pressControl('Camera');
  await expectText('card.jpg', 'You’re offline. 2 changes will sync later.');

  setAirplaneMode(false);

  await expectNoText('Pending sync');
  await expectOnServer(
    async () => user.listItems(`attachments?recordType=lead&recordId=${await user.findId('leads')}`),
    [{ fileName: 'card.jpg' }],
  );
  expect(files.retainedUris.size).toBe(0);
});

test('a denied camera is explained and the gallery stays on offer', async () => {
  const files = await openFilePicker();
  files.pickFile.mockRejectedValue(new PermissionDeniedError());

  await pressControl('Camera');

  await expectText(/not allowed to use the camera/, 'Gallery');
});

test('a file over 15 MB is refused before it is queued', async () => {
  const files = await openFilePicker();
  files.pickFile.mockResolvedValue({ ...createLocalFile('video.mp4', ''), byteCount: 16 * 1024 * 1024 });

  await pressControl('Document');

  await expectText('This file is larger than 15 MB. Choose a smaller one.');
  expect(files.retainedUris.size).toBe(0);
});
