import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MessageRead, MessageStatus } from '@/api/generated';
import { formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { useIsOnline } from '@/stores/connection';
import { useCompany } from '@/stores/membership';
import { Icon, type IconName } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADII, useTheme, type ColorName } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useOpenAttachment } from '../attachments/queries';
import { getRecordPath, RECORD_TYPES } from '../records/record-types';

const STATUS_ICONS: Record<MessageStatus, IconName> = {
  queued: 'time-outline',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  read: 'checkmark-done-circle',
  failed: 'alert-circle',
};

export function StatusTick({ status, color }: { status: MessageStatus; color: ColorName }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="img" aria-label={t(`messaging.statuses.${status}`)}>
      <Icon name={STATUS_ICONS[status]} color={color} size={15} />
    </Column>
  );
}

/** Text as the customer will get it. */
export function PreviewBubble({ subject, body }: { subject?: string | null; body: string }) {
  return (
    <Column gap={4} style={[styles.bubble, styles.preview, { backgroundColor: useTheme().colors.primary }]}>
      {subject ? (
        <Text weight="bold" color="onPrimary">
          {subject}
        </Text>
      ) : null}
      <Text color="onPrimary">{body}</Text>
    </Column>
  );
}

interface BubbleLinkProps {
  label: string;
  icon: IconName;
  isOnPrimary: boolean;
  onPress: () => void;
}

function BubbleLink({ label, icon, isOnPrimary, onPress }: BubbleLinkProps) {
  const { colors } = useTheme();
  const color = isOnPrimary ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.link, { backgroundColor: isOnPrimary ? colors.primaryDark : colors.inset }]}
    >
      <Icon name={icon} color={color} />
      <Text size={14} weight="medium" color={color} numberOfLines={2} style={styles.linkLabel}>
        {label}
      </Text>
      <Icon name="chevron-forward" color={color} size={16} />
    </Touchable>
  );
}

function BubbleFooter({ message, color }: { message: Synced<MessageRead>; color: ColorName }) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const isWaitingForNetwork = !useIsOnline() && message.syncStatus === 'pending';
  const time = isWaitingForNetwork ? t('messaging.willSendWhenOnline') : formatTime(message.at, timeZone);
  return (
    <Row gap={4} justify="flex-end">
      <Text size={12} color={color}>
        {joinDetails(message.channel !== 'chat' && t(`common.channels.${message.channel}`), time)}
      </Text>
      {message.direction === 'out' && (
        <StatusTick status={message.syncStatus === 'needsAttention' ? 'failed' : message.status} color={color} />
      )}
    </Row>
  );
}

export function MessageBubble({ message }: { message: Synced<MessageRead> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opening = useOpenAttachment();
  const { attachment, recordType, recordId, syncStatus } = message;
  const isOutbound = message.direction === 'out';
  const isOnPrimary = isOutbound && !syncStatus;
  const textColor = isOnPrimary ? 'onPrimary' : 'text';
  const recordPath = recordType && recordId ? getRecordPath({ recordType, recordId }) : undefined;
  return (
    <Column
      gap={4}
      style={[
        styles.bubble,
        { alignSelf: isOutbound ? 'flex-end' : 'flex-start' },
        isOnPrimary
          ? { backgroundColor: colors.primary }
          : { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
        syncStatus && { borderStyle: 'dashed', borderColor: colors.muted },
      ]}
    >
      {attachment && (
        <BubbleLink
          label={attachment.fileName}
          icon="attach"
          isOnPrimary={isOnPrimary}
          onPress={() => opening.run(attachment)}
        />
      )}
      {recordType && recordPath ? (
        <BubbleLink
          label={t(`records.types.${recordType}`)}
          icon={RECORD_TYPES[recordType].icon}
          isOnPrimary={isOnPrimary}
          onPress={() => router.push(recordPath)}
        />
      ) : null}
      {message.subject ? (
        <Text weight="bold" color={textColor}>
          {message.subject}
        </Text>
      ) : null}
      {message.body ? (
        <Text selectable color={textColor}>
          {message.body}
        </Text>
      ) : null}
      <BubbleFooter message={message} color={isOnPrimary ? 'onPrimary' : 'muted'} />
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '82%', borderRadius: RADII.card, paddingHorizontal: 13, paddingVertical: 9 },
  preview: { maxWidth: '100%' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 8,
    borderRadius: RADII.chip,
    paddingHorizontal: 12,
  },
  linkLabel: { flexGrow: 1, flexShrink: 1 },
});
