import { useTranslation } from 'react-i18next';
import type { Channel, TemplateRead } from '@/api/generated';
import { Field } from '@/ui/form/field';
import { Notice } from '@/ui/notice';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import { PreviewBubble } from './message-bubble';
import { useTemplateVariables } from './queries';
import { describeSmsLength } from './sms';
import { fillTemplate } from './template-text';

interface TemplatePreviewProps {
  template: TemplateRead;
  channel: Channel;
}

/** A saved template on example values. */
export function TemplatePreview({ template, channel }: TemplatePreviewProps) {
  const { t } = useTranslation();
  const variables = useTemplateVariables(template.purpose);
  const exampleValues = variables.data;
  if (!exampleValues) return <ReadFallback state={variables} skeleton={<ListSkeleton rowCount={1} />} />;
  const body = fillTemplate(template.body, exampleValues, channel);
  const subject = channel === 'email' ? fillTemplate(template.subject ?? '', exampleValues, channel) : null;
  return (
    <Field label={t('messaging.preview')} hint={channel === 'sms' ? describeSmsLength(body) : undefined}>
      <PreviewBubble subject={subject} body={body} />
    </Field>
  );
}

/** Warns that the provider may refuse a template that is not registered with it. */
export function RegistrationNotice({ template, channel }: TemplatePreviewProps) {
  const { t } = useTranslation();
  if (channel === 'email') return null;
  const registeredName = channel === 'chat' ? template.chatTemplateName : template.dltTemplateId;
  return registeredName ? null : <Notice tone="warning" text={t(`campaigns.unregistered.${channel}`)} />;
}
