import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { generateRentalInvoice, type PendingCustomer } from '@/api/generated';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/lib/toast';
import type { Identified } from '@/offline/entity';
import { playSuccessHaptic } from '@/services/haptics';
import { useCompanyPath, usePermission, useToday } from '@/stores/membership';
import { Button } from '@/ui/button';
import { GrowingList } from '@/ui/growing-list';
import { Avatar, Icon } from '@/ui/icon';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { SelectableCard, type RowSelection } from '@/ui/row-selection';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { useCommand } from '@/ui/use-command';
import { getContractWarning } from '../challans/formatting';
import { listChargeRows, type ChargeRow } from './charges';

/** Pressing a row of several assets shows their serials. */
function ChargeLine({ row: { title, arithmetic, amount, serials } }: { row: ChargeRow }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const content = (
    <Column>
      <Row gap={4}>
        <Text size={14} weight="medium" style={{ flexShrink: 1 }}>
          {title}
        </Text>
        <Column grow>
          {serials.length > 1 && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} />}
        </Column>
        <Text size={14} weight="medium" color={amount.lt(0) ? 'success' : 'text'}>
          {formatMoney(amount)}
        </Text>
      </Row>
      <Text size={13} color="muted">
        {arithmetic}
      </Text>
      {isExpanded && <Text size={13}>{serials.join(', ')}</Text>}
    </Column>
  );
  if (serials.length === 1) return content;
  return (
    <Touchable
      label={joinDetails(title, arithmetic, formatMoney(amount))}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      {content}
    </Touchable>
  );
}

function GenerateButton({
  customer: { customerId, charges },
  periodEnd,
}: {
  customer: PendingCustomer;
  periodEnd: string;
}) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const canBill = usePermission('invoice_write');
  const issuesInvoice = canBill && charges.some((charge) => !charge.creditedInvoiceId);
  const issuesCredit = usePermission('books_manage') && charges.some((charge) => charge.creditedInvoiceId);
  const generation = useCommand(async () => {
    const { data: invoice } = await generateRentalInvoice({ path, body: { customerId, periodEnd } });
    playSuccessHaptic();
    showToast(
      'success',
      issuesInvoice ? t('billing.issued', { number: invoice.number }) : t('rentalBilling.creditIssued'),
    );
    router.push(`/invoices/${invoice.id}`);
  });
  if (!canBill) return null;
  if (!issuesInvoice && !issuesCredit) return <Notice tone="muted" text={t('rentalBilling.creditNeedsRole')} />;
  const invoiceLabel = t(issuesCredit ? 'rentalBilling.generateWithCredit' : 'rentalBilling.generate');
  return (
    <Button
      needsConnection
      variant="tinted"
      icon="receipt-outline"
      label={issuesInvoice ? invoiceLabel : t('rentalBilling.issueCredit')}
      isLoading={generation.isRunning}
      onPress={generation.run}
    />
  );
}

interface PendingCustomerCardProps {
  customer: PendingCustomer & Identified;
  periodEnd: string;
  /** Given while the user chooses whom to bill. */
  selection?: RowSelection<PendingCustomer & Identified>;
}

export function PendingCustomerCard({ customer, periodEnd, selection }: PendingCustomerCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { customerName, charges } = customer;
  const rows = listChargeRows(charges, today);
  const challanCount = new Set(charges.map((charge) => charge.challanId)).size;
  const onlyChallan = challanCount === 1 ? charges[0] : undefined;
  const warning = getContractWarning(customer.contractEnd, today);
  const heading = {
    title: customerName,
    subtitle: onlyChallan
      ? joinDetails(onlyChallan.challanNumber, t(`challans.bases.${onlyChallan.basis}`))
      : t('rentalBilling.challanCount', { total: challanCount }),
    amount: formatMoney(customer.amount),
  };
  if (selection) return <SelectableCard {...heading} selection={selection} item={customer} />;
  return (
    <Card>
      <ListRow
        {...heading}
        leading={<Avatar name={customerName} />}
        onPress={() =>
          router.push(onlyChallan ? `/challans/${onlyChallan.challanId}` : `/customers/${customer.customerId}`)
        }
      />
      {warning ? <Notice tone={warning.tone} text={warning.label} /> : <Divider />}
      <GrowingList items={rows} initialCount={6}>
        {(visibleRows) => visibleRows.map((row) => <ChargeLine key={row.key} row={row} />)}
      </GrowingList>
      <GenerateButton key={customer.customerId} customer={customer} periodEnd={periodEnd} />
    </Card>
  );
}
