import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getSupportStatusOptions, sendSupportRequest, SupportRequestKind } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { useRead } from '@/offline/read-state';
import { useCompanyPath, useMember } from '@/stores/membership';
import { usePreferences } from '@/stores/preferences';
import { ChipField } from '@/ui/form/choice-fields';
import { createRequiredText, optionalPhone } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen, ScrollScreen } from '@/ui/screens/screen';
import { EmptyState } from '@/ui/states/empty-state';

const schema = z.object({ kind: z.enum(SupportRequestKind), message: createRequiredText(2000), phone: optionalPhone });

function SupportRequestForm() {
  const { t } = useTranslation();
  const { account, companyId } = useMember();
  const id = useRecordId();
  const language = usePreferences((preferences) => preferences.language);
  const { control, createSubmitHandler } = useAppForm(schema, {
    kind: 'support',
    message: '',
    phone: account.phone ?? '',
  });
  const kind = useWatch({ control, name: 'kind' });

  const sendRequest = createSubmitHandler(async (values) => {
    await sendSupportRequest({ path: { companyId }, body: { ...values, id, language } });
    showToast('success', t('help.support.sent'));
    goBack();
  });

  return (
    <FormScreen
      needsConnection
      title={t('help.support.title')}
      control={control}
      submitLabel={t('help.support.send')}
      onSubmit={sendRequest}
    >
      <Card gap={14}>
        <ChipField
          control={control}
          name="kind"
          label={t('help.support.kind')}
          options={Object.values(SupportRequestKind).map((value) => ({
            value,
            label: t(`help.support.kinds.${value}`),
          }))}
        />
        <TextField
          control={control}
          name="message"
          kind="multiline"
          label={t('help.support.message')}
          hint={t(`help.support.hints.${kind}`)}
        />
        <TextField control={control} name="phone" kind="phone" label={t('help.support.phone')} />
      </Card>
      <Notice text={t('help.support.privacy')} />
    </FormScreen>
  );
}

export function SupportRequestScreen() {
  const { t } = useTranslation();
  const status = useRead(getSupportStatusOptions({ path: useCompanyPath() }));
  if (!status.data) return <FallbackScreen title={t('help.support.title')} state={status} />;
  if (status.data.isAvailable) return <SupportRequestForm />;
  return (
    <ScrollScreen title={t('help.support.title')}>
      <EmptyState icon="headset" tone="muted" message={t('errors.support_unavailable')} />
    </ScrollScreen>
  );
}
