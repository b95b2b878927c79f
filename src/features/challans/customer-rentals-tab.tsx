import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { ChallanCard } from './challan-card';
import { useChallanList } from './queries';

export function CustomerRentalsTab({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const challans = useChallanList({ customerId });
  const addAction = usePermission('rental_write') && {
    label: t('challans.new'),
    onPress: () => router.push(`/challans/new?customerId=${customerId}`),
  };
  return (
    <InlineList
      list={challans}
      emptyState={<EmptyState icon="laptop" tone="rental" message={t('challans.noneForCustomer')} action={addAction} />}
    >
      {(items) => (
        <>
          <Row gap={8} align="stretch">
            <Button
              grow
              variant="tinted"
              icon="list"
              label={t('reports.names.equipment')}
              onPress={() => router.push(`/equipment/report?customerId=${customerId}`)}
            />
            {addAction && <Button grow variant="tinted" icon="add" {...addAction} />}
          </Row>
          {items.map((challan) => (
            <ChallanCard key={challan.id} isCustomerHidden challan={challan} />
          ))}
        </>
      )}
    </InlineList>
  );
}
