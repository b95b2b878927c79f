import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordType } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import type { Option } from '@/ui/chips';
import { Field } from '@/ui/form/field';
import { PickerBox } from '@/ui/form/input';
import { OptionSheet } from '@/ui/sheets/option-sheet';
import { formatAssetName } from '../assets/serials';
import { useChallanList } from '../challans/queries';
import { describeCover, POLICY_ICONS } from '../insurance/policy-display';
import { usePolicyList } from '../insurance/queries';
import { useLinkTitle, type RecordLink } from '../records/linked-record-card';

/** `value` is the record's id. */
type LinkOption = Option<string> & { recordType: RecordType };

function usePolicyOptions(customerId: string): LinkOption[] {
  return (usePolicyList({ customerId }).data ?? []).map((policy) => ({
    recordType: 'policy',
    value: policy.id,
    label: joinDetails(policy.policyNo, describeCover(policy)),
    icon: POLICY_ICONS[policy.type],
  }));
}

function useRentedAssetOptions(customerId: string): LinkOption[] {
  const lines = (useChallanList({ customerId }).data ?? []).flatMap((challan) => challan.lines);
  return lines
    .filter((line) => !line.endDate)
    .map(({ assetId, asset }) => ({
      recordType: 'asset',
      value: assetId,
      label: formatAssetName(asset),
      icon: 'laptop',
    }));
}

/** The customer's records that a ticket can be about. */
function useLinkOptions(customerId: string): LinkOption[] {
  return [...usePolicyOptions(customerId), ...useRentedAssetOptions(customerId)];
}

interface TicketLinkInputProps {
  customerId: string;
  link: RecordLink;
  onChange: (link: RecordLink) => void;
}

/** It renders nothing for a customer who has no such record. */
export function TicketLinkInput({ customerId, link, onChange }: TicketLinkInputProps) {
  const { t } = useTranslation();
  const options = useLinkOptions(customerId);
  const title = useLinkTitle(link);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('fields.recordId');
  if (options.length === 0 && !title) return null;

  function selectRecord(recordId: string) {
    const option = options.find(({ value }) => value === recordId);
    onChange({ recordType: option?.recordType ?? null, recordId: option?.value ?? null, recordTitle: option?.label });
  }

  return (
    <Field label={label}>
      <PickerBox label={label} text={title} placeholder={t('common.choose')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          icon="link-outline"
          options={[{ value: '', label: t('tickets.noLink') }, ...options]}
          value={link.recordId ?? ''}
          onChange={selectRecord}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
