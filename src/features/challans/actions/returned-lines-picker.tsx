import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChallanLineRead } from '@/api/generated';
import { Button } from '@/ui/button';
import { CheckRow } from '@/ui/check-row';
import { GrowingList } from '@/ui/growing-list';
import { Column, Row } from '@/ui/layout';
import { DividedList } from '@/ui/list-row';
import { ScannerSheet, type ScanFeedback } from '../../assets/scanner-sheet';
import { formatAssetName, isSameSerial } from '../../assets/serials';
import { AccessoryChecklist } from './accessory-checklist';

/** Maps the id of each line that comes back to its missing accessories. */
type ReturnedLines = Record<string, string[]>;

interface ReturnedLinesPickerProps {
  lines: ChallanLineRead[];
  value: ReturnedLines;
  onChange: (value: ReturnedLines) => void;
}

export function ReturnedLinesPicker({ lines, value, onChange }: ReturnedLinesPickerProps) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const selectedCount = Object.keys(value).length;
  const isAllSelected = selectedCount === lines.length;

  function toggleLine(lineId: string) {
    const { [lineId]: missingAccessories, ...otherLines } = value;
    onChange(missingAccessories ? otherLines : { ...value, [lineId]: [] });
  }

  function toggleAllLines() {
    onChange(isAllSelected ? {} : Object.fromEntries(lines.map(({ id }) => [id, value[id] ?? []])));
  }

  function selectSerial(serial: string): ScanFeedback {
    const line = lines.find(({ asset }) => isSameSerial(asset.serial, serial));
    if (!line) return { isAccepted: false, text: t('challans.notOnChallan', { serial }) };
    if (value[line.id]) return { isAccepted: false, text: t('assets.alreadyAdded', { serial }) };
    toggleLine(line.id);
    return { isAccepted: true, text: t('assets.added', { name: formatAssetName(line.asset) }) };
  }

  function renderLine({ id, asset, accessories }: ChallanLineRead) {
    const missingAccessories = value[id];
    return (
      <Column key={id} gap={8}>
        <CheckRow
          title={asset.model}
          subtitle={asset.serial}
          isChecked={Boolean(missingAccessories)}
          onPress={() => toggleLine(id)}
        />
        {missingAccessories && (
          <AccessoryChecklist
            accessories={accessories}
            missingAccessories={missingAccessories}
            onChange={(names) => onChange({ ...value, [id]: names })}
          />
        )}
      </Column>
    );
  }

  return (
    <>
      <Row gap={8} align="stretch">
        <Button
          grow
          variant="tinted"
          label={isAllSelected ? t('assets.clearSelection') : t('assets.selectAll', { total: lines.length })}
          onPress={toggleAllLines}
        />
        <Button
          grow
          variant="tinted"
          icon="barcode-outline"
          label={t('assets.scan')}
          onPress={() => setIsScanning(true)}
        />
      </Row>
      <GrowingList items={lines}>
        {(visibleLines) => <DividedList>{visibleLines.map(renderLine)}</DividedList>}
      </GrowingList>
      {isScanning && (
        <ScannerSheet
          subtitle={t('assets.selectedCount', { total: selectedCount })}
          onSerial={selectSerial}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
