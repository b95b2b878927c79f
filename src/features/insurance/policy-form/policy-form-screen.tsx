import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PolicyRead } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { useSave } from '@/offline/use-save';
import type { LocalFile } from '@/services/files';
import { useMember, useToday } from '@/stores/membership';
import { DiscardSheet } from '@/ui/form/discard-guard';
import { SwitchField } from '@/ui/form/switch-field';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card, Row } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { useAttachFile } from '../../attachments/queries';
import { ScannedFileCard } from '../../scan/scanned-file-card';
import { usePolicy } from '../queries';
import { PeriodFields, PolicyCustomerField, PolicyTypeField } from './essential-fields';
import { InsurerField } from './insurer-field';
import { CommissionReceivedField, InstalmentCard, MorePolicyDetails, MotorCard } from './optional-fields';
import { MarkedTextField, ScanMarksContext, type ScanMarks } from './scan-marks';
import {
  buildRenewalDraft,
  getPolicyValues,
  isPastFirstYear,
  NO_MOTOR_FIELDS,
  usePolicySchema,
  type PolicyForm,
} from './schema';
import { DuplicateNumberNotice, RenewalOffer, usePolicySuggestions } from './suggestions';

/** What the form shows of a scan that is being reviewed. */
interface ScanReview {
  file: LocalFile;
  marks: ScanMarks;
  holderName?: string;
  /** Why the form is empty. */
  problem?: string;
  onRetake: () => void;
}

interface PolicyFormProps {
  title: string;
  subtitle?: string;
  /** The policy to edit. Without it, the form creates one from `draft`. */
  policy?: PolicyRead;
  draft?: Partial<PolicyRead>;
  review?: ScanReview;
}

const NO_MARKS: ScanMarks = {};

function ReviewCards({ form, review }: { form: PolicyForm; review: ScanReview }) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ScannedFileCard
        photoTitle={t('insurance.photo')}
        file={review.file}
        onRetake={isDirty ? () => setIsConfirming(true) : review.onRetake}
      />
      {review.problem ? <Notice tone="warning" text={review.problem} /> : null}
      {isConfirming && <DiscardSheet onConfirm={review.onRetake} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

export function PolicyFormScreen({ title, subtitle, policy, draft = {}, review }: PolicyFormProps) {
  const { t } = useTranslation();
  const save = useSave();
  const today = useToday();
  const recordId = useRecordId(policy?.id);
  const attachFile = useAttachFile({ recordType: 'policy', recordId });
  const form = useAppForm(usePolicySchema(policy?.custom), getPolicyValues(policy ?? draft, useMember().userId, today));
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const suggestions = usePolicySuggestions(form, recordId);

  const savePolicy = form.createSubmitHandler(async ({ isSingleTrip, isCommissionReceived, ...values }) => {
    const options = { title: joinDetails(values.policyNo, values.insurer), isFullEdit: true };
    const hiddenValues = values.type === 'motor' || values.type === policy?.type ? {} : NO_MOTOR_FIELDS;
    if (policy) {
      await save(
        { type: 'policy.update', recordId, payload: { ...form.pickChangedFields(values), ...hiddenValues } },
        options,
      );
      return goBack();
    }
    const creationValues = {
      notRenewingReason: values.type === 'travel' && isSingleTrip ? t('insurance.singleTrip') : null,
      isCommissionReceived: isCommissionReceived && isPastFirstYear(values.startDate, today),
    };
    await save(
      { type: 'policy.create', recordId, payload: { ...values, ...hiddenValues, ...creationValues } },
      options,
    );
    if (review) await attachFile(review.file);
    router.replace(`/policies/${recordId}`);
  });

  return (
    <FormScreen
      control={control}
      title={title}
      subtitle={subtitle}
      submitLabel={t(review ? 'insurance.confirmAndSave' : 'insurance.save')}
      onSubmit={savePolicy}
    >
      <ScanMarksContext value={review?.marks ?? NO_MARKS}>
        {review && <ReviewCards form={form} review={review} />}
        <Card gap={14}>
          <PolicyTypeField form={form} />
          <PolicyCustomerField form={form} scannedName={review?.holderName} />
          <InsurerField form={form} />
          <MarkedTextField control={control} name="policyNo" label={t('fields.policyNo')} kind="code" />
          {suggestions?.duplicatePolicy && <DuplicateNumberNotice policy={suggestions.duplicatePolicy} />}
          <PeriodFields form={form} />
          {!policy && <RenewalOffer form={form} suggestedPolicy={suggestions?.renewedPolicy} />}
          {!policy && type === 'travel' && (
            <SwitchField
              control={control}
              name="isSingleTrip"
              label={t('insurance.singleTrip')}
              hint={t('insurance.singleTripHint')}
            />
          )}
          <MarkedTextField control={control} name="premium" label={t('fields.premium')} kind="money" />
          <Row align="flex-start">
            <MarkedTextField grow control={control} name="premiumGst" label={t('fields.premiumGst')} kind="money" />
            <TextField grow control={control} name="commissionPct" label={t('fields.commissionPct')} kind="decimal" />
          </Row>
          {!policy && <CommissionReceivedField control={control} />}
          <MarkedTextField control={control} name="sumInsured" label={t('fields.sumInsured')} kind="money" />
        </Card>
        {type === 'motor' && <MotorCard control={control} />}
        <InstalmentCard control={control} />
        <MorePolicyDetails control={control} isInitiallyOpen={Boolean(policy)} />
      </ScanMarksContext>
    </FormScreen>
  );
}

export function NewPolicyScreen() {
  const { t } = useTranslation();
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  return <PolicyFormScreen title={t('insurance.new')} draft={{ customerId }} />;
}

export function EditPolicyScreen() {
  const { t } = useTranslation();
  const policy = usePolicy(useRouteId());
  return policy.data ? (
    <PolicyFormScreen title={t('insurance.edit')} policy={policy.data} />
  ) : (
    <FallbackScreen title={t('insurance.edit')} state={policy} />
  );
}

export function RenewPolicyScreen() {
  const { t } = useTranslation();
  const policy = usePolicy(useRouteId());
  if (!policy.data) return <FallbackScreen title={t('renewals.renewPolicy')} state={policy} />;
  return (
    <PolicyFormScreen
      title={t('renewals.renewPolicy')}
      subtitle={t('renewals.prefilled')}
      draft={buildRenewalDraft(policy.data)}
    />
  );
}
