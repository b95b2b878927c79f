import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LeadStage, type LeadRead, type LeadUpdate } from '@/api/generated';
import { formatMoney } from '@/lib/money';
import type { Synced } from '@/offline/entity';
import { useSave } from '@/offline/use-save';
import { useMember, usePermission } from '@/stores/membership';
import { SyncBadge } from '@/ui/badge';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderActions, HeaderIdentity } from '@/ui/header/header-parts';
import { StageArrows } from '@/ui/header/stage-arrows';
import { Card, Divider } from '@/ui/layout';
import { useRouteId } from '@/ui/navigation';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { ValueRow } from '@/ui/sections';
import { Text } from '@/ui/text';
import { UnderlineTabs } from '@/ui/underline-tabs';
import { useCommand } from '@/ui/use-command';
import { ActivityTimeline } from '../activity/activity-timeline';
import { AttachmentsCard } from '../attachments/attachments-card';
import { LeadQuotesCard } from '../billing/contact-billing';
import { CustomValueRows } from '../custom-fields/custom-inputs';
import { describeConsent, listContactActions } from '../customers/contact';
import { RecentMessages } from '../messaging/recent-messages';
import { NotesCard } from '../notes/notes-card';
import { RelatedTasks } from '../tasks/related-tasks';
import { AssigneeSheet } from '../team/assignee-sheet';
import { useDeleteAction } from '../trash/deletion';
import { ConvertButton } from './convert-button';
import { FollowUpCard } from './follow-up-card';
import { FollowUpSheet } from './follow-up-sheet';
import { LostSheet } from './lost-sheet';
import { describeLead } from './options';
import { useLead } from './queries';
import { hasPassedStage, OPEN_STAGES } from './stages';

function LeadFacts({ lead }: { lead: LeadRead }) {
  const { t } = useTranslation();
  return (
    <Card gap={10}>
      {lead.note ? (
        <>
          <Text selectable size={14}>
            {lead.note}
          </Text>
          <Divider />
        </>
      ) : null}
      <ValueRow label={t('fields.stage')} value={t(`leads.stages.${lead.stage}`)} />
      <ValueRow label={t('fields.lostReason')} value={lead.stage === 'lost' && lead.lostReason} />
      <ValueRow label={t('fields.value')} value={lead.value && formatMoney(lead.value)} />
      <ValueRow label={t('fields.assigneeId')} value={lead.assigneeName ?? t('leads.unassigned')} />
      <ValueRow label={t('fields.email')} value={lead.email} />
      <ValueRow label={t('fields.consentChannels')} value={describeConsent(lead)} />
      <CustomValueRows entity="lead" values={lead.custom} />
    </Card>
  );
}

function LeadOverview({ lead }: { lead: LeadRead }) {
  const takesFollowUp = OPEN_STAGES.includes(lead.stage) || (lead.stage === 'won' && Boolean(lead.nextFollowUp));
  return (
    <>
      {takesFollowUp && <FollowUpCard lead={lead} />}
      <LeadFacts lead={lead} />
      <NotesCard recordType="lead" recordId={lead.id} recordTitle={lead.name} />
      <LeadQuotesCard leadId={lead.id} />
      <AttachmentsCard recordType="lead" recordId={lead.id} />
    </>
  );
}

function LeadDetail({ lead }: { lead: Synced<LeadRead> }) {
  const { t } = useTranslation();
  const save = useSave();
  const canAssign = usePermission('lead_access_all');
  const [selectedTab, setSelectedTab] = useState('overview');
  const [openSheet, setOpenSheet] = useState<'followUp' | 'assign' | 'lost' | null>(null);
  const update = useCommand((payload: LeadUpdate) =>
    save({ type: 'lead.update', recordId: lead.id, payload }, { title: lead.name }),
  );
  const deleteAction = useDeleteAction('leads', lead, {
    title: lead.name,
    isOwn: lead.assigneeId === useMember().userId,
  });
  const isOpen = OPEN_STAGES.includes(lead.stage);
  const closeSheet = () => setOpenSheet(null);

  const record = { recordType: 'lead', recordId: lead.id } as const;
  const tabs = [
    { value: 'overview', label: t('leads.overview'), content: <LeadOverview lead={lead} /> },
    { value: 'activity', label: t('activity.title'), content: <ActivityTimeline {...record} /> },
    { value: 'chats', label: t('messaging.title'), content: <RecentMessages recipient={{ ...lead, type: 'lead' }} /> },
    {
      value: 'tasks',
      label: t('tasks.title'),
      content: <RelatedTasks query={{ recordId: lead.id }} parent={record} />,
    },
  ];

  const summary = (
    <>
      <HeaderIdentity name={lead.name} subtitle={describeLead(lead)}>
        <SyncBadge status={lead.syncStatus} />
      </HeaderIdentity>
      <StageArrows
        stages={Object.values(LeadStage).map((stage) => ({
          value: stage,
          label: t(`leads.stages.${stage}`),
          isCompleted: hasPassedStage(lead.stage, stage),
        }))}
        value={lead.stage}
        isDisabled={Boolean(lead.customerId)}
        onSelect={(stage) => (stage === 'lost' ? setOpenSheet('lost') : update.run({ stage }))}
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
      tabs={<UnderlineTabs options={tabs} value={selectedTab} onChange={setSelectedTab} />}
      footer={<ConvertButton lead={lead} />}
    >
      {tabs.find((tab) => tab.value === selectedTab)?.content}
      {openSheet === 'lost' && <LostSheet lead={lead} onClose={closeSheet} />}
      {openSheet === 'followUp' && <FollowUpSheet lead={lead} onClose={closeSheet} />}
      {openSheet === 'assign' && (
        <AssigneeSheet
          recordTitle={lead.name}
          assigneeId={lead.assigneeId}
          permission="lead_access"
          onAssign={(assigneeId) => update.run({ assigneeId })}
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
