import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketStatus, type TicketRead, type TicketUpdate } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { useSave } from '@/offline/use-save';
import { SyncBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderActions } from '@/ui/header/header-parts';
import { HeaderTitle } from '@/ui/header/header-title';
import { StageArrows } from '@/ui/header/stage-arrows';
import { Card, Divider } from '@/ui/layout';
import { useRouteId } from '@/ui/navigation';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { ValueRow } from '@/ui/sections';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';
import { ActivityTimeline } from '../activity/activity-timeline';
import { AttachmentsCard } from '../attachments/attachments-card';
import { CustomValueRows } from '../custom-fields/custom-inputs';
import { listContactActions } from '../customers/contact';
import { NotesCard } from '../notes/notes-card';
import { LinkedRecordCard } from '../records/linked-record-card';
import { AssigneeSheet } from '../team/assignee-sheet';
import { useDeleteAction } from '../trash/deletion';
import { useTicket } from './queries';
import { useTicketAge } from './ticket-card';

function TicketFacts({ ticket }: { ticket: TicketRead }) {
  const { t } = useTranslation();
  return (
    <Card gap={10}>
      {ticket.note ? (
        <>
          <Text selectable size={14}>
            {ticket.note}
          </Text>
          <Divider />
        </>
      ) : null}
      <ValueRow label={t('fields.priority')} value={t(`tasks.priorities.${ticket.priority}`)} />
      <ValueRow label={t('fields.assigneeId')} value={ticket.assigneeName ?? t('leads.unassigned')} />
      <ValueRow
        label={t('tickets.reopened')}
        value={ticket.reopenCount > 0 && t('tickets.reopenCount', { count: ticket.reopenCount })}
      />
      <CustomValueRows entity="ticket" values={ticket.custom} />
    </Card>
  );
}

function TicketDetail({ ticket }: { ticket: Synced<TicketRead> }) {
  const { t } = useTranslation();
  const save = useSave();
  const [isAssigning, setIsAssigning] = useState(false);
  const update = useCommand((payload: TicketUpdate) =>
    save({ type: 'ticket.update', recordId: ticket.id, payload }, { title: ticket.subject }),
  );
  const deleteAction = useDeleteAction('tickets', ticket, { title: ticket.subject });
  const record = { recordType: 'ticket', recordId: ticket.id } as const;
  const customer = { id: ticket.customerId, name: ticket.customerName, phone: ticket.customerPhone };
  const isResolved = Boolean(ticket.resolvedAt);

  const summary = (
    <>
      <HeaderTitle title={ticket.subject} subtitle={joinDetails(ticket.customerName, useTicketAge(ticket))}>
        <SyncBadge status={ticket.syncStatus} />
      </HeaderTitle>
      <StageArrows
        stages={Object.values(TicketStatus).map((value) => ({ value, label: t(`tickets.statuses.${value}`) }))}
        value={ticket.status}
        onSelect={(status) => update.run({ status })}
      />
      <HeaderActions
        actions={[
          ...listContactActions('customer', customer, record),
          {
            label: t('records.types.customer'),
            icon: 'person-outline',
            tone: 'rental',
            onPress: () => router.push(`/customers/${customer.id}`),
          },
          {
            label: t('leads.assign'),
            icon: 'person-circle-outline',
            tone: 'insurance',
            onPress: () => setIsAssigning(true),
          },
        ]}
      />
    </>
  );

  return (
    <DetailScreen
      title={ticket.number || t('records.types.ticket')}
      actions={
        <>
          <HeaderButton
            label={t('tickets.edit')}
            icon="create-outline"
            onPress={() => router.push(`/tickets/${ticket.id}/edit`)}
          />
          <HeaderMenu title={ticket.subject} icon="help-buoy-outline" actions={[deleteAction]} />
        </>
      }
      summary={summary}
      footer={
        <Button
          variant={isResolved ? 'outline' : 'primary'}
          icon={isResolved ? 'refresh' : 'checkmark'}
          label={t(isResolved ? 'tickets.reopen' : 'tickets.resolve')}
          isLoading={update.isRunning}
          onPress={() => update.run({ status: isResolved ? 'open' : 'resolved' })}
        />
      }
    >
      <TicketFacts ticket={ticket} />
      <LinkedRecordCard link={ticket} />
      <NotesCard {...record} recordTitle={ticket.subject} />
      <AttachmentsCard {...record} />
      <ActivityTimeline {...record} />
      {isAssigning && (
        <AssigneeSheet
          recordTitle={ticket.subject}
          assigneeId={ticket.assigneeId}
          onAssign={(assigneeId) => update.run({ assigneeId })}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </DetailScreen>
  );
}

export function TicketDetailScreen() {
  const { t } = useTranslation();
  const ticket = useTicket(useRouteId());
  return ticket.data ? (
    <TicketDetail ticket={ticket.data} />
  ) : (
    <FallbackScreen title={t('records.types.ticket')} state={ticket} />
  );
}
