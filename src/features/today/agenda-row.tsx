import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItem, AgendaKind } from '@/api/generated';
import { countDaysBetween, formatShortDate, formatTime, getZonedDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useCompany, useToday } from '@/stores/membership';
import { IconButton } from '@/ui/button';
import { IconTile, type IconName } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import type { Tone } from '@/ui/theme';
import { SendDocumentSheet } from '../billing/sharing/send-document-sheet';
import { startCall } from '../calls/start-call';
import { openRecord } from '../records/open-record';
import { useSetTaskStatus } from '../tasks/completion';

const KIND_STYLES: Record<AgendaKind, { icon: IconName; tone: Tone }> = {
  follow_up: { icon: 'alarm', tone: 'danger' },
  task: { icon: 'checkbox', tone: 'info' },
  renewal: { icon: 'shield-checkmark', tone: 'insurance' },
  premium: { icon: 'calendar', tone: 'success' },
  due: { icon: 'receipt', tone: 'warning' },
  birthday: { icon: 'gift', tone: 'rental' },
};

const NEAR_DAY_NAMES: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** Follow-up was due yesterday, or ₹42,480 due today. */
function useDueText({ kind, period, dueAt, amount }: AgendaItem): string {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const date = getZonedDate(dueAt, timeZone);
  const dayName = NEAR_DAY_NAMES[countDaysBetween(today, date)] ?? 'other';
  const values = {
    day: t(`today.days.${dayName}`, { date: formatShortDate(date, today) }),
    time: formatTime(dueAt, timeZone),
    amount: formatMoney(amount ?? 0),
  };
  return t(`today.${period === 'overdue' ? 'overdueTexts' : 'dueTexts'}.${kind}`, values);
}

function CompleteButton({ item: { recordId, title } }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const statusChange = useSetTaskStatus(recordId, title);
  return (
    <IconButton
      isOutlined
      label={t('tasks.completeNamed', { title })}
      icon="checkmark"
      color="success"
      onPress={() => statusChange.run('done')}
    />
  );
}

/** Sends a birthday wish or a payment reminder. */
function MessageButton({ item: { kind, recordId, customerId, title } }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isBirthday = kind === 'birthday';
  return (
    <>
      <IconButton
        isOutlined
        label={t(isBirthday ? 'today.wish' : 'today.remind', { name: title })}
        icon="chatbubble-outline"
        color="info"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SendDocumentSheet
          buyer={{ customerId }}
          record={isBirthday ? undefined : { recordType: 'invoice', recordId }}
          purpose={isBirthday ? 'birthday' : 'payment_reminder'}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ActionButton({ item }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const { kind, period, recordType, recordId, title: name, phone } = item;
  if (kind === 'task') return <CompleteButton item={item} />;
  // An invoice gets a reminder until its due date, and a call after it.
  if (kind === 'birthday' || (kind === 'due' && (period !== 'overdue' || !phone))) return <MessageButton item={item} />;
  if (!phone) return null;
  return (
    <IconButton
      isOutlined
      label={t('common.callName', { name })}
      icon="call-outline"
      color="info"
      onPress={() => startCall({ recordType, recordId, name, phone })}
    />
  );
}

export function AgendaRow({ item }: { item: AgendaItem }) {
  return (
    <Row>
      <Column grow>
        <ListRow
          leading={<IconTile {...KIND_STYLES[item.kind]} />}
          title={item.title}
          subtitle={joinDetails(useDueText(item), !item.amount && item.detail)}
          subtitleColor={item.period === 'overdue' ? 'danger' : 'muted'}
          onPress={() => openRecord(item)}
        />
      </Column>
      {/* The key keeps a recycled row from showing another item's sheet. */}
      <ActionButton key={item.id} item={item} />
    </Row>
  );
}
