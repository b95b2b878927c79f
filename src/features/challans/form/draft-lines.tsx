import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Basis } from '@/api/generated';
import { groupItems, toggleItem } from '@/lib/collections';
import { joinDetails } from '@/lib/text';
import { Button, IconButton } from '@/ui/button';
import { CheckRow } from '@/ui/check-row';
import { MultiChipGroup } from '@/ui/chips';
import { GrowingList } from '@/ui/growing-list';
import { Row } from '@/ui/layout';
import { DividedList } from '@/ui/list-row';
import { formatAssetName } from '../../assets/serials';
import { formatAccessories, formatRent } from '../formatting';
import { LineTermsSheet } from './line-terms-sheet';
import { getRateName, type DraftLine } from './schema';

interface DraftLinesProps {
  lines: DraftLine[];
  basis: Basis;
  onChange: (lines: DraftLine[]) => void;
}

/** The chosen assets. Edits apply to the selected ones, or to all while none is selected. */
export function DraftLines({ lines, basis, onChange }: DraftLinesProps) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isEditing, setIsEditing] = useState(false);
  const isSelected = (line: DraftLine) => selectedIds.includes(line.id);
  const selectedLines = lines.filter(isSelected);
  const editedLines = selectedLines.length > 0 ? selectedLines : lines;
  const models = [...groupItems(lines, (line) => line.model)];

  function replaceLines(newLines: DraftLine[]) {
    onChange(newLines);
    setSelectedIds([]);
  }

  return (
    <>
      {models.length > 1 && lines.length > models.length && (
        <MultiChipGroup
          options={models.map(([model, { length }]) => ({ value: model, label: `${length} × ${model}` }))}
          values={models.filter(([, modelLines]) => modelLines.every(isSelected)).map(([model]) => model)}
          onChange={(names) =>
            setSelectedIds(lines.filter((line) => names.includes(line.model)).map((line) => line.id))
          }
        />
      )}
      <Row gap={8}>
        <Button
          grow
          variant="outline"
          icon="pricetag-outline"
          label={`${t('challans.rateAndAccessories')} (${editedLines.length})`}
          onPress={() => setIsEditing(true)}
        />
        {selectedLines.length > 0 && (
          <IconButton
            isOutlined
            label={t('challans.removeSelected')}
            icon="trash-outline"
            color="danger"
            onPress={() => replaceLines(lines.filter((line) => !isSelected(line)))}
          />
        )}
      </Row>
      <GrowingList items={lines} initialCount={10}>
        {(visibleLines) => (
          <DividedList>
            {visibleLines.map((line) => (
              <CheckRow
                key={line.id}
                title={formatAssetName(line)}
                subtitle={joinDetails(formatRent(line[getRateName(basis)], basis), formatAccessories(line.accessories))}
                isChecked={isSelected(line)}
                onPress={() => setSelectedIds(toggleItem(selectedIds, line.id))}
              />
            ))}
          </DividedList>
        )}
      </GrowingList>
      {isEditing && (
        <LineTermsSheet
          lines={editedLines}
          basis={basis}
          onApply={(changes) =>
            replaceLines(lines.map((line) => (editedLines.includes(line) ? { ...line, ...changes } : line)))
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
