import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { type CustomerOverview, type CustomerRead } from '@/api/generated';
import { removeFalsy } from '@/lib/collections';
import { formatCompactMoney } from '@/lib/money';
import { formatContactAddress } from '@/lib/phone';
import { joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { usePermission } from '@/stores/membership';
import { Badge, SyncBadge } from '@/ui/badge';
import { getStateName } from '@/ui/form/state-field';
import { HeaderActions, HeaderFigures, HeaderIdentity } from '@/ui/header/header-parts';
import { Row } from '@/ui/layout';
import { listContactActions } from '../customers/contact';
import { usePolicyFigures } from '../insurance/customer-policies';

// The Details tab lists them all.
const MAX_HEADER_TAG_COUNT = 3;

export function CustomerSummary({
  customer,
  overview,
  onAdd,
}: {
  customer: Synced<CustomerRead>;
  overview: CustomerOverview | undefined;
  onAdd: () => void;
}) {
  const { t } = useTranslation();
  const canInvoice = usePermission('invoice_write');
  const location = removeFalsy([customer.city, getStateName(customer.stateCode)]).join(', ');
  return (
    <>
      <HeaderIdentity name={customer.name} subtitle={joinDetails(formatContactAddress(customer), location)}>
        <Row wrap gap={6}>
          <SyncBadge status={customer.syncStatus} />
          {customer.tags.slice(0, MAX_HEADER_TAG_COUNT).map((tag) => (
            <Badge key={tag} label={tag} tone="info" />
          ))}
        </Row>
      </HeaderIdentity>
      <HeaderFigures
        figures={[
          { label: t('billing.toCollect'), value: overview && formatCompactMoney(overview.dues.amount) },
          ...(usePolicyFigures(overview?.policies) ?? [
            { label: t('customers.billed'), value: overview && formatCompactMoney(overview.billedAmount) },
            { label: t('billing.received'), value: overview && formatCompactMoney(overview.paidAmount) },
          ]),
        ]}
      />
      <HeaderActions
        actions={[
          ...listContactActions('customer', customer),
          canInvoice && {
            label: t('billing.newInvoice'),
            icon: 'receipt-outline',
            tone: 'warning',
            onPress: () => router.push(`/invoices/new?customerId=${customer.id}`),
          },
          { label: t('customers.addRecord'), icon: 'add-circle-outline', tone: 'insurance', onPress: onAdd },
        ]}
      />
    </>
  );
}
