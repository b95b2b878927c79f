import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeadStage, type Permission } from '@/api/generated';
import { listSourceOptions } from '@/features/leads/options';
import { useMemberOptions } from '@/features/team/queries';
import { usePermission } from '@/stores/membership';
import { ChipField, SelectField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-fields';
import { StateField } from '@/ui/form/state-field';
import { TextField } from '@/ui/form/text-field';
import { TitledCard } from '@/ui/sections';
import { Text } from '@/ui/text';
import { needsDefault, type DefaultFieldsProps } from './defaults-schema';

const DEFAULT_BASES = ['monthly', 'daily'] as const;

export function DefaultsCard({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <TitledCard title={t('imports.defaults.missingTitle')}>
      <Text size={13} color="muted">
        {t(Children.toArray(children).length > 0 ? 'imports.defaults.missingHint' : 'imports.defaults.nothingMissing')}
      </Text>
      {children}
    </TitledCard>
  );
}

export function StateDefault({ control }: Pick<DefaultFieldsProps, 'control'>) {
  const { t } = useTranslation();
  return (
    <StateField
      control={control}
      name="stateCode"
      label={t('imports.defaults.state')}
      hint={t('imports.defaults.stateHint')}
    />
  );
}

export function AgentDefault({
  control,
  permission,
}: Pick<DefaultFieldsProps, 'control'> & { permission: Permission }) {
  const { t } = useTranslation();
  return (
    <SelectField control={control} name="agentId" label={t('fields.agentId')} options={useMemberOptions(permission)} />
  );
}

function CategoryDefault({ control }: Pick<DefaultFieldsProps, 'control'>) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="category"
      label={t('fields.category')}
      hint={t('imports.defaults.categoryHint')}
      kind="name"
    />
  );
}

export function CustomerDefaults({ record, control }: DefaultFieldsProps) {
  return (
    <DefaultsCard>{needsDefault(record, 'stateCode', 'gstin') && <StateDefault control={control} />}</DefaultsCard>
  );
}

export function LeadDefaults({ record, control }: DefaultFieldsProps) {
  const { t } = useTranslation();
  const canAssign = usePermission('lead_access_all');
  const stageOptions = Object.values(LeadStage).map((value) => ({ value, label: t(`leads.stages.${value}`) }));
  return (
    <DefaultsCard>
      {needsDefault(record, 'source') && (
        <ChipField control={control} name="source" label={t('fields.source')} options={listSourceOptions()} />
      )}
      {needsDefault(record, 'stage') && (
        <ChipField control={control} name="stage" label={t('fields.stage')} options={stageOptions} />
      )}
      {canAssign && needsDefault(record, 'agentId') && <AgentDefault control={control} permission="lead_access" />}
    </DefaultsCard>
  );
}

export function AssetDefaults({ record, control }: DefaultFieldsProps) {
  const { t } = useTranslation();
  return (
    <DefaultsCard>
      {needsDefault(record, 'category') && <CategoryDefault control={control} />}
      {needsDefault(record, 'monthlyRate', 'dailyRate', 'rate') && (
        <TextField control={control} name="monthlyRate" label={t('fields.monthlyRate')} kind="money" />
      )}
    </DefaultsCard>
  );
}

export function RentalDefaults({ record, control }: DefaultFieldsProps) {
  const { t } = useTranslation();
  const basisOptions = DEFAULT_BASES.map((value) => ({ value, label: t(`challans.bases.${value}`) }));
  return (
    <DefaultsCard>
      {needsDefault(record, 'billedUpTo') && (
        <DateField
          isClearable
          control={control}
          name="billedUpTo"
          label={t('imports.fields.billedUpTo')}
          hint={t('imports.defaults.billedHint')}
        />
      )}
      {needsDefault(record, 'basis') && (
        <ChipField control={control} name="basis" label={t('imports.fields.basis')} options={basisOptions} />
      )}
      {needsDefault(record, 'category') && <CategoryDefault control={control} />}
      {needsDefault(record, 'stateCode', 'gstin') && <StateDefault control={control} />}
    </DefaultsCard>
  );
}

export function InvoiceDefaults({ record, control }: DefaultFieldsProps) {
  const { t } = useTranslation();
  return (
    <DefaultsCard>
      {needsDefault(record, 'date') && (
        <DateField isClearable control={control} name="date" label={t('imports.fields.date')} />
      )}
      {needsDefault(record, 'dueDate') && (
        <TextField control={control} name="dueDayCount" label={t('imports.defaults.dueDays')} kind="digits" />
      )}
      {needsDefault(record, 'stateCode', 'gstin') && <StateDefault control={control} />}
    </DefaultsCard>
  );
}
