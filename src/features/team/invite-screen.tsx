import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createInvitation, Role } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { showToast } from '@/lib/toast';
import { useCompany } from '@/stores/membership';
import { usePreferences } from '@/stores/preferences';
import { allowBlank, identifier } from '@/ui/form/schemas';
import { SwitchField } from '@/ui/form/switch-field';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { saveCompanySettings } from '../companies/save-settings';
import { useShareInvitation } from './invitation-row';
import { RoleField } from './role-field';

const invitationSchema = z.object({
  role: z.enum(Role),
  address: allowBlank(identifier, null),
  limitsAgentCustomers: z.boolean(),
});

export function InviteScreen() {
  const { t } = useTranslation();
  const company = useCompany();
  const language = usePreferences((preferences) => preferences.language);
  const shareInvitation = useShareInvitation();
  const id = useRecordId();
  const { control, createSubmitHandler } = useAppForm(invitationSchema, {
    role: 'agent',
    address: '',
    limitsAgentCustomers: company.limitsAgentCustomers,
  });
  const [selectedRole, typedAddress] = useWatch({ control, name: ['role', 'address'] });

  const inviteMember = createSubmitHandler(async ({ role, address, limitsAgentCustomers }) => {
    if (limitsAgentCustomers !== company.limitsAgentCustomers)
      await saveCompanySettings(company.id, { limitsAgentCustomers });
    const addressFields = address?.includes('@') ? { email: address } : { phone: address };
    const { data: invitation } = await createInvitation({
      path: { companyId: company.id },
      body: { id, role, language, ...addressFields },
    });
    void invalidateServerData();
    if (address) showToast('success', t('team.invitationSent'));
    else await shareInvitation(invitation);
    goBack();
  });

  return (
    <FormScreen
      needsConnection
      control={control}
      title={t('team.invite')}
      subtitle={company.name}
      submitLabel={t(typedAddress.trim() ? 'team.sendInvitation' : 'team.shareLink')}
      onSubmit={inviteMember}
    >
      <Card gap={14}>
        <RoleField control={control} />
        <TextField
          control={control}
          name="address"
          label={t('auth.identifier')}
          hint={t('team.addressHint')}
          kind="email"
        />
      </Card>
      {selectedRole === 'agent' && (
        <Card>
          <SwitchField
            control={control}
            name="limitsAgentCustomers"
            label={t('fields.limitsAgentCustomers')}
            hint={t('team.limitHint')}
          />
        </Card>
      )}
    </FormScreen>
  );
}
