import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { CreditNoteRead } from '@/api/generated';
import { formatMoney } from '@/lib/money';
import { Badge } from '@/ui/badge';
import { IconTile } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

export function CreditNoteRow({ note, title }: { note: CreditNoteRead; title: string }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="return-down-back" tone={note.cancelledAt ? 'muted' : 'warning'} />}
      title={title}
      subtitle={note.number}
      amount={formatMoney(note.total)}
      trailing={note.cancelledAt && <Badge label={t('billing.statuses.cancelled')} tone="danger" />}
      onPress={() => router.push(`/credit-notes/${note.id}`)}
    />
  );
}
