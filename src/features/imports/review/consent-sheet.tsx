import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Channel } from '@/api/generated';
import { listChannelOptions } from '@/features/customers/contact';
import { Button } from '@/ui/button';
import { MultiChipGroup } from '@/ui/chips';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/text';
import type { Command } from '@/ui/use-command';

export function ConsentSheet({ startImport, onClose }: { startImport: Command<Channel[]>; onClose: () => void }) {
  const { t } = useTranslation();
  const [channels, setChannels] = useState<Channel[]>([]);
  const hasConsent = channels.length > 0;
  return (
    <Sheet
      title={t('imports.consent.title')}
      subtitle={t('imports.consent.subtitle')}
      icon="chatbubbles"
      onClose={onClose}
    >
      <Text>{t('imports.consent.question')}</Text>
      <MultiChipGroup options={listChannelOptions()} values={channels} onChange={setChannels} />
      <Notice
        tone={hasConsent ? 'info' : 'warning'}
        text={t(hasConsent ? 'imports.consent.givenHint' : 'imports.consent.noneHint')}
      />
      <Button
        needsConnection
        label={t(hasConsent ? 'imports.consent.confirm' : 'imports.consent.skip')}
        isLoading={startImport.isRunning}
        onPress={() => startImport.run(channels)}
      />
    </Sheet>
  );
}
