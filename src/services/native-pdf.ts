import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { nativeFiles } from './native-files';

// In points. Android takes the margins from the document's @page rule, and iOS from this option.
const A4_PAGE = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 40, left: 34 } };

export async function shareNativePdf({ baseName, html }: { baseName: string; html: string }): Promise<void> {
  const printedFile = new File((await printToFileAsync({ html, ...A4_PAGE })).uri);
  const content = await printedFile.bytes();
  printedFile.delete();
  await nativeFiles.shareContent({ name: `${baseName}.pdf`, type: 'application/pdf', content });
}
