import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { InvoiceKind } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { useCompany } from '@/stores/membership';
import { formatState } from '@/ui/form/state-field';
import { HeaderButton } from '@/ui/header/header';
import { Card, Column, Divider } from '@/ui/layout';
import { SectionLabel, ValueRow } from '@/ui/sections';
import { Sheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/text';
import { useCustomer } from '../../customers/queries';
import { useLead } from '../../leads/queries';
import { calculateTotals } from '../gst';
import { InvoiceAmounts } from '../invoice-amounts';
import type { InvoiceForm, invoiceSchema } from './schema';

interface PartyBlockProps {
  label: string;
  party: { name: string; address?: string | null; gstin?: string | null };
}

function PartyBlock({ label, party: { name, address, gstin } }: PartyBlockProps) {
  return (
    <Column gap={2}>
      <SectionLabel title={label} />
      <Text size={16} weight="bold">
        {name}
      </Text>
      {address ? (
        <Text size={13} color="muted">
          {address}
        </Text>
      ) : null}
      {gstin ? <Text size={13} color="muted">{`GSTIN ${gstin}`}</Text> : null}
    </Column>
  );
}

interface PreviewSheetProps {
  kind: InvoiceKind;
  values: z.input<typeof invoiceSchema>;
  onClose: () => void;
}

function PreviewSheet({ kind, values, onClose }: PreviewSheetProps) {
  const { t } = useTranslation();
  const company = useCompany();
  const { customerId, leadId, lines, placeOfSupply } = values;
  const customer = useCustomer(customerId).data;
  const lead = useLead(customerId ? '' : leadId).data;
  const totals = calculateTotals(lines, {
    isIntraState: placeOfSupply === company.stateCode,
    roundsTotal: company.roundsTotal,
  });
  return (
    <Sheet
      title={t(`billing.kinds.${kind}.draft`)}
      subtitle={t('billing.numberedAtIssue')}
      icon="eye-outline"
      onClose={onClose}
    >
      <Card gap={10}>
        <PartyBlock label={t('billing.preview.seller')} party={company} />
        <PartyBlock
          label={t('billing.preview.buyer')}
          party={customer ?? lead ?? { name: t('billing.preview.noBuyer') }}
        />
        <Divider />
        <ValueRow label={t('fields.date')} value={formatDate(values.date)} />
        <ValueRow label={t(`billing.kinds.${kind}.dueDate`)} value={formatDate(values.dueDate)} />
        <ValueRow label={t('fields.placeOfSupply')} value={formatState(placeOfSupply)} />
      </Card>
      <Card gap={9}>
        <InvoiceAmounts lines={lines} totals={totals} placeOfSupply={placeOfSupply} />
        <ValueRow label={t('fields.notes')} value={values.notes} />
        <ValueRow label={t('fields.terms')} value={values.terms} />
      </Card>
    </Sheet>
  );
}

/** Shows the form's values as one document. It saves nothing and works offline. */
export function PreviewButton({ form, kind }: { form: InvoiceForm; kind: InvoiceKind }) {
  const { t } = useTranslation();
  const [values, setValues] = useState<PreviewSheetProps['values'] | null>(null);
  return (
    <>
      <HeaderButton label={t('billing.preview.open')} icon="eye-outline" onPress={() => setValues(form.getValues())} />
      {values && <PreviewSheet kind={kind} values={values} onClose={() => setValues(null)} />}
    </>
  );
}
