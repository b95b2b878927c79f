import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Priority, RecordType, type TicketRead } from '@/api/generated';
import { useSave } from '@/offline/use-save';
import { useMember } from '@/stores/membership';
import { ChipField, SelectField } from '@/ui/form/choice-fields';
import { optionalLongText, optionalText, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { CustomerField } from '../billing/customer-field';
import { CustomFormFields } from '../custom-fields/custom-inputs';
import { useCustomSchema, type CustomValues } from '../custom-fields/values';
import { listPriorityOptions } from '../tasks/priority';
import { useMemberOptions } from '../team/queries';
import { useTicket } from './queries';
import { TicketLinkInput } from './ticket-link-input';

function useTicketSchema(storedCustomValues: CustomValues | undefined) {
  return z.object({
    custom: useCustomSchema('ticket', storedCustomValues),
    customerId: z.string().min(1, 'customer_required'),
    subject: requiredText,
    note: optionalLongText,
    priority: z.enum(Priority),
    assigneeId: optionalText,
    link: z.object({ recordType: z.enum(RecordType).nullish(), recordId: z.string().nullish() }),
  });
}

export function TicketFormScreen({ ticket }: { ticket?: TicketRead }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ customerId?: string; subject?: string; note?: string }>();
  const { userId } = useMember();
  const save = useSave();
  const recordId = useRecordId(ticket?.id);
  const initialValues = ticket ?? params;
  const initialLink = { recordType: ticket?.recordType, recordId: ticket?.recordId, recordTitle: ticket?.recordTitle };
  const { control, setValue, createSubmitHandler, pickChangedFields } = useAppForm(useTicketSchema(ticket?.custom), {
    customerId: initialValues.customerId ?? '',
    subject: initialValues.subject ?? '',
    note: initialValues.note ?? '',
    priority: ticket?.priority ?? 'medium',
    assigneeId: ticket ? (ticket.assigneeId ?? '') : userId,
    link: initialLink,
    custom: ticket?.custom ?? {},
  });
  const linkField = useController({ control, name: 'link' }).field;
  const customerId = useWatch({ control, name: 'customerId' });

  // The linked record belongs to the customer, so choosing another customer clears it.
  useEffect(() => {
    if (!ticket) setValue('link', {});
  }, [customerId, setValue, ticket]);

  const saveTicket = createSubmitHandler(async ({ link, ...fields }) => {
    const options = { title: fields.subject, isFullEdit: true };
    if (ticket) {
      const payload = { ...pickChangedFields(fields), ...pickChangedFields({ link }).link };
      await save({ type: 'ticket.update', recordId, payload }, options);
      goBack();
    } else {
      await save({ type: 'ticket.create', recordId, payload: { ...fields, ...link } }, options);
      router.replace(`/tickets/${recordId}`);
    }
  });

  return (
    <FormScreen
      control={control}
      title={t(ticket ? 'tickets.edit' : 'tickets.new')}
      subtitle={ticket?.customerName}
      submitLabel={t('tickets.save')}
      onSubmit={saveTicket}
    >
      <Card gap={14}>
        {!ticket && <CustomerField control={control} name="customerId" label={t('fields.customerName')} />}
        <TextField control={control} name="subject" label={t('fields.subject')} />
        <TextField control={control} name="note" label={t('common.details')} kind="multiline" />
        {customerId ? (
          <TicketLinkInput customerId={customerId} link={linkField.value} onChange={linkField.onChange} />
        ) : null}
      </Card>
      <Card gap={14}>
        <ChipField control={control} name="priority" label={t('fields.priority')} options={listPriorityOptions()} />
        <SelectField
          control={control}
          name="assigneeId"
          label={t('fields.assigneeId')}
          options={[{ value: '', label: t('leads.unassigned') }, ...useMemberOptions()]}
        />
        <CustomFormFields control={control} entity="ticket" />
      </Card>
    </FormScreen>
  );
}

export function EditTicketScreen() {
  const { t } = useTranslation();
  const ticket = useTicket(useRouteId());
  return ticket.data ? (
    <TicketFormScreen ticket={ticket.data} />
  ) : (
    <FallbackScreen title={t('tickets.edit')} state={ticket} />
  );
}
