import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCompany } from '@/stores/membership';
import { LinkButton } from '@/ui/button';
import { ChipField } from '@/ui/form/choice-fields';
import { allowBlank, createPatternSchema, optionalEmail } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { TitledCard, ValueRow } from '@/ui/sections';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { LANGUAGE_OPTIONS } from '../auth/language-chips';
import { saveCompanySettings } from '../companies/save-settings';

const senderSchema = z.object({
  email: optionalEmail,
  messageLanguage: z.enum(['en', 'hi']),
  smsSenderId: allowBlank(createPatternSchema(/^[a-z0-9]{3,11}$/i, 'invalid'), null),
  dltEntityId: allowBlank(createPatternSchema(/^\d{10,25}$/, 'invalid'), null),
});

function SenderSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const company = useCompany();
  const { control, createSubmitHandler, pickChangedFields } = useAppForm(senderSchema, {
    email: company.email ?? '',
    messageLanguage: company.messageLanguage,
    smsSenderId: company.smsSenderId ?? '',
    dltEntityId: company.dltEntityId ?? '',
  });
  const saveSender = createSubmitHandler(async (values) => {
    await saveCompanySettings(company.id, pickChangedFields(values));
    onClose();
  });
  return (
    <FormSheet
      needsConnection
      control={control}
      title={t('messaging.senderDetails')}
      icon="send-outline"
      submitLabel={t('common.save')}
      onSubmit={saveSender}
      onClose={onClose}
    >
      <TextField control={control} name="email" label={t('messaging.replyAddress')} kind="email" />
      <ChipField
        control={control}
        name="messageLanguage"
        label={t('fields.messageLanguage')}
        options={LANGUAGE_OPTIONS}
      />
      <TextField control={control} name="smsSenderId" label={t('fields.smsSenderId')} kind="code" />
      <TextField
        control={control}
        name="dltEntityId"
        label={t('fields.dltEntityId')}
        hint={t('messaging.dltHint')}
        kind="digits"
      />
    </FormSheet>
  );
}

export function SenderCard() {
  const { t } = useTranslation();
  const company = useCompany();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <TitledCard
      title={t('messaging.senderDetails')}
      action={<LinkButton label={t('common.edit')} onPress={() => setIsEditing(true)} />}
    >
      <ValueRow label={t('fields.name')} value={company.name} />
      <ValueRow label={t('messaging.replyAddress')} value={company.email ?? t('settings.notAdded')} />
      <ValueRow
        label={t('fields.messageLanguage')}
        value={LANGUAGE_OPTIONS.find((option) => option.value === company.messageLanguage)?.label}
      />
      <ValueRow label={t('fields.smsSenderId')} value={company.smsSenderId ?? t('settings.notAdded')} />
      <ValueRow label={t('fields.dltEntityId')} value={company.dltEntityId ?? t('settings.notAdded')} />
      {isEditing && <SenderSheet onClose={() => setIsEditing(false)} />}
    </TitledCard>
  );
}
