import { useTranslation } from 'react-i18next';
import { describeErrorBody } from '@/api/errors';
import { retryMessage, type MessageRead } from '@/api/generated';
import type { Synced } from '@/offline/entity';
import { clearRefusal } from '@/offline/queue-actions';
import { isUnsynced } from '@/offline/queue-item';
import { flushQueue } from '@/offline/queue-sender';
import { useQueueStore } from '@/offline/queue-store';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';

/** The reason and the remedy under a message that the server refused or the gateway could not deliver. */
export function MessageFailure({
  message,
  onChooseTemplate,
}: {
  message: Synced<MessageRead>;
  onChooseTemplate: () => void;
}) {
  const { t } = useTranslation();
  const queueItem = useQueueStore(({ items }) =>
    items.find((item) => item.mutation.recordId === message.id && isUnsynced(item)),
  );
  const retry = useCommand(() =>
    queueItem
      ? clearRefusal(queueItem).then(flushQueue)
      : retryMessage({ path: { companyId: message.companyId, id: message.id } }),
  );
  const refusalText = queueItem?.error ? describeErrorBody(queueItem.error) : t('sync.blocked');
  return (
    <Row gap={8}>
      <Column grow>
        <Text size={13} weight="bold" color="danger" align="right">
          {t('messaging.statuses.failed')}
        </Text>
        <Text size={12} color="muted" align="right">
          {queueItem ? refusalText : t(`messaging.failureReasons.${message.failureReason ?? 'rejected'}`)}
        </Text>
      </Column>
      {message.failureReason === 'template_required' ? (
        <Button variant="tinted" label={t('messaging.sendTemplate')} onPress={onChooseTemplate} />
      ) : (
        <Button
          variant="tinted"
          icon="refresh"
          label={t('common.retry')}
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
      )}
    </Row>
  );
}
