import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listPolicyTypeOptions } from '@/features/insurance/policy-display';
import { usePermission } from '@/stores/membership';
import { ChipField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-fields';
import { SwitchField } from '@/ui/form/switch-field';
import { TextField } from '@/ui/form/text-field';
import { TitledCard } from '@/ui/sections';
import { AgentDefault, DefaultsCard, StateDefault } from './default-fields';
import { findColumn, needsDefault, type DefaultFieldsProps } from './defaults-schema';

const GST_OPTIONS = ['5', '12', '18'].map((value) => ({ value, label: `${value}%` }));

function MissingTerms({ record, control }: DefaultFieldsProps) {
  const { t } = useTranslation();
  const canAssign = usePermission('policy_read_all');
  return (
    <DefaultsCard>
      {needsDefault(record, 'type', 'vehicleNo') && (
        <ChipField control={control} name="type" label={t('fields.type')} options={listPolicyTypeOptions()} />
      )}
      {needsDefault(record, 'insurer') && (
        <TextField control={control} name="insurer" label={t('fields.insurer')} kind="name" />
      )}
      {(needsDefault(record, 'startDate') || needsDefault(record, 'endDate')) && (
        <TextField
          control={control}
          name="termMonthCount"
          label={t('imports.defaults.term')}
          hint={t('imports.defaults.termHint')}
          kind="digits"
        />
      )}
      {needsDefault(record, 'commissionPct', 'commissionAmount') && (
        <TextField control={control} name="commissionPct" label={t('fields.commissionPct')} kind="decimal" />
      )}
      {canAssign && needsDefault(record, 'agentId') && <AgentDefault control={control} permission="policy_write" />}
      {needsDefault(record, 'stateCode', 'gstin') && <StateDefault control={control} />}
    </DefaultsCard>
  );
}

export function PolicyDefaults({ record, control }: DefaultFieldsProps) {
  const { t } = useTranslation();
  const canSettleCommissions = usePermission('commission_manage');
  const premiumIncludesGst = useWatch({ control, name: 'premiumIncludesGst' });
  const hasFractions = record.fields.some(
    ({ key, kind }) => kind === 'percentage' && findColumn(record, key)?.hasFractions,
  );
  return (
    <>
      <TitledCard title={t('imports.defaults.premiumTitle')}>
        <SwitchField
          control={control}
          name="premiumIncludesGst"
          label={t('imports.defaults.includesGst')}
          hint={t('imports.defaults.includesGstHint')}
        />
        {premiumIncludesGst && needsDefault(record, 'premiumGst') && (
          <ChipField
            control={control}
            name="premiumGstPct"
            label={t('fields.gstPct')}
            hint={t('imports.defaults.gstHint')}
            options={GST_OPTIONS}
          />
        )}
        {hasFractions && (
          <SwitchField
            control={control}
            name="readsFractions"
            label={t('imports.defaults.fractions')}
            hint={t('imports.defaults.fractionsHint')}
          />
        )}
        <SwitchField
          control={control}
          name="linksRenewals"
          label={t('imports.defaults.linksRenewals')}
          hint={t('imports.defaults.linksRenewalsHint')}
        />
        <DateField
          isClearable
          control={control}
          name="settledUpTo"
          label={t('imports.defaults.settledUpTo')}
          hint={t(canSettleCommissions ? 'imports.defaults.settledHint' : 'imports.defaults.settledAgentHint')}
        />
      </TitledCard>
      <MissingTerms record={record} control={control} />
    </>
  );
}
