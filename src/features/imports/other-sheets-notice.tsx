import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openImportSheet, type ImportRead } from '@/api/generated';
import { TRANSFER_TIMEOUT_MS } from '@/api/uploads';
import { LinkButton } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { OptionSheet } from '@/ui/sheets/option-sheet';
import { useCommand } from '@/ui/use-command';
import { cacheImport, useImportPath } from './queries';

/** Says that a workbook has sheets that this import leaves out. `onLeave` runs before another one opens. */
export function OtherSheetsNotice({ record, onLeave }: { record: ImportRead; onLeave?: () => void }) {
  const { t } = useTranslation();
  const path = useImportPath();
  const [isChoosing, setIsChoosing] = useState(false);
  const openSheet = useCommand(async (sheetName: string) => {
    onLeave?.();
    const { data } = await openImportSheet({ path, body: { sheetName }, timeout: TRANSFER_TIMEOUT_MS });
    cacheImport({ ...path, id: data.id }, data);
    router.replace(`/imports/${data.id}`);
  });
  if (record.otherSheetNames.length === 0) return null;
  return (
    <>
      <Notice text={t('imports.otherSheets', { name: record.sheetName, count: record.otherSheetNames.length })}>
        {record.canOpenSheets && (
          <LinkButton
            label={t(openSheet.isRunning ? 'common.loading' : 'imports.chooseSheet')}
            isDisabled={openSheet.isRunning}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </Notice>
      {isChoosing && (
        <OptionSheet
          title={t('imports.chooseSheet')}
          subtitle={record.fileName}
          icon="albums-outline"
          options={record.otherSheetNames.map((name) => ({ value: name, label: name }))}
          value={undefined}
          onChange={openSheet.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
