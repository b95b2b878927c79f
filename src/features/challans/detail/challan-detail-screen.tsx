import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelChallan, type ChallanRead } from '@/api/generated';
import { formatShortDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { useCompanyPath, usePermission, useToday } from '@/stores/membership';
import type { ActionList } from '@/ui/action-grid';
import { Button } from '@/ui/button';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { Row } from '@/ui/layout';
import { useRouteId } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { useConfirmation } from '@/ui/sheets/use-confirmation';
import { UnderlineTabs } from '@/ui/underline-tabs';
import { useCustomerCallAction } from '../../calls/use-customer-call-action';
import { ChallanEditSheet } from '../actions/challan-edit-sheet';
import { ExtendSheet } from '../actions/extend-sheet';
import { ACTION_ICONS, getContractWarning } from '../formatting';
import { storeChallan, useChallan } from '../queries';
import { useChallanPdf } from '../use-challan-pdf';
import { ActionHistory } from './action-history';
import { ChallanFacts, ChallanFigures } from './challan-facts';
import { ChallanInvoices } from './challan-invoices';
import { ChallanLines } from './challan-lines';

function ChallanDetail({ challan }: { challan: ChallanRead }) {
  const { t } = useTranslation();
  const today = useToday();
  const path = { ...useCompanyPath(), id: challan.id };
  const pdf = useChallanPdf();
  const callAction = useCustomerCallAction(challan.customerId, { recordType: 'challan', recordId: challan.id });
  const [selectedTab, setSelectedTab] = useState('assets');
  const [openSheet, setOpenSheet] = useState<'extend' | 'edit' | null>(null);
  const canEdit = usePermission('rental_write') && challan.status !== 'cancelled';
  const isOpen = challan.status === 'open';
  const warning = isOpen && getContractWarning(challan.contractEnd, today);
  const cancellation = useConfirmation(
    {
      title: t('challans.cancelTitle', { number: challan.number }),
      message: t('challans.cancelMessage'),
      confirmLabel: t('challans.cancel'),
    },
    async () => storeChallan(path.companyId, (await cancelChallan({ path })).data),
  );
  const tabs = [
    { value: 'assets', label: t('assets.title'), content: <ChallanLines challan={challan} /> },
    { value: 'invoices', label: t('billing.invoices'), content: <ChallanInvoices challan={challan} /> },
    { value: 'history', label: t('challans.history'), content: <ActionHistory challan={challan} /> },
    { value: 'details', label: t('common.details'), content: <ChallanFacts challan={challan} /> },
  ];
  const menuActions: ActionList = [
    {
      label: t('rentalBilling.title'),
      icon: 'receipt',
      tone: 'warning',
      onPress: () => router.push(`/pending-billing?customerId=${challan.customerId}`),
    },
    callAction,
    canEdit && { label: t('common.edit'), icon: 'create', onPress: () => setOpenSheet('edit') },
    canEdit &&
      !challan.isInvoiced && {
        label: t('challans.cancel'),
        icon: 'close-circle',
        tone: 'danger',
        onPress: cancellation.openSheet,
      },
  ];
  const footer = canEdit && isOpen && (
    <Row align="stretch">
      {challan.basis === 'contract' && (
        <Button
          grow
          variant="outline"
          icon={ACTION_ICONS.extend}
          label={t('challans.kinds.extend')}
          onPress={() => setOpenSheet('extend')}
        />
      )}
      <Button
        grow
        icon={ACTION_ICONS.return}
        label={t('challans.returnAssets')}
        onPress={() => router.push(`/challans/${challan.id}/return`)}
      />
    </Row>
  );
  return (
    <DetailScreen
      title={challan.number}
      subtitle={joinDetails(challan.customerName, formatShortDate(challan.date, today))}
      actions={
        <>
          <HeaderButton
            label={t('billing.sharing.pdf')}
            icon={pdf.isRunning ? 'hourglass-outline' : 'document-text-outline'}
            onPress={() => !pdf.isRunning && pdf.run({ challan })}
          />
          <HeaderMenu title={challan.number} icon="document-text-outline" tone="rental" actions={menuActions} />
        </>
      }
      summary={<ChallanFigures challan={challan} />}
      tabs={<UnderlineTabs options={tabs} value={selectedTab} onChange={setSelectedTab} />}
      footer={footer}
    >
      {challan.status === 'cancelled' && <Notice tone="danger" text={t('challans.cancelledNotice')} />}
      {warning && <Notice tone={warning.tone} text={t('challans.contractWarning', { status: warning.label })} />}
      {tabs.find((tab) => tab.value === selectedTab)?.content}
      {openSheet === 'extend' && <ExtendSheet challan={challan} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'edit' && <ChallanEditSheet challan={challan} onClose={() => setOpenSheet(null)} />}
      {cancellation.sheet}
    </DetailScreen>
  );
}

export function ChallanDetailScreen() {
  const { t } = useTranslation();
  const challan = useChallan(useRouteId());
  return challan.data ? (
    <ChallanDetail challan={challan.data} />
  ) : (
    <FallbackScreen title={t('records.types.challan')} state={challan} />
  );
}
