import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportRead } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { Icon } from '@/ui/icon';
import { Card, Column, Inset, Row } from '@/ui/layout';
import { DividedList } from '@/ui/list-row';
import { OptionSheet } from '@/ui/sheets/option-sheet';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { getColumnLabel, getFieldLabel } from '../formatting';

type Mapping = ImportRead['mapping'];

const NO_FIELD = '';

function findFieldKey(mapping: Mapping, columnIndex: number): string {
  return Object.keys(mapping).find((key) => mapping[key] === columnIndex) ?? NO_FIELD;
}

/** A field has one column, so mapping it frees the column that it had. */
function mapColumn(mapping: Mapping, columnIndex: number, fieldKey: string): Mapping {
  const otherColumns = Object.fromEntries(Object.entries(mapping).filter(([, index]) => index !== columnIndex));
  return fieldKey === NO_FIELD ? otherColumns : { ...otherColumns, [fieldKey]: columnIndex };
}

interface ColumnRowProps {
  header: string;
  samples: string[];
  fieldLabel: string | undefined;
  onPress: () => void;
}

function ColumnRow({ header, samples, fieldLabel, onPress }: ColumnRowProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const target = fieldLabel ?? t('imports.mapping.leftOut');
  const color = fieldLabel ? 'info' : 'muted';
  return (
    <Touchable label={joinDetails(header, target)} onPress={onPress}>
      <Row gap={8}>
        <Column grow>
          <Text weight="medium" numberOfLines={2}>
            {header}
          </Text>
          <Text size={13} color="muted" numberOfLines={1}>
            {joinDetails(...samples) || t('imports.mapping.emptyColumn')}
          </Text>
        </Column>
        <Icon name="arrow-forward" size={16} />
        <Column grow>
          <Inset style={fieldLabel ? { backgroundColor: tints.info } : undefined}>
            <Text grow size={14} weight="medium" color={color} numberOfLines={2}>
              {target}
            </Text>
            <Icon name="chevron-down" size={16} color={color} />
          </Inset>
        </Column>
      </Row>
    </Touchable>
  );
}

interface ColumnListProps {
  record: ImportRead;
  mapping: Mapping;
  onChange: (mapping: Mapping) => void;
}

export function ColumnList({ record, mapping, onChange }: ColumnListProps) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const fieldOptions = record.fields.map(({ key }) => ({ value: key, label: getFieldLabel(record, key) }));
  return (
    <Card>
      <DividedList>
        {record.columns.map(
          ({ header, samples }, index) =>
            (header !== '' || samples.length > 0) && (
              <ColumnRow
                key={index}
                header={getColumnLabel(record, index)}
                samples={samples}
                fieldLabel={fieldOptions.find(({ value }) => value === findFieldKey(mapping, index))?.label}
                onPress={() => setOpenIndex(index)}
              />
            ),
        )}
      </DividedList>
      {openIndex !== null && (
        <OptionSheet
          title={getColumnLabel(record, openIndex)}
          subtitle={t('imports.mapping.question')}
          icon="grid-outline"
          options={[{ value: NO_FIELD, label: t('imports.mapping.leaveOut') }, ...fieldOptions]}
          value={findFieldKey(mapping, openIndex)}
          onChange={(fieldKey) => onChange(mapColumn(mapping, openIndex, fieldKey))}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Card>
  );
}
