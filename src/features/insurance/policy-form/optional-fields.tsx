import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PremiumFrequency } from '@/api/generated';
import { usePermission, useToday } from '@/stores/membership';
import { SelectField } from '@/ui/form/choice-fields';
import { CollapsibleCard } from '@/ui/form/collapsible-card';
import { DateField } from '@/ui/form/date-fields';
import { PickerField } from '@/ui/form/picker-field';
import { SwitchField } from '@/ui/form/switch-field';
import { TextField } from '@/ui/form/text-field';
import { Card, Row } from '@/ui/layout';
import { CustomFormFields } from '../../custom-fields/custom-inputs';
import { useHasRequiredCustomField } from '../../custom-fields/queries';
import { useMemberOptions } from '../../team/queries';
import { MarkedTextField } from './scan-marks';
import { isPastFirstYear, type PolicyForm } from './schema';

type ControlProps = Pick<PolicyForm, 'control'>;

/** Only a policy that is over a year old asks whether its first commission has been received. */
export function CommissionReceivedField({ control }: ControlProps) {
  const { t } = useTranslation();
  const today = useToday();
  const startDate = useWatch({ control, name: 'startDate' });
  if (!isPastFirstYear(startDate, today)) return null;
  return (
    <SwitchField
      control={control}
      name="isCommissionReceived"
      label={t('insurance.commissionReceived')}
      hint={t('insurance.commissionReceivedHint')}
    />
  );
}

export function MotorCard({ control }: ControlProps) {
  const { t } = useTranslation();
  return (
    <Card gap={14}>
      <MarkedTextField control={control} name="vehicleNo" label={t('fields.vehicleNo')} kind="code" />
      <Row align="flex-start">
        <TextField grow control={control} name="thirdPartyPremium" label={t('fields.thirdPartyPremium')} kind="money" />
        <TextField
          grow
          control={control}
          name="thirdPartyCommissionPct"
          label={t('fields.thirdPartyCommissionPct')}
          kind="decimal"
        />
      </Row>
      <TextField control={control} name="noClaimBonusPct" label={t('fields.noClaimBonusPct')} kind="decimal" />
    </Card>
  );
}

export function InstalmentCard({ control }: ControlProps) {
  const { t } = useTranslation();
  const hasInstalments = useWatch({ control, name: 'premiumFrequency' }) !== '';
  const frequencyOptions = [
    { value: '', label: t('insurance.frequencies.once') },
    ...Object.values(PremiumFrequency).map((value) => ({ value, label: t(`insurance.frequencies.${value}`) })),
  ];
  return (
    <Card gap={14}>
      <PickerField
        control={control}
        name="premiumFrequency"
        label={t('fields.premiumFrequency')}
        hint={hasInstalments ? t('insurance.instalmentHint') : undefined}
        options={frequencyOptions}
      />
      {hasInstalments && (
        <>
          <DateField
            control={control}
            name="premiumsPaidThrough"
            label={t('fields.premiumsPaidThrough')}
            hint={t('insurance.paidThroughHint')}
          />
          <DateField
            isClearable
            control={control}
            name="lastPremiumDate"
            label={t('fields.lastPremiumDate')}
            hint={t('insurance.lastPremiumHint')}
          />
          <TextField
            control={control}
            name="renewalCommissionPct"
            label={t('fields.renewalCommissionPct')}
            hint={t('insurance.renewalRateHint')}
            kind="decimal"
          />
        </>
      )}
    </Card>
  );
}

export function MorePolicyDetails({ control, isInitiallyOpen }: ControlProps & { isInitiallyOpen: boolean }) {
  const { t } = useTranslation();
  const canAssign = usePermission('policy_read_all');
  const agentOptions = useMemberOptions('policy_write');
  return (
    <CollapsibleCard
      control={control}
      title={t('common.moreDetails')}
      fieldNames={['planName', 'agentId', 'note', 'custom']}
      isInitiallyOpen={useHasRequiredCustomField('policy') || isInitiallyOpen}
    >
      <TextField control={control} name="planName" label={t('fields.planName')} kind="name" />
      {canAssign && <SelectField control={control} name="agentId" label={t('fields.agentId')} options={agentOptions} />}
      <TextField control={control} name="note" label={t('fields.note')} kind="multiline" />
      <CustomFormFields control={control} entity="policy" />
      <SwitchField
        control={control}
        name="remindersPaused"
        label={t('fields.remindersPaused')}
        hint={t('insurance.pauseHint')}
      />
    </CollapsibleCard>
  );
}
