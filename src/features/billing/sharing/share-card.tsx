import { useState } from 'react';
import { Channel } from '@/api/generated';
import { ActionGrid } from '@/ui/action-grid';
import type { IconName } from '@/ui/icon';
import { Card } from '@/ui/layout';
import type { Tone } from '@/ui/theme';
import { listChannelOptions } from '../../customers/contact';
import { usePdfAction, type DocumentReference } from './pdf-action';
import { SendDocumentSheet, type Buyer } from './send-document-sheet';

const CHANNEL_STYLES: Record<Channel, { icon: IconName; tone: Tone }> = {
  chat: { icon: 'chatbubble', tone: 'success' },
  email: { icon: 'mail', tone: 'info' },
  sms: { icon: 'chatbox', tone: 'warning' },
};

export function ShareCard({ record, number, buyer }: { record: DocumentReference; number: string; buyer: Buyer }) {
  const [channel, setChannel] = useState<Channel | null>(null);
  const pdfAction = usePdfAction(record, number);
  const sendActions = listChannelOptions().map(({ value, label }) => ({
    ...CHANNEL_STYLES[value],
    label,
    onPress: () => setChannel(value),
  }));
  return (
    <Card>
      <ActionGrid actions={[...sendActions, pdfAction]} />
      {channel && (
        <SendDocumentSheet
          record={record}
          buyer={buyer}
          purpose={record.recordType === 'invoice' ? 'invoice' : 'document'}
          initialChannel={channel}
          onClose={() => setChannel(null)}
        />
      )}
    </Card>
  );
}
