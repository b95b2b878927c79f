import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Channel } from '@/api/generated';
import type { LocalFile } from '@/services/files';
import { IconButton, LinkButton } from '@/ui/button';
import { ChipGroup } from '@/ui/chips';
import { DiscardGuard } from '@/ui/form/discard-guard';
import { Input } from '@/ui/form/input';
import { HeaderButton } from '@/ui/header/header';
import { Column, Row } from '@/ui/layout';
import { Footer } from '@/ui/screens/screen';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';
import { FilePickerSheet } from '../attachments/file-picker';
import { useAttachFile } from '../attachments/queries';
import { listChannelOptions } from '../customers/contact';
import { ChannelNotice } from './channel-notice';
import type { Recipient } from './queries';
import { useChannelStatus, useSendMessage } from './sending';
import { describeSmsLength } from './sms';

const MAX_BODY_LENGTH = 4096;

interface ComposerProps {
  recipient: Recipient;
  channel: Channel;
  onChangeChannel: (channel: Channel) => void;
  onChooseTemplate: () => void;
}

export function Composer({ recipient, channel, onChangeChannel, onChooseTemplate }: ComposerProps) {
  const { t } = useTranslation();
  const { control, reset } = useForm({ defaultValues: { text: '' } });
  const { value: text, onChange: setText } = useController({ control, name: 'text' }).field;
  const [isPickingFile, setIsPickingFile] = useState(false);
  const { consent, isConnected } = useChannelStatus(recipient, channel);
  const sendDraft = useSendMessage(recipient, channel);
  const attachFile = useAttachFile({ recordType: recipient.type, recordId: recipient.id });

  const sending = useCommand(async (file: LocalFile | undefined) => {
    await sendDraft({ body: text.trim(), attachmentId: file && (await attachFile(file)) });
    reset();
  });

  function sendText() {
    if (text.trim() && !sending.isRunning) sending.run(undefined);
  }

  return (
    <Footer>
      <Row>
        <Column grow>
          <ChipGroup options={listChannelOptions()} value={channel} onChange={onChangeChannel} />
        </Column>
        <LinkButton label={t('messaging.templates')} onPress={onChooseTemplate} />
      </Row>
      <ChannelNotice recipient={recipient} channel={channel} />
      {consent === 'granted' && (
        <Row gap={8}>
          {isConnected && channel !== 'sms' && (
            <IconButton
              isOutlined
              label={t('attachments.add')}
              icon="add"
              color="info"
              onPress={() => setIsPickingFile(true)}
            />
          )}
          <Column grow>
            <Input
              multiline
              growsFromOneLine
              label={t('messaging.message')}
              placeholder={t('messaging.message')}
              maxLength={MAX_BODY_LENGTH}
              value={text}
              onChangeText={setText}
            />
          </Column>
          <HeaderButton
            isPrimary
            label={t('messaging.send')}
            icon={isConnected ? 'send' : 'open-outline'}
            onPress={sendText}
          />
        </Row>
      )}
      {channel === 'sms' && text ? (
        <Text size={12} color="muted" align="right">
          {describeSmsLength(text)}
        </Text>
      ) : null}
      {isPickingFile && (
        <FilePickerSheet title={t('messaging.sendFile')} onPick={sending.run} onClose={() => setIsPickingFile(false)} />
      )}
      <DiscardGuard control={control} />
    </Footer>
  );
}
