import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeadRead } from '@/api/generated';
import { IconTile } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { useFollowUpStatus } from './follow-up';
import { FollowUpSheet } from './follow-up-sheet';

export function FollowUpCard({ lead }: { lead: LeadRead }) {
  const { t } = useTranslation();
  const { text, tone } = useFollowUpStatus(lead.nextFollowUp);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListCard
        hasChevron
        leading={<IconTile icon="alarm" tone={tone} />}
        title={t('fields.nextFollowUp')}
        subtitle={text}
        subtitleColor={tone}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <FollowUpSheet lead={lead} onClose={() => setIsEditing(false)} />}
    </>
  );
}
