import { useTranslation } from 'react-i18next';
import { createWorkspace } from '@/api/generated';
import { reloadAccount, signOut } from '@/api/session';
import { Button, LinkButton } from '@/ui/button';
import { FormError, SubmitButton } from '@/ui/form/submit-button';
import { useRecordId } from '@/ui/form/use-app-form';
import { AuthScreen } from '../auth/auth-screen';
import { requestJoin } from '../team/join-request';
import { CompanyFields, useNewCompanyForm } from './company-fields';

export function CreateWorkspaceScreen() {
  const { t } = useTranslation();
  const id = useRecordId();
  const form = useNewCompanyForm();
  const saveWorkspace = form.createSubmitHandler(async (values) => {
    await createWorkspace({ body: { id, ...values } });
    await reloadAccount();
  });
  return (
    <AuthScreen title={t('companies.setUpTitle')} footer={<LinkButton label={t('auth.signOut')} onPress={signOut} />}>
      <CompanyFields form={form} />
      <FormError control={form.control} />
      <SubmitButton
        needsConnection
        control={form.control}
        submitLabel={t('companies.start')}
        onSubmit={saveWorkspace}
      />
      <Button variant="outline" icon="enter-outline" label={t('team.join')} onPress={() => requestJoin('')} />
    </AuthScreen>
  );
}
