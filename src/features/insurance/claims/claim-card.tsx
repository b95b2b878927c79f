import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ClaimStatus, type ClaimRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { usePermission } from '@/stores/membership';
import { Badge, SyncBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Inset } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { POLICY_ICONS } from '../policy-display';
import { useClaimList } from './queries';

const STATUS_TONES: Record<ClaimStatus, Tone> = {
  filed: 'info',
  review: 'warning',
  approved: 'insurance',
  settled: 'success',
  rejected: 'danger',
};

export function ClaimStatusBadge({ claim }: { claim: Synced<ClaimRead> }) {
  const { t } = useTranslation();
  if (claim.syncStatus) return <SyncBadge status={claim.syncStatus} />;
  return <Badge label={t(`claims.statuses.${claim.status}`)} tone={STATUS_TONES[claim.status]} />;
}

export function ClaimCard({ claim }: { claim: Synced<ClaimRead> }) {
  const { t } = useTranslation();
  return (
    <ListCard
      leading={<IconTile icon={POLICY_ICONS[claim.policyType]} tone={STATUS_TONES[claim.status]} size={44} />}
      title={claim.customerName}
      subtitle={joinDetails(claim.insurer, claim.policyNo)}
      amount={formatMoney(claim.settledAmount ?? claim.amount)}
      trailing={<ClaimStatusBadge claim={claim} />}
      onPress={() => router.push(`/claims/${claim.id}`)}
    >
      <Inset>
        <Text grow size={13} weight="medium" color="muted" numberOfLines={1}>
          {claim.claimNo}
        </Text>
        <Text size={13} color="muted">
          {t('claims.filedOn', { date: formatDate(claim.date) })}
        </Text>
      </Inset>
    </ListCard>
  );
}

export function PolicyClaims({ policyId }: { policyId: string }) {
  const { t } = useTranslation();
  return (
    <>
      {usePermission('policy_write') && (
        <Button
          variant="tinted"
          icon="add"
          label={t('claims.add')}
          onPress={() => router.push(`/claims/new?policyId=${policyId}`)}
        />
      )}
      <InlineList
        list={useClaimList({ policyId })}
        emptyState={<EmptyState icon="medkit" tone="insurance" message={t('claims.noneForPolicy')} />}
      >
        {(claims) => claims.map((claim) => <ClaimCard key={claim.id} claim={claim} />)}
      </InlineList>
    </>
  );
}
