import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ChallanStatus, ChallanLineRead, ChallanRead } from '@/api/generated';
import { groupItems } from '@/lib/collections';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { useToday } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { Avatar, Icon, IconTile } from '@/ui/icon';
import { Inset } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { getContractWarning, listOpenLines } from './formatting';

const STATUS_TONES: Record<ChallanStatus, Tone> = { open: 'info', closed: 'muted', cancelled: 'danger' };

function summarizeModels(lines: ChallanLineRead[]): string {
  const linesByModel = groupItems(lines, (line) => line.asset.model);
  return [...linesByModel].map(([model, { length }]) => `${length} × ${model}`).join(', ');
}

export function ChallanCard({ challan, isCustomerHidden }: { challan: ChallanRead; isCustomerHidden?: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const { number, customerName, status } = challan;
  const lines = status === 'open' ? listOpenLines(challan) : challan.lines;
  const warning = status === 'open' && getContractWarning(challan.contractEnd, today);
  const statusLabel =
    status === 'open' ? t('challans.onRentCount', { total: lines.length }) : t(`challans.statuses.${status}`);
  return (
    <ListCard
      leading={
        isCustomerHidden ? <IconTile icon="document-text" tone="rental" size={44} /> : <Avatar name={customerName} />
      }
      title={isCustomerHidden ? number : customerName}
      subtitle={joinDetails(isCustomerHidden ? formatDate(challan.date) : number, t(`challans.bases.${challan.basis}`))}
      trailing={<Badge label={statusLabel} tone={STATUS_TONES[status]} />}
      onPress={() => router.push(`/challans/${challan.id}`)}
    >
      <Inset>
        <Icon name={warning ? 'alarm-outline' : 'cube-outline'} color={warning ? warning.tone : 'muted'} size={15} />
        <Text grow size={13} weight="medium" color={warning ? warning.tone : 'muted'} numberOfLines={1}>
          {warning ? warning.label : summarizeModels(lines)}
        </Text>
      </Inset>
    </ListCard>
  );
}
