import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatExactMoney, isZero } from '@/lib/money';
import { useCompany, usePermission } from '@/stores/membership';
import { LinkButton } from '@/ui/button';
import { Card, Divider, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { calculateTotals } from '../gst';
import { TaxRows } from '../tax-rows';
import type { InvoiceForm } from './schema';

export function TotalsCard({ form: { control } }: { form: InvoiceForm }) {
  const { t } = useTranslation();
  const { gstin, stateCode, roundsTotal } = useCompany();
  const [lines, placeOfSupply] = useWatch({ control, name: ['lines', 'placeOfSupply'] });
  const totals = calculateTotals(lines, { isIntraState: placeOfSupply === stateCode, roundsTotal });
  const canEditCompany = usePermission('company_manage');
  const needsGstin = !gstin && lines.some((line) => !isZero(line.gstPct));
  return (
    <Card gap={9} style={{ borderColor: useTheme().colors.accentBorder }}>
      <TaxRows totals={totals} placeOfSupply={placeOfSupply} />
      <Divider />
      <Row accessible>
        <Text size={16} weight="bold">
          {t('billing.total')}
        </Text>
        <Text grow size={22} weight="bold" color="info" align="right">
          {formatExactMoney(totals.total)}
        </Text>
      </Row>
      {needsGstin && (
        <Notice tone="warning" text={t('billing.gstinNeeded')}>
          {canEditCompany && (
            <LinkButton label={t('billing.addGstin')} onPress={() => router.push('/settings/business')} />
          )}
        </Notice>
      )}
    </Card>
  );
}
