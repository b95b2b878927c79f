import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LeadSource, type LeadRead } from '@/api/generated';
import { formatDecimal } from '@/lib/money';
import { useSave } from '@/offline/use-save';
import { useMember, usePermission } from '@/stores/membership';
import { ChipField, MultiChipField, SelectField } from '@/ui/form/choice-fields';
import { CollapsibleCard } from '@/ui/form/collapsible-card';
import { InstantField } from '@/ui/form/date-fields';
import { optionalMoney, optionalText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { CustomFormFields } from '../custom-fields/custom-inputs';
import { useHasRequiredCustomField } from '../custom-fields/queries';
import { useCustomSchema, type CustomValues } from '../custom-fields/values';
import { contactShape, getContactFormValues, listChannelOptions, reachableCheck } from '../customers/contact';
import { ContactPickerButton } from '../customers/contact-picker-button';
import { DuplicateNotice } from './duplicate-notice';
import { listSourceOptions, useAssigneeOptions } from './options';
import { useLead } from './queries';

function useLeadSchema(storedCustomValues: CustomValues | undefined) {
  return z
    .object({
      custom: useCustomSchema('lead', storedCustomValues),
      ...contactShape,
      source: z.enum(LeadSource),
      value: optionalMoney,
      assigneeId: optionalText,
      nextFollowUp: optionalText,
    })
    .check(reachableCheck);
}

export function LeadFormScreen({ lead }: { lead?: LeadRead }) {
  const { t } = useTranslation();
  const { userId } = useMember();
  const canAssign = usePermission('lead_access_all');
  const assigneeOptions = useAssigneeOptions(t('leads.unassigned'));
  const hasRequiredCustomField = useHasRequiredCustomField('lead');
  const save = useSave();
  const recordId = useRecordId(lead?.id);
  const { control, setValue, createSubmitHandler, pickChangedFields } = useAppForm(useLeadSchema(lead?.custom), {
    ...getContactFormValues(lead),
    source: lead?.source ?? 'manual',
    value: lead?.value ? formatDecimal(lead.value) : '',
    assigneeId: lead ? (lead.assigneeId ?? '') : userId,
    nextFollowUp: lead?.nextFollowUp ?? '',
  });
  const phoneText = useWatch({ control, name: 'phone' });

  const saveLead = createSubmitHandler(async (payload) => {
    const options = { title: payload.name, isFullEdit: true };
    if (lead) {
      await save({ type: 'lead.update', recordId, payload: pickChangedFields(payload) }, options);
      goBack();
    } else {
      await save({ type: 'lead.create', recordId, payload }, options);
      router.replace(`/leads/${recordId}`);
    }
  });

  return (
    <FormScreen
      control={control}
      title={t(lead ? 'leads.edit' : 'leads.new')}
      submitLabel={t('leads.save')}
      onSubmit={saveLead}
    >
      <Card gap={14}>
        {!lead && <ContactPickerButton onFill={(name, value) => setValue(name, value, { shouldDirty: true })} />}
        <TextField control={control} name="name" label={t('fields.name')} kind="name" />
        <TextField control={control} name="phone" label={t('fields.phone')} kind="phone" />
        <DuplicateNotice phoneText={phoneText} lead={lead ?? { id: recordId }} />
        <TextField control={control} name="value" label={t('fields.value')} kind="money" />
        <ChipField control={control} name="source" label={t('fields.source')} options={listSourceOptions()} />
        <MultiChipField
          control={control}
          name="consentChannels"
          label={t('customers.consentQuestion')}
          options={listChannelOptions()}
        />
      </Card>
      <CollapsibleCard
        control={control}
        title={t('common.moreDetails')}
        fieldNames={['email', 'nextFollowUp', 'assigneeId', 'note', 'custom']}
        isInitiallyOpen={Boolean(lead) || hasRequiredCustomField}
      >
        <TextField control={control} name="email" label={t('fields.email')} kind="email" />
        <InstantField control={control} name="nextFollowUp" label={t('fields.nextFollowUp')} isClearable />
        {canAssign && (
          <SelectField control={control} name="assigneeId" label={t('fields.assigneeId')} options={assigneeOptions} />
        )}
        <TextField control={control} name="note" label={t('fields.note')} kind="multiline" />
        <CustomFormFields control={control} entity="lead" />
      </CollapsibleCard>
    </FormScreen>
  );
}

export function EditLeadScreen() {
  const { t } = useTranslation();
  const lead = useLead(useRouteId());
  return lead.data ? <LeadFormScreen lead={lead.data} /> : <FallbackScreen title={t('leads.edit')} state={lead} />;
}
