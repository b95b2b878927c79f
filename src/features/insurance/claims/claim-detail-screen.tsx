import { Big } from 'big.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ClaimStatus, type ClaimRead, type ClaimUpdate } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatDecimal, formatExactMoney, formatMoney } from '@/lib/money';
import type { Synced } from '@/offline/entity';
import { useSave, type SaveResult } from '@/offline/use-save';
import { usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { money } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderAmount } from '@/ui/header/header-parts';
import { StageArrows } from '@/ui/header/stage-arrows';
import { IconTile } from '@/ui/icon';
import { Card, Row } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { useRouteId } from '@/ui/navigation';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { ValueRow } from '@/ui/sections';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { useCommand } from '@/ui/use-command';
import { ActivityTimeline } from '../../activity/activity-timeline';
import { AttachmentsCard } from '../../attachments/attachments-card';
import { useDeleteAction } from '../../trash/deletion';
import { POLICY_ICONS } from '../policy-display';
import { ClaimStatusBadge } from './claim-card';
import { useClaim } from './queries';

const NEXT_STATUSES = { filed: 'review', review: 'approved', approved: 'settled' } as const;

function useUpdateClaim(claim: ClaimRead): (payload: ClaimUpdate) => Promise<SaveResult> {
  const save = useSave();
  return (payload) => save({ type: 'claim.update', recordId: claim.id, payload }, { title: claim.claimNo });
}

function SettlementSheet({ claim, onClose }: { claim: ClaimRead; onClose: () => void }) {
  const { t } = useTranslation();
  const saveChanges = useUpdateClaim(claim);
  const schema = z.object({
    settledAmount: money.refine((amount) => new Big(amount).lte(claim.amount), 'exceeds_claim'),
  });
  const { control, createSubmitHandler } = useAppForm(schema, { settledAmount: formatDecimal(claim.amount) });
  const settleClaim = createSubmitHandler(async ({ settledAmount }) => {
    await saveChanges({ status: 'settled', settledAmount });
    onClose();
  });
  return (
    <FormSheet
      control={control}
      title={t('claims.steps.settled')}
      subtitle={claim.claimNo}
      icon="checkmark-done"
      tone="success"
      submitLabel={t('common.save')}
      onSubmit={settleClaim}
      onClose={onClose}
    >
      <TextField control={control} name="settledAmount" label={t('fields.settledAmount')} kind="money" />
    </FormSheet>
  );
}

function ClaimButtons({ status, onChange }: { status: ClaimStatus; onChange: (status: ClaimStatus) => void }) {
  const { t } = useTranslation();
  if (status === 'settled' || status === 'rejected')
    return <Button variant="outline" label={t('claims.reopen')} onPress={() => onChange('review')} />;
  return (
    <Row align="stretch">
      <Button variant="outline" label={t('claims.steps.rejected')} onPress={() => onChange('rejected')} />
      <Button grow label={t(`claims.steps.${NEXT_STATUSES[status]}`)} onPress={() => onChange(NEXT_STATUSES[status])} />
    </Row>
  );
}

function ClaimDetail({ claim }: { claim: Synced<ClaimRead> }) {
  const { t } = useTranslation();
  const canWrite = usePermission('policy_write');
  const updating = useCommand(useUpdateClaim(claim));
  const deleteAction = useDeleteAction('claims', claim, { title: claim.claimNo });
  const [isSettling, setIsSettling] = useState(false);
  const changeStatus = (status: ClaimStatus) => (status === 'settled' ? setIsSettling(true) : updating.run({ status }));
  const steps: ClaimStatus[] =
    claim.status === 'rejected' ? ['filed', 'review', 'rejected'] : ['filed', 'review', 'approved', 'settled'];

  return (
    <DetailScreen
      title={claim.claimNo}
      subtitle={claim.customerName}
      actions={
        <>
          {canWrite && (
            <HeaderButton
              label={t('claims.edit')}
              icon="create-outline"
              onPress={() => router.push(`/claims/${claim.id}/edit`)}
            />
          )}
          <HeaderMenu title={claim.claimNo} icon="medkit-outline" actions={[deleteAction]} />
        </>
      }
      summary={
        <>
          <HeaderAmount
            label={t(claim.settledAmount ? 'fields.settledAmount' : 'claims.amount')}
            amount={formatMoney(claim.settledAmount ?? claim.amount)}
          >
            <ClaimStatusBadge claim={claim} />
          </HeaderAmount>
          <StageArrows
            stages={steps.map((value) => ({ value, label: t(`claims.statuses.${value}`) }))}
            value={claim.status}
            isDisabled={!canWrite || !(claim.status in NEXT_STATUSES)}
            onSelect={changeStatus}
          />
        </>
      }
      footer={canWrite && <ClaimButtons status={claim.status} onChange={changeStatus} />}
    >
      <ListCard
        hasChevron
        leading={<IconTile icon={POLICY_ICONS[claim.policyType]} tone="insurance" />}
        title={claim.policyNo}
        subtitle={claim.insurer}
        onPress={() => router.push(`/policies/${claim.policyId}`)}
      />
      <Card gap={10}>
        <ValueRow label={t('claims.date')} value={formatDate(claim.date)} />
        <ValueRow label={t('claims.amount')} value={formatExactMoney(claim.amount)} />
        <ValueRow label={t('fields.note')} value={claim.note} />
      </Card>
      <AttachmentsCard recordType="claim" recordId={claim.id} canAttach={canWrite} />
      <ActivityTimeline recordType="claim" recordId={claim.id} />
      {isSettling && <SettlementSheet claim={claim} onClose={() => setIsSettling(false)} />}
    </DetailScreen>
  );
}

export function ClaimDetailScreen() {
  const { t } = useTranslation();
  const claim = useClaim(useRouteId());
  return claim.data ? (
    <ClaimDetail claim={claim.data} />
  ) : (
    <FallbackScreen title={t('records.types.claim')} state={claim} />
  );
}
