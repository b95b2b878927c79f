import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { shareNativePdf } from './native-pdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { baseName: 'QT-0001', html: '<p>Quotation</p>' };
const printedFile = new File(Paths.cache, 'printed.pdf');

beforeEach(() => {
  printedFile.create({ overwrite: true });
  printedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
});

test("the printed PDF is shared under the document's name", async () => {
  await shareNativePdf(DOCUMENT);

  const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect([sharedFile.name, await sharedFile.text()]).toEqual(['QT-0001.pdf', '%PDF']);
});

test('the temporary PDF is deleted', async () => {
  await shareNativePdf(DOCUMENT);

  expect(printedFile.exists).toBe(false);
});
