import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeErrorBody } from '@/api/errors';
import { formatInstant } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { clearRefusal, discardItem } from '@/offline/queue-actions';
import type { QueueItem, SyncStatus } from '@/offline/queue-item';
import { flushQueue } from '@/offline/queue-sender';
import { useMember, useToday } from '@/stores/membership';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Card, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { ConfirmSheet } from '@/ui/sheets/confirm-sheet';
import { useCommand } from '@/ui/use-command';
import { getEditPath } from './edit-paths';

export function QueueItemCard({ item, status }: { item: QueueItem; status: SyncStatus }) {
  const { t } = useTranslation();
  const { account, company } = useMember();
  const today = useToday();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const retry = useCommand(() => clearRefusal(item).then(flushQueue));
  const discard = useCommand(() => discardItem(item));
  const { mutation, error } = item;
  const isPending = status === 'pending';
  const isOtherCompany = mutation.companyId !== company.id;
  const companyName = account.memberships.find((membership) => membership.companyId === mutation.companyId)?.company
    .name;
  const editPath = isOtherCompany ? undefined : getEditPath(mutation, status);
  return (
    <Card>
      <ListRow
        leading={
          <IconTile icon={isPending ? 'cloud-upload' : 'alert-circle'} tone={isPending ? 'warning' : 'danger'} />
        }
        title={item.title}
        subtitle={joinDetails(
          t(`sync.mutations.${mutation.type}`),
          isOtherCompany && companyName,
          formatInstant(item.queuedAt, company.timeZone, today),
        )}
      />
      {!isPending && <Notice tone="danger" text={error ? describeErrorBody(error) : t('sync.blocked')} />}
      <Row gap={8}>
        {error && <Button grow variant="tinted" label={t('common.retry')} onPress={retry.run} />}
        {editPath ? (
          <Button grow variant="tinted" label={t('common.edit')} onPress={() => router.push(editPath)} />
        ) : null}
        <Button grow variant="tinted" label={t('common.discard')} onPress={() => setIsDiscarding(true)} />
      </Row>
      {isDiscarding && (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage', { title: item.title })}
          confirmLabel={t('sync.discardChange')}
          onConfirm={discard.run}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}
