import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createTemplate, TemplatePurpose, updateTemplate, type TemplateRead } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { useCompany } from '@/stores/membership';
import { ChipGroup } from '@/ui/chips';
import { ChipField } from '@/ui/form/choice-fields';
import { CollapsibleCard } from '@/ui/form/collapsible-card';
import { Field } from '@/ui/form/field';
import { createRequiredText, optionalText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId, type AppForm } from '@/ui/form/use-app-form';
import { HeaderButton } from '@/ui/header/header';
import { Card } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { LANGUAGE_OPTIONS } from '../auth/language-chips';
import { useDeleteAction } from '../trash/deletion';
import { PreviewBubble } from './message-bubble';
import { useTemplates, useTemplateVariables } from './queries';
import { describeSmsLength } from './sms';
import { TemplateListScreen } from './template-list-screen';
import { fillTemplate, getVariableLabel } from './template-text';

const templateSchema = z.object({
  name: createRequiredText(60),
  purpose: z.enum(TemplatePurpose),
  language: z.enum(['en', 'hi']),
  body: createRequiredText(4096),
  subject: optionalText,
  chatTemplateName: optionalText,
  dltTemplateId: optionalText,
});

type TemplateForm = AppForm<z.input<typeof templateSchema>, z.output<typeof templateSchema>>;

/** The text with its variable buttons and a live preview on example values. */
function BodyCard({ form: { control, setValue } }: { form: TemplateForm }) {
  const { t } = useTranslation();
  const [purpose, body] = useWatch({ control, name: ['purpose', 'body'] });
  const [cursorIndex, setCursorIndex] = useState<number>();
  const exampleValues = useTemplateVariables(purpose).data ?? new Map<string, string>();

  function insertVariable(name: string) {
    const index = cursorIndex ?? body.length;
    setValue('body', `${body.slice(0, index)}{{${name}}}${body.slice(index)}`, { shouldDirty: true });
    setCursorIndex(undefined);
  }

  return (
    <Card gap={14}>
      <TextField
        control={control}
        name="body"
        label={t('fields.body')}
        kind="multiline"
        onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
      />
      <Field label={t('messaging.insertVariable')}>
        <ChipGroup
          options={[...exampleValues.keys()].map((name) => ({ value: name, label: getVariableLabel(name) }))}
          value={undefined}
          onChange={insertVariable}
        />
      </Field>
      {body ? (
        <Field label={t('messaging.preview')} hint={describeSmsLength(fillTemplate(body, exampleValues, 'sms'))}>
          <PreviewBubble body={fillTemplate(body, exampleValues, 'chat')} />
        </Field>
      ) : null}
    </Card>
  );
}

export function TemplateFormScreen({ template }: { template?: TemplateRead }) {
  const { t } = useTranslation();
  const company = useCompany();
  const id = useRecordId(template?.id);
  const deleteAction = useDeleteAction('templates', { id }, { title: template?.name ?? '' });
  const form = useAppForm(templateSchema, {
    name: template?.name ?? '',
    purpose: template?.purpose ?? 'general',
    language: template?.language ?? company.messageLanguage,
    body: template?.body ?? '',
    subject: template?.subject ?? '',
    chatTemplateName: template?.chatTemplateName ?? '',
    dltTemplateId: template?.dltTemplateId ?? '',
  });
  const { control } = form;

  const saveTemplate = form.createSubmitHandler(async (values) => {
    const path = { companyId: company.id };
    if (template) await updateTemplate({ path: { ...path, id }, body: form.pickChangedFields(values) });
    else await createTemplate({ path, body: { id, ...values } });
    void invalidateServerData();
    goBack();
  });

  return (
    <FormScreen
      needsConnection
      control={control}
      title={t(template ? 'messaging.editTemplate' : 'messaging.newTemplate')}
      actions={
        template && !template.isBuiltIn && deleteAction && <HeaderButton {...deleteAction} icon="trash-outline" />
      }
      submitLabel={t('messaging.saveTemplate')}
      onSubmit={saveTemplate}
    >
      <Card gap={14}>
        <TextField control={control} name="name" label={t('messaging.templateName')} />
        {!template && (
          <>
            <ChipField
              control={control}
              name="purpose"
              label={t('messaging.purpose')}
              options={Object.values(TemplatePurpose).map((value) => ({
                value,
                label: t(`messaging.purposes.${value}`),
              }))}
            />
            <ChipField control={control} name="language" label={t('fields.language')} options={LANGUAGE_OPTIONS} />
          </>
        )}
      </Card>
      <BodyCard form={form} />
      <CollapsibleCard
        control={control}
        title={t('common.moreDetails')}
        fieldNames={['subject', 'chatTemplateName', 'dltTemplateId']}
      >
        <TextField control={control} name="subject" label={t('fields.subject')} />
        <TextField
          control={control}
          name="chatTemplateName"
          label={t('fields.chatTemplateName')}
          hint={t('messaging.chatTemplateHint')}
          kind="verbatim"
        />
        <TextField
          control={control}
          name="dltTemplateId"
          label={t('fields.dltTemplateId')}
          hint={t('messaging.dltHint')}
          kind="digits"
        />
      </CollapsibleCard>
    </FormScreen>
  );
}

export function EditTemplateScreen() {
  const { t } = useTranslation();
  const id = useRouteId();
  const templates = useTemplates();
  const template = templates.data?.find((other) => other.id === id);
  if (template) return <TemplateFormScreen template={template} />;
  return templates.data ? (
    <TemplateListScreen />
  ) : (
    <FallbackScreen title={t('messaging.editTemplate')} state={templates} />
  );
}
