import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addCompany } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { useCompany, useMember, usePermission } from '@/stores/membership';
import { setPreferences } from '@/stores/preferences';
import { Button } from '@/ui/button';
import { getStateName } from '@/ui/form/state-field';
import { useRecordId } from '@/ui/form/use-app-form';
import { Avatar, Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { Sheet } from '@/ui/sheets/sheet';
import { requestJoin } from '../team/join-request';
import { CompanyFields, useNewCompanyForm } from './company-fields';
import { openNewCompany } from './switching';

function NewCompanySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { workspaceId } = useCompany();
  const id = useRecordId();
  const form = useNewCompanyForm();
  const saveCompany = form.createSubmitHandler(async (values) => {
    await addCompany({ path: { id: workspaceId }, body: { id, ...values } });
    await openNewCompany(id);
  });
  return (
    <FormSheet
      needsConnection
      control={form.control}
      title={t('companies.new')}
      subtitle={t('companies.newHint')}
      icon="business-outline"
      submitLabel={t('companies.create')}
      onSubmit={saveCompany}
      onClose={onClose}
    >
      <CompanyFields form={form} />
    </FormSheet>
  );
}

export function CompanySwitcherSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { account, companyId } = useMember();
  const canAddCompany = usePermission('company_manage');
  const [isAdding, setIsAdding] = useState(false);

  function switchCompany(selectedId: string) {
    onClose();
    setPreferences({ companyId: selectedId });
  }

  if (isAdding) return <NewCompanySheet onClose={onClose} />;
  return (
    <Sheet title={t('companies.yours')} icon="business-outline" onClose={onClose}>
      <DividedList>
        {account.memberships.map(({ company, role }) => (
          <ListRow
            key={company.id}
            leading={<Avatar name={company.name} />}
            title={company.name}
            subtitle={joinDetails(t(`team.roles.${role}`), getStateName(company.stateCode))}
            trailing={company.id === companyId && <Icon name="checkmark-circle" color="info" size={24} />}
            onPress={() => switchCompany(company.id)}
          />
        ))}
      </DividedList>
      <Row gap={8} align="stretch">
        {canAddCompany && (
          <Button grow variant="tinted" icon="add" label={t('companies.new')} onPress={() => setIsAdding(true)} />
        )}
        <Button grow variant="tinted" icon="enter-outline" label={t('team.join')} onPress={() => requestJoin('')} />
      </Row>
    </Sheet>
  );
}
