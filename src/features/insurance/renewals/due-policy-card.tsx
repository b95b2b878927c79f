import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReminderKind, type PolicyRead } from '@/api/generated';
import { formatShortDate, getZonedDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import type { Synced } from '@/offline/entity';
import { useConnectionStore } from '@/stores/connection';
import { useCompany, usePermission, useToday } from '@/stores/membership';
import { Badge, SyncBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Icon, IconTile } from '@/ui/icon';
import { Card, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { SelectableCard, type RowSelection } from '@/ui/row-selection';
import { Text } from '@/ui/text';
import { RADII, useTheme, type ColorName } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { startCall } from '../../calls/start-call';
import { describeCover, formatDaysUntil, getRenewalGroup, POLICY_ICONS, RENEWAL_GROUP_TONES } from '../policy-display';
import { useSendReminders } from './reminders';

export function getPolicyDueDate(policy: PolicyRead, kind: ReminderKind): string {
  return (kind === 'instalment' && policy.nextPremiumDate) || policy.endDate;
}

function useReminderStatus({ lastReminder, unreachableReason, remindersPaused }: PolicyRead): {
  text: string;
  color: ColorName;
  icon?: ReactNode;
} {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  // A reminder from the phone's own messenger makes up for a missing gateway.
  if (unreachableReason && !(unreachableReason === 'no_gateway' && lastReminder))
    return {
      text: t(`renewals.unreachable.${unreachableReason}`),
      color: 'warning',
      icon: <Icon name="alert-circle" color="warning" size={15} />,
    };
  if (!lastReminder) return { text: t(remindersPaused ? 'renewals.paused' : 'renewals.notReminded'), color: 'muted' };
  const date = getZonedDate(lastReminder.at, timeZone);
  const day = date === today ? t('renewals.today') : t('renewals.onDate', { date: formatShortDate(date, today) });
  return {
    text: t(`renewals.reminderStatuses.${lastReminder.status ?? 'phone'}`, { day }),
    color: lastReminder.status === 'failed' ? 'danger' : 'muted',
    icon: lastReminder.status === 'read' && <Icon name="checkmark-done" color="info" size={15} />,
  };
}

function ReminderRow({ policy, kind }: { policy: PolicyRead; kind: ReminderKind }) {
  const { t } = useTranslation();
  const { text, color, icon } = useReminderStatus(policy);
  const reminding = useSendReminders(kind);
  const hasNetwork = useConnectionStore((connection) => connection.hasNetwork);
  const { customerPhone, unreachableReason } = policy;
  const canRemind = usePermission('policy_write') && (!unreachableReason || unreachableReason === 'no_gateway');
  const callStyle = [styles.callButton, { backgroundColor: useTheme().tints.info }];
  return (
    <Row gap={8}>
      <Row grow gap={4}>
        {icon}
        <Text grow size={13} color={color}>
          {text}
        </Text>
      </Row>
      {customerPhone ? (
        <Touchable
          label={t('common.callName', { name: policy.customerName })}
          onPress={() =>
            startCall({ recordType: 'policy', recordId: policy.id, name: policy.customerName, phone: customerPhone })
          }
          style={callStyle}
        >
          <Icon name="call-outline" color="info" size={18} />
        </Touchable>
      ) : null}
      {canRemind && (
        <Button
          variant="tinted"
          label={t(hasNetwork ? 'renewals.sendReminder' : 'renewals.needsInternet')}
          isDisabled={!hasNetwork}
          isLoading={reminding.isRunning}
          onPress={() => reminding.run([policy.id])}
        />
      )}
    </Row>
  );
}

interface DuePolicyCardProps {
  policy: Synced<PolicyRead>;
  kind: ReminderKind;
  selection: RowSelection<PolicyRead>;
  onPress: () => void;
}

export function DuePolicyCard({ policy, kind, selection, onPress }: DuePolicyCardProps) {
  const today = useToday();
  const dueDate = getPolicyDueDate(policy, kind);
  const tone = RENEWAL_GROUP_TONES[getRenewalGroup(dueDate, today)];
  const row = {
    title: policy.customerName,
    subtitle: describeCover(policy),
    amount: formatMoney(policy.totalPremium),
    trailing: policy.syncStatus ? (
      <SyncBadge status={policy.syncStatus} />
    ) : (
      <Badge label={formatDaysUntil(dueDate, today)} tone={tone} />
    ),
  };
  if (selection.isActive) return <SelectableCard {...row} selection={selection} item={policy} />;
  return (
    <Card gap={8} style={styles.card}>
      <ListRow
        {...row}
        leading={<IconTile icon={POLICY_ICONS[policy.type]} tone={tone} size={44} />}
        onPress={onPress}
      />
      {/* The key keeps a recycled row from showing another policy's progress. */}
      <ReminderRow key={policy.id} policy={policy} kind={kind} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  callButton: { alignItems: 'center', borderRadius: RADII.input },
});
