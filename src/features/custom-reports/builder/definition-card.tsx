import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatasetRead, ReportDefinition } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import type { Option } from '@/ui/chips';
import { Icon, IconTile, type IconName } from '@/ui/icon';
import { Card, Row } from '@/ui/layout';
import { OptionSheet } from '@/ui/sheets/option-sheet';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { DATASET_STYLES } from '../../datasets/dataset-styles';
import { getFieldLabel } from '../../datasets/labels';
import { createDefinition, listDateFields, listMeasures, type Measure } from '../definition';
import { formatGrouping, formatMeasure, formatPeriod } from '../formatting';
import { ReportPeriodSheet } from '../period-sheet';
import type { ReportSpec } from '../queries';

type ChangeHandler = (changes: Partial<ReportDefinition>) => void;

interface RowStyle {
  label: string;
  icon: IconName;
  tone: Tone;
}

function SettingRow({
  label,
  icon,
  tone,
  text,
  onPress,
}: RowStyle & { text: string | undefined; onPress: () => void }) {
  return (
    <Touchable label={joinDetails(label, text)} onPress={onPress}>
      <Row gap={10}>
        <IconTile icon={icon} tone={tone} size={32} />
        <Text size={14} color="muted">
          {label}
        </Text>
        <Text grow weight="medium" align="right" numberOfLines={2}>
          {text}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Row>
    </Touchable>
  );
}

interface ChoiceRowProps extends RowStyle {
  options: (Option<string> & { changes: Partial<ReportDefinition> })[];
  value: string | undefined;
  onChange: ChangeHandler;
}

function ChoiceRow({ options, value, onChange, ...row }: ChoiceRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const findOption = (optionValue: string | undefined) => options.find((option) => option.value === optionValue);
  return (
    <>
      <SettingRow {...row} text={findOption(value)?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={row.label}
          icon={row.icon}
          tone={row.tone}
          options={options}
          value={value}
          onChange={(newValue) => newValue !== value && onChange({ ...findOption(newValue)?.changes })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function getMeasureKey({ aggregate, valueField }: Measure): string {
  return aggregate === 'count' ? aggregate : `${aggregate}:${valueField}`;
}

interface DefinitionCardProps {
  spec: ReportSpec;
  datasets: DatasetRead[];
  onChange: ChangeHandler;
}

export function DefinitionCard({ spec: { definition, dataset }, datasets, onChange }: DefinitionCardProps) {
  const { t } = useTranslation();
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const dateFields = listDateFields(dataset);
  const hasPeriod = Boolean(definition.period ?? definition.startDate);
  return (
    <Card gap={4}>
      <ChoiceRow
        label={t('customReports.records')}
        {...DATASET_STYLES[dataset.name]}
        options={datasets.map((option) => ({
          value: option.name,
          label: t(`datasets.names.${option.name}`),
          icon: DATASET_STYLES[option.name].icon,
          changes: createDefinition(option),
        }))}
        value={dataset.name}
        onChange={onChange}
      />
      <ChoiceRow
        label={t('customReports.show')}
        icon="calculator"
        tone="success"
        options={listMeasures(dataset).map((measure) => ({
          value: getMeasureKey(measure),
          label: formatMeasure(dataset, measure),
          changes: measure,
        }))}
        value={getMeasureKey(definition)}
        onChange={onChange}
      />
      <ChoiceRow
        label={t('customReports.groupBy')}
        icon="layers"
        tone="insurance"
        options={dataset.fields
          .filter((field) => field.isGroupable)
          .map((field) => ({ value: field.key, label: formatGrouping(field), changes: { groupBy: field.key } }))}
        value={definition.groupBy}
        onChange={onChange}
      />
      <SettingRow
        label={t('common.period')}
        icon="calendar"
        tone="warning"
        text={formatPeriod(definition)}
        onPress={() => setIsChoosingPeriod(true)}
      />
      {hasPeriod && dateFields.length > 1 && (
        <ChoiceRow
          label={t('customReports.dateField')}
          icon="time"
          tone="warning"
          options={dateFields.map((field) => ({
            value: field.key,
            label: getFieldLabel(field),
            changes: { dateField: field.key },
          }))}
          value={definition.dateField ?? dateFields[0]?.key}
          onChange={onChange}
        />
      )}
      {isChoosingPeriod && (
        <ReportPeriodSheet value={definition} onChange={onChange} onClose={() => setIsChoosingPeriod(false)} />
      )}
    </Card>
  );
}
