import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { PolicyRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import type { Synced } from '@/offline/entity';
import { useToday } from '@/stores/membership';
import { Badge, SyncBadge } from '@/ui/badge';
import { IconTile } from '@/ui/icon';
import { Inset } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { describeCover, getCoverName, POLICY_ICONS, POLICY_STATUS_TONES } from './policy-display';

export function PolicyStatusBadge({ policy }: { policy: Synced<PolicyRead> }) {
  const { t } = useTranslation();
  if (policy.syncStatus) return <SyncBadge status={policy.syncStatus} />;
  if (policy.notRenewingReason) return <Badge label={t('renewals.notRenewing')} tone="muted" />;
  return <Badge label={t(`insurance.statuses.${policy.status}`)} tone={POLICY_STATUS_TONES[policy.status]} />;
}

export function PolicyCard({ policy, isCustomerHidden }: { policy: Synced<PolicyRead>; isCustomerHidden?: boolean }) {
  const { t } = useTranslation();
  const hasEnded = policy.endDate < useToday();
  return (
    <ListCard
      leading={<IconTile icon={POLICY_ICONS[policy.type]} tone="insurance" size={44} />}
      title={isCustomerHidden ? getCoverName(policy) : policy.customerName}
      subtitle={isCustomerHidden ? policy.insurer : describeCover(policy)}
      amount={formatMoney(policy.totalPremium)}
      trailing={<PolicyStatusBadge policy={policy} />}
      onPress={() => router.push(`/policies/${policy.id}`)}
    >
      <Inset>
        <Text grow size={13} weight="medium" color="muted" numberOfLines={1}>
          {policy.policyNo}
        </Text>
        <Text size={13} color="muted">
          {t(hasEnded ? 'insurance.endedOn' : 'insurance.endsOn', { date: formatDate(policy.endDate) })}
        </Text>
      </Inset>
    </ListCard>
  );
}
