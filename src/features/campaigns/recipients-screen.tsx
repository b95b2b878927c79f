import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  listCampaignRecipientsInfiniteOptions,
  RecipientGroup,
  type MessageStatus,
  type RecipientRead,
} from '@/api/generated';
import { formatInstant } from '@/lib/dates';
import { formatCount, joinDetails } from '@/lib/text';
import { usePagedList } from '@/offline/read-state';
import { useCompany, useCompanyPath, useToday } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { HeaderPills } from '@/ui/header/header-pills';
import { Avatar } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import type { Tone } from '@/ui/theme';
import { getThreadPath } from '../messaging/queries';
import { useCampaign } from './queries';

const GROUPS: RecipientGroup[] = ['sent', 'delivered', 'read', 'failed', 'skipped', 'waiting'];
const STATUS_TONES: Record<MessageStatus, Tone> = {
  queued: 'muted',
  sent: 'info',
  delivered: 'success',
  read: 'insurance',
  failed: 'danger',
};
const groupSchema = z.enum(RecipientGroup).catch('sent');

function RecipientCard({ recipient }: { recipient: RecipientRead }) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const { name, state, messageStatus, failureReason, updatedAt } = recipient;

  function describeOutcome() {
    if (state !== 'messaged') return t(`campaigns.recipientStates.${state}`);
    if (failureReason) return t(`messaging.failureReasons.${failureReason}`);
    return updatedAt && formatInstant(updatedAt, timeZone, today);
  }

  return (
    <ListCard
      leading={<Avatar name={name} />}
      title={name}
      subtitle={describeOutcome()}
      trailing={
        messageStatus && <Badge label={t(`messaging.statuses.${messageStatus}`)} tone={STATUS_TONES[messageStatus]} />
      }
      onPress={() => router.push(getThreadPath(recipient))}
    />
  );
}

export function RecipientsScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ id: string; group?: string }>();
  const [group, setGroup] = useState(groupSchema.parse(parameters.group));
  const campaign = useCampaign(parameters.id).data;
  const path = { ...useCompanyPath(), id: parameters.id };
  const recipients = usePagedList(listCampaignRecipientsInfiniteOptions({ path, query: { group } }));
  const count = campaign?.counts?.[group];
  const options = GROUPS.filter((value) => campaign?.counts?.[value] !== null).map((value) => ({
    value,
    label: t(`campaigns.groups.${value}`),
  }));
  return (
    <ListScreen
      title={joinDetails(t(`campaigns.groups.${group}`), typeof count === 'number' && formatCount(count))}
      subtitle={campaign?.name}
      headerContent={<HeaderPills options={options} value={group} onChange={setGroup} />}
      list={recipients}
      renderItem={(recipient) => <RecipientCard recipient={recipient} />}
      emptyState={<EmptyState icon="people" tone="muted" message={t('campaigns.noOne')} />}
    />
  );
}
