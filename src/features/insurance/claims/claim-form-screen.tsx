import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ClaimRead, PolicyRead } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { useSave } from '@/offline/use-save';
import { useToday } from '@/stores/membership';
import { DateField } from '@/ui/form/date-fields';
import { Field } from '@/ui/form/field';
import { PickerBox } from '@/ui/form/input';
import { optionalLongText, optionalMoney, positiveMoney, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card, Row } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { toDecimalText } from '../form-values';
import { usePolicy } from '../queries';
import { PolicyPickerSheet } from './policy-picker-sheet';
import { useClaim } from './queries';

const claimSchema = z.object({
  policyId: requiredText,
  claimNo: requiredText,
  amount: positiveMoney,
  date: requiredText,
  settledAmount: optionalMoney,
  note: optionalLongText,
});

function ClaimPolicyField({
  control,
}: {
  control: Control<z.input<typeof claimSchema>, unknown, z.output<typeof claimSchema>>;
}) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'policyId' });
  const policy = usePolicy(value).data;
  const [isOpen, setIsOpen] = useState(false);

  function pickPolicy({ id }: PolicyRead) {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <Field label={t('records.types.policy')} error={error} focusRef={ref}>
      <PickerBox
        label={t('records.types.policy')}
        text={policy && joinDetails(policy.customerName, policy.policyNo)}
        placeholder={t('claims.choosePolicy')}
        tone={error && 'danger'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PolicyPickerSheet onPick={pickPolicy} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}

export function ClaimFormScreen({ claim }: { claim?: ClaimRead }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ policyId?: string }>();
  const today = useToday();
  const save = useSave();
  const recordId = useRecordId(claim?.id);
  const { control, createSubmitHandler, pickChangedFields } = useAppForm(claimSchema, {
    policyId: claim?.policyId ?? params.policyId ?? '',
    claimNo: claim?.claimNo ?? '',
    amount: toDecimalText(claim?.amount),
    date: claim?.date ?? today,
    settledAmount: toDecimalText(claim?.settledAmount),
    note: claim?.note ?? '',
  });

  const saveClaim = createSubmitHandler(async (payload) => {
    const options = { title: payload.claimNo, isFullEdit: true };
    if (claim) {
      await save({ type: 'claim.update', recordId, payload: pickChangedFields(payload) }, options);
      goBack();
    } else {
      await save({ type: 'claim.create', recordId, payload }, options);
      router.replace(`/claims/${recordId}`);
    }
  });

  return (
    <FormScreen
      control={control}
      title={t(claim ? 'claims.edit' : 'claims.new')}
      subtitle={claim && joinDetails(claim.customerName, claim.policyNo)}
      submitLabel={t('claims.save')}
      onSubmit={saveClaim}
    >
      <Card gap={14}>
        {!claim && <ClaimPolicyField control={control} />}
        <TextField control={control} name="claimNo" label={t('fields.claimNo')} kind="code" />
        <Row align="flex-start">
          <TextField grow control={control} name="amount" label={t('claims.amount')} kind="money" />
          <DateField grow control={control} name="date" label={t('claims.date')} />
        </Row>
        {claim?.status === 'settled' && (
          <TextField control={control} name="settledAmount" label={t('fields.settledAmount')} kind="money" />
        )}
        <TextField control={control} name="note" label={t('fields.note')} kind="multiline" />
      </Card>
    </FormScreen>
  );
}

export function EditClaimScreen() {
  const { t } = useTranslation();
  const claim = useClaim(useRouteId());
  return claim.data ? (
    <ClaimFormScreen claim={claim.data} />
  ) : (
    <FallbackScreen title={t('claims.edit')} state={claim} />
  );
}
