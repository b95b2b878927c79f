import { useTranslation } from 'react-i18next';
import { listAudienceInfiniteOptions, type AudienceGroup, type AudienceRequest } from '@/api/generated';
import { formatContactAddress } from '@/lib/phone';
import { usePagedList } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { Avatar } from '@/ui/icon';
import { DividedList, ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheets/sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { openRecord } from '../records/open-record';
import { describeSegment } from './display';

interface AudienceSheetProps {
  title: string;
  audience: AudienceRequest;
  group: AudienceGroup;
  onClose: () => void;
}

export function AudienceSheet({ title, audience: { segment, ...target }, group, onClose }: AudienceSheetProps) {
  const { t } = useTranslation();
  const contacts = usePagedList(
    listAudienceInfiniteOptions({ path: useCompanyPath(), query: { ...segment, ...target, group } }),
  );

  function openContact(recordId: string) {
    onClose();
    openRecord({ recordType: segment.contactType ?? 'customer', recordId });
  }

  return (
    <Sheet title={title} subtitle={describeSegment(segment)} icon="people-outline" onClose={onClose}>
      <InlineList list={contacts} emptyState={<EmptyState icon="people" tone="muted" message={t('campaigns.noOne')} />}>
        {(items) => (
          <DividedList>
            {items.map((contact) => (
              <ListRow
                key={contact.id}
                hasChevron
                leading={<Avatar name={contact.name} size={40} />}
                title={contact.name}
                subtitle={(target.channel === 'email' && contact.email) || formatContactAddress(contact)}
                onPress={() => openContact(contact.id)}
              />
            ))}
          </DividedList>
        )}
      </InlineList>
    </Sheet>
  );
}
