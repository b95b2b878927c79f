import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { LeadRead } from '@/api/generated';
import { formatMoney } from '@/lib/money';
import { getFirstName } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { Badge, SyncBadge } from '@/ui/badge';
import { Avatar, Icon } from '@/ui/icon';
import { Inset } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { SwipeActions } from '@/ui/swipe-actions';
import { Text } from '@/ui/text';
import { listContactActions } from '../customers/contact';
import { useFollowUpStatus } from './follow-up';
import { describeLead } from './options';
import { OPEN_STAGES, STAGE_TONES } from './stages';

export function LeadCard({ lead }: { lead: Synced<LeadRead> }) {
  const { t } = useTranslation();
  const followUp = useFollowUpStatus(lead.nextFollowUp);
  const stageBadge = <Badge label={t(`leads.stages.${lead.stage}`)} tone={STAGE_TONES[lead.stage]} />;
  return (
    <SwipeActions key={lead.id} actions={listContactActions('lead', lead)}>
      <ListCard
        leading={<Avatar name={lead.name} />}
        title={lead.name}
        subtitle={describeLead(lead)}
        amount={lead.value ? formatMoney(lead.value) : undefined}
        trailing={lead.syncStatus ? <SyncBadge status={lead.syncStatus} /> : stageBadge}
        onPress={() => router.push(`/leads/${lead.id}`)}
      >
        {OPEN_STAGES.includes(lead.stage) && (
          <Inset>
            <Icon name="alarm-outline" color={followUp.tone} size={15} />
            <Text grow size={13} weight="medium" color={followUp.tone}>
              {followUp.text}
            </Text>
            <Text size={13} color="muted" numberOfLines={1} style={{ maxWidth: '40%' }}>
              {lead.assigneeName ? getFirstName(lead.assigneeName) : t('leads.unassigned')}
            </Text>
          </Inset>
        )}
      </ListCard>
    </SwipeActions>
  );
}
