import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { getPolicySuggestionsOptions, type PolicyRead, type PolicySuggestions } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { useRead } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { LinkButton } from '@/ui/button';
import { SwitchRow } from '@/ui/form/switch-field';
import { Column, Inset } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { AS_USER_INPUT, toDecimalText } from '../form-values';
import { describeCover } from '../policy-display';
import { usePolicy } from '../queries';
import type { PolicyForm } from './schema';

const DEBOUNCE_DELAY_MS = 400;

/** Asks the server about the form's values once typing has paused. */
export function usePolicySuggestions({ control }: PolicyForm, policyId: string): PolicySuggestions | undefined {
  const [type, customerId, startDate, typedPolicyNo, typedVehicleNo] = useWatch({
    control,
    name: ['type', 'customerId', 'startDate', 'policyNo', 'vehicleNo'],
  });
  const [policyNo] = useDebounce(typedPolicyNo, DEBOUNCE_DELAY_MS);
  const [vehicleNo] = useDebounce(type === 'motor' ? typedVehicleNo : '', DEBOUNCE_DELAY_MS);
  const query = {
    policyId,
    type,
    policyNo,
    vehicleNo,
    customerId: customerId || undefined,
    startDate: startDate || undefined,
  };
  return useRead({
    ...getPolicySuggestionsOptions({ path: useCompanyPath(), query }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}

/** Some insurers keep the number on renewal, so this warns and does not refuse. */
export function DuplicateNumberNotice({ policy }: { policy: PolicyRead }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      text={t('insurance.duplicateNumber', { name: policy.customerName, date: formatDate(policy.endDate) })}
    >
      <LinkButton label={t('insurance.view')} onPress={() => router.push(`/policies/${policy.id}`)} />
    </Notice>
  );
}

/** Offers to link the new policy to the one that it follows. */
export function RenewalOffer({
  form: { control, setValue, getValues },
  suggestedPolicy,
}: {
  form: PolicyForm;
  suggestedPolicy: PolicyRead | null | undefined;
}) {
  const { t } = useTranslation();
  const renewedFromId = useWatch({ control, name: 'renewedFromId' });
  const oldPolicy = usePolicy(renewedFromId).data ?? suggestedPolicy;
  if (!oldPolicy) return null;

  function linkPolicy({ id, customerId, commissionPct }: PolicyRead) {
    setValue('renewedFromId', id, AS_USER_INPUT);
    if (!getValues('customerId')) setValue('customerId', customerId, AS_USER_INPUT);
    if (!getValues('commissionPct')) setValue('commissionPct', toDecimalText(commissionPct), AS_USER_INPUT);
  }

  return (
    <Inset>
      <Column grow>
        <SwitchRow
          label={t('insurance.renewsPolicy', { policyNo: oldPolicy.policyNo })}
          hint={joinDetails(
            oldPolicy.customerName,
            describeCover(oldPolicy),
            t('insurance.endsOn', { date: formatDate(oldPolicy.endDate) }),
          )}
          value={renewedFromId !== ''}
          onChange={(isLinked) => (isLinked ? linkPolicy(oldPolicy) : setValue('renewedFromId', '', AS_USER_INPUT))}
        />
      </Column>
    </Inset>
  );
}
