import { useTranslation } from 'react-i18next';
import type { PolicyRead } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { SearchInput } from '@/ui/form/input';
import { useSearch } from '@/ui/header/search-bar';
import { IconTile } from '@/ui/icon';
import { DividedList, ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheets/sheet';
import { EmptyState, NoResults } from '@/ui/states/empty-state';
import { ReadFallback } from '@/ui/states/read-fallback';
import { Text } from '@/ui/text';
import { PolicyStatusBadge } from '../policy-card';
import { describeCover, POLICY_ICONS } from '../policy-display';
import { CURRENT_STATUSES, usePolicyList } from '../queries';

const MAX_VISIBLE_COUNT = 30;

export function PolicyPickerSheet({ onPick, onClose }: { onPick: (policy: PolicyRead) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const search = useSearch();
  const policies = usePolicyList({
    q: search.query,
    status: search.query ? undefined : CURRENT_STATUSES,
    sort: 'end_date',
  });
  return (
    <Sheet
      isFullHeight
      title={t('claims.choosePolicy')}
      icon="shield-checkmark-outline"
      tone="insurance"
      onClose={onClose}
    >
      <SearchInput label={t('insurance.searchPlaceholder')} onChangeText={search.setText} />
      {!policies.data && <ReadFallback state={policies} />}
      {policies.data?.length === 0 &&
        (search.query ? (
          <NoResults />
        ) : (
          <EmptyState icon="shield-checkmark" tone="insurance" message={t('insurance.empty')} />
        ))}
      <DividedList>
        {policies.data?.slice(0, MAX_VISIBLE_COUNT).map((policy) => (
          <ListRow
            key={policy.id}
            leading={<IconTile icon={POLICY_ICONS[policy.type]} tone="insurance" />}
            title={policy.customerName}
            subtitle={joinDetails(describeCover(policy), policy.policyNo)}
            trailing={<PolicyStatusBadge policy={policy} />}
            onPress={() => onPick(policy)}
          />
        ))}
      </DividedList>
      {(policies.data?.length ?? 0) > MAX_VISIBLE_COUNT && (
        <Text size={13} color="muted" align="center">
          {t('common.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}
