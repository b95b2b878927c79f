import type { SearchResult } from '@/api/generated';
import { formatPhone } from '@/lib/phone';
import { Avatar, IconTile } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { RECORD_TYPES } from '../records/record-types';

export function ResultRow({ result: { type, title, detail }, onPress }: { result: SearchResult; onPress: () => void }) {
  const isContact = type === 'customer' || type === 'lead';
  return (
    <ListRow
      hasChevron
      leading={isContact ? <Avatar name={title} size={40} /> : <IconTile {...RECORD_TYPES[type]} />}
      title={title}
      subtitle={isContact && detail?.startsWith('+') ? formatPhone(detail) : detail}
      onPress={onPress}
    />
  );
}
