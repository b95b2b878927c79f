import { useTranslation } from 'react-i18next';
import { describeErrorBody } from '@/api/errors';
import { retryMessage, type MessageRead } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { clearRefusal } from '@/offline/queue-actions';
import { isUnsynced } from '@/offline/queue-item';
import { flushQueue } from '@/offline/queue-sender';
import { useQueueStore } from '@/offline/queue-store';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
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
  const text = queueItem
    ? refusalText
    : joinDetails(t('messaging.statuses.failed'), t(`messaging.failureReasons.${message.failureReason ?? 'rejected'}`));
  return (
    <Row gap={8}>
      <Text grow size={13} weight="medium" color="danger" align="right">
        {text}
      </Text>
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
