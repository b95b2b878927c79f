import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TemplateRead } from '@/api/generated';
import type { ReadState } from '@/offline/read-state';
import { usePermission } from '@/stores/membership';
import { Button, LinkButton } from '@/ui/button';
import { SelectField } from '@/ui/form/choice-fields';
import { Card, Row } from '@/ui/layout';
import { ReadFallback } from '@/ui/states/read-fallback';
import { RegistrationNotice, TemplatePreview } from '../../messaging/template-preview';
import { useSendTest } from '../queries';
import type { CampaignForm } from './schema';

export function MessageStep({
  form: { control, clearErrors },
  templates,
}: {
  form: CampaignForm;
  templates: ReadState<TemplateRead[]>;
}) {
  const { t } = useTranslation();
  const [channel, templateId] = useWatch({ control, name: ['channel', 'templateId'] });
  const canManageTemplates = usePermission('template_manage');
  const sendTest = useSendTest();
  const template = templates.data?.find(({ id }) => id === templateId);
  // The form revalidates on change only after its last step has been submitted.
  useEffect(() => {
    if (template) clearErrors('templateId');
  }, [template, clearErrors]);
  if (!templates.data) return <ReadFallback state={templates} />;
  return (
    <>
      <Card gap={14}>
        <SelectField
          control={control}
          name="templateId"
          label={t('records.types.template')}
          options={templates.data.map(({ id, name }) => ({ value: id, label: name }))}
        />
        {canManageTemplates && (
          <Row justify="space-between">
            <LinkButton label={t('campaigns.writeTemplate')} onPress={() => router.push('/templates/new')} />
            {template && (
              <LinkButton
                label={t('messaging.editTemplate')}
                onPress={() => router.push(`/templates/${template.id}`)}
              />
            )}
          </Row>
        )}
      </Card>
      {template && (
        <>
          <Card gap={14}>
            <TemplatePreview template={template} channel={channel} />
            <Button
              needsConnection
              variant="tinted"
              icon="paper-plane-outline"
              label={t('campaigns.sendTest')}
              isLoading={sendTest.isRunning}
              onPress={() => sendTest.run({ channel, templateId })}
            />
          </Card>
          <RegistrationNotice template={template} channel={channel} />
        </>
      )}
    </>
  );
}
