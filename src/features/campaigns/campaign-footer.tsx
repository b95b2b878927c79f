import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelCampaign, retryCampaign, type CampaignRead } from '@/api/generated';
import { formatCount } from '@/lib/text';
import { useCompanyPath } from '@/stores/membership';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/sheets/confirm-sheet';
import { useCommand } from '@/ui/use-command';

/** The campaign's next step. */
export function CampaignFooter({ campaign: { id, status, counts } }: { campaign: CampaignRead }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id };
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useCommand(() => retryCampaign({ path }));
  const cancel = useCommand(async () => {
    await cancelCampaign({ path });
    setIsConfirming(false);
  });

  if (status === 'draft')
    return <Button label={t('campaigns.reviewAndSend')} onPress={() => router.push(`/campaigns/${id}/edit`)} />;
  if (status === 'scheduled') {
    return (
      <Button
        needsConnection
        variant="outline"
        label={t('campaigns.cancelSchedule')}
        isLoading={cancel.isRunning}
        onPress={cancel.run}
      />
    );
  }
  if (status === 'running') {
    return (
      <>
        <Button
          needsConnection
          variant="outline"
          icon="stop-circle-outline"
          label={t('campaigns.stopSending')}
          onPress={() => setIsConfirming(true)}
        />
        {isConfirming && (
          <ConfirmSheet
            title={t('campaigns.stopTitle')}
            message={t('campaigns.stopMessage')}
            confirmLabel={t('campaigns.stop')}
            isLoading={cancel.isRunning}
            onConfirm={cancel.run}
            onClose={() => setIsConfirming(false)}
          />
        )}
      </>
    );
  }
  if (counts?.failed) {
    return (
      <Button
        needsConnection
        icon="refresh"
        label={t('campaigns.retryFailed', { total: formatCount(counts.failed) })}
        isLoading={retry.isRunning}
        onPress={retry.run}
      />
    );
  }
  return (
    <Button
      variant="outline"
      icon="copy-outline"
      label={t('campaigns.useAgain')}
      onPress={() => router.push(`/campaigns/${id}/duplicate`)}
    />
  );
}
