import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LeadSource, updateLeadSource, type LeadSourceRead } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { useCompanyPath } from '@/stores/membership';
import { ChipField, MultiChipField } from '@/ui/form/choice-fields';
import { allowBlank, createPatternSchema, createRequiredText, optionalLongText } from '@/ui/form/schemas';
import { SwitchField } from '@/ui/form/switch-field';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { TitledCard } from '@/ui/sections';
import { listSourceOptions } from '../leads/options';
import { useMemberOptions, useMembers } from '../team/queries';
import { useLeadSource } from './queries';
import { QuestionList } from './question-list';

// A blank credential is left out of the request, which keeps the stored one.
const credential = allowBlank(createPatternSchema(/^[!-~]{1,1000}$/, 'invalid'), null).transform(
  (value) => value ?? undefined,
);

const sourceSchema = z.object({
  name: createRequiredText(60),
  enabled: z.boolean(),
  source: z.enum(LeadSource),
  assigneeIds: z.array(z.string()),
  formIntro: optionalLongText,
  formFields: z.array(z.string()),
  appSecret: credential,
  pageToken: credential,
});

function LeadSourceForm({ source }: { source: LeadSourceRead }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: source.id };
  const memberOptions = useMemberOptions('lead_access');
  const { control, createSubmitHandler, pickChangedFields } = useAppForm(sourceSchema, {
    name: source.name,
    enabled: source.enabled,
    source: source.source,
    // A deactivated member has no chip, so the user could not remove them.
    assigneeIds: source.assigneeIds.filter((id) => memberOptions.some((option) => option.value === id)),
    formIntro: source.formIntro ?? '',
    formFields: source.formFields,
    appSecret: '',
    pageToken: '',
  });
  const questions = useController({ control, name: 'formFields' }).field;
  const getCredentialHint = (isStored: boolean) =>
    t(isStored ? 'leadSources.credentialStored' : 'leadSources.credentialHint');

  const saveSource = createSubmitHandler(async (values) => {
    await updateLeadSource({ path, body: pickChangedFields(values) });
    void invalidateServerData();
    goBack();
  });

  return (
    <FormScreen
      needsConnection
      control={control}
      title={t('leadSources.edit')}
      submitLabel={t('common.save')}
      onSubmit={saveSource}
    >
      <Card gap={14}>
        <TextField control={control} name="name" label={t('fields.name')} />
        <SwitchField control={control} name="enabled" label={t('fields.enabled')} hint={t('leadSources.enabledHint')} />
        <MultiChipField control={control} name="assigneeIds" label={t('fields.assigneeIds')} options={memberOptions} />
        {source.kind === 'webhook' && (
          <ChipField control={control} name="source" label={t('fields.source')} options={listSourceOptions()} />
        )}
      </Card>
      {source.kind === 'meta' && (
        <Card gap={14}>
          <TextField
            control={control}
            name="appSecret"
            label={t('fields.appSecret')}
            hint={getCredentialHint(source.hasAppSecret)}
            kind="password"
          />
          <TextField
            control={control}
            name="pageToken"
            label={t('fields.pageToken')}
            hint={getCredentialHint(source.hasPageToken)}
            kind="password"
          />
        </Card>
      )}
      {source.kind === 'web_form' && (
        <TitledCard title={t('fields.formFields')}>
          <QuestionList names={questions.value} onChange={questions.onChange} />
          <TextField control={control} name="formIntro" label={t('fields.formIntro')} kind="multiline" />
        </TitledCard>
      )}
    </FormScreen>
  );
}

export function EditLeadSourceScreen() {
  const { t } = useTranslation();
  const source = useLeadSource(useRouteId());
  const members = useMembers();
  if (source.data && members.data) return <LeadSourceForm source={source.data} />;
  return <FallbackScreen title={t('leadSources.edit')} state={source.data ? members : source} />;
}
