import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LeadStage, type LeadRead, type LeadUpdate } from '@/api/generated';
import { formatMoney } from '@/lib/money';
import { formatContactAddress } from '@/lib/phone';
import { joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { useSave } from '@/offline/use-save';
import { useMember, usePermission } from '@/stores/membership';
import { SyncBadge } from '@/ui/badge';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderActions, HeaderIdentity } from '@/ui/header/header-parts';
import { StageArrows } from '@/ui/header/stage-arrows';
import { IconTile } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { useRouteId } from '@/ui/navigation';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { ValueRow } from '@/ui/sections';
import { OptionSheet } from '@/ui/sheets/option-sheet';
import { useCommand } from '@/ui/use-command';
import { ActivityTimeline } from '../activity/activity-timeline';
import { AttachmentsCard } from '../attachments/attachments-card';
import { LeadQuotesCard } from '../billing/contact-billing';
import { CustomValueRows } from '../custom-fields/custom-inputs';
import { describeConsent, listContactActions } from '../customers/contact';
import { useDeleteAction } from '../trash/deletion';
import { ConvertButton } from './convert-button';
import { useFollowUpStatus } from './follow-up';
import { FollowUpSheet } from './follow-up-sheet';
import { useAssigneeOptions } from './options';
import { useLead } from './queries';
import { OPEN_STAGES } from './stages';

function LeadFacts({ lead }: { lead: LeadRead }) {
  const { t } = useTranslation();
  return (
    <Card gap={10}>
      <ValueRow label={t('fields.stage')} value={t(`leads.stages.${lead.stage}`)} />
      <ValueRow label={t('fields.value')} value={lead.value && formatMoney(lead.value)} />
      <ValueRow label={t('fields.assigneeId')} value={lead.assigneeName ?? t('leads.unassigned')} />
      <ValueRow label={t('fields.email')} value={lead.email} />
      <ValueRow label={t('fields.consentChannels')} value={describeConsent(lead)} />
      <ValueRow label={t('fields.note')} value={lead.note} />
      <CustomValueRows entity="lead" values={lead.custom} />
    </Card>
  );
}

function LeadDetail({ lead }: { lead: Synced<LeadRead> }) {
  const { t } = useTranslation();
  const save = useSave();
  const canAssign = usePermission('lead_access_all');
  const assigneeOptions = useAssigneeOptions(t('leads.unassigned'));
  const followUp = useFollowUpStatus(lead.nextFollowUp);
  const [openSheet, setOpenSheet] = useState<'followUp' | 'assign' | null>(null);
  const update = useCommand((payload: LeadUpdate) =>
    save({ type: 'lead.update', recordId: lead.id, payload }, { title: lead.name }),
  );
  const deleteAction = useDeleteAction('leads', lead, {
    title: lead.name,
    isOwn: lead.assigneeId === useMember().userId,
  });
  const isOpen = OPEN_STAGES.includes(lead.stage);
  const closeSheet = () => setOpenSheet(null);

  const summary = (
    <>
      <HeaderIdentity
        name={lead.name}
        subtitle={joinDetails(t(`leads.sources.${lead.source}`), formatContactAddress(lead))}
      >
        <SyncBadge status={lead.syncStatus} />
      </HeaderIdentity>
      <StageArrows
        stages={Object.values(LeadStage).map((stage) => ({ value: stage, label: t(`leads.stages.${stage}`) }))}
        value={lead.stage}
        isDisabled={Boolean(lead.customerId)}
        onSelect={(stage) => update.run({ stage })}
      />
      <HeaderActions
        actions={[
          ...listContactActions('lead', lead),
          isOpen && {
            label: t('leads.followUp'),
            icon: 'alarm-outline',
            tone: 'warning',
            onPress: () => setOpenSheet('followUp'),
          },
          canAssign && {
            label: t('leads.assign'),
            icon: 'person-circle-outline',
            tone: 'insurance',
            onPress: () => setOpenSheet('assign'),
          },
        ]}
      />
    </>
  );

  return (
    <DetailScreen
      isTitleInSummary
      title={lead.name}
      actions={
        <>
          <HeaderButton
            label={t('leads.edit')}
            icon="create-outline"
            onPress={() => router.push(`/leads/${lead.id}/edit`)}
          />
          <HeaderMenu title={lead.name} icon="funnel-outline" actions={[deleteAction]} />
        </>
      }
      summary={summary}
      footer={<ConvertButton lead={lead} />}
    >
      {isOpen && (
        <ListCard
          hasChevron
          leading={<IconTile icon="alarm" tone={followUp.tone} />}
          title={t('fields.nextFollowUp')}
          subtitle={followUp.text}
          subtitleColor={followUp.tone}
          onPress={() => setOpenSheet('followUp')}
        />
      )}
      <LeadFacts lead={lead} />
      <LeadQuotesCard leadId={lead.id} />
      <AttachmentsCard recordType="lead" recordId={lead.id} />
      <ActivityTimeline recordType="lead" recordId={lead.id} />
      {openSheet === 'followUp' && <FollowUpSheet lead={lead} onClose={closeSheet} />}
      {openSheet === 'assign' && (
        <OptionSheet
          title={t('leads.assign')}
          subtitle={lead.name}
          icon="person-circle-outline"
          options={assigneeOptions}
          value={lead.assigneeId ?? ''}
          onChange={(assigneeId) => update.run({ assigneeId: assigneeId || null })}
          onClose={closeSheet}
        />
      )}
    </DetailScreen>
  );
}

export function LeadDetailScreen() {
  const { t } = useTranslation();
  const lead = useLead(useRouteId());
  return lead.data ? <LeadDetail lead={lead.data} /> : <FallbackScreen title={t('records.types.lead')} state={lead} />;
}
