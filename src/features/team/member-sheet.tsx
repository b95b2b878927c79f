import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Role, updateMember, type MemberRead } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { reloadAccount } from '@/api/session';
import { formatContactAddress } from '@/lib/phone';
import { useCompanyPath } from '@/stores/membership';
import { SelectField } from '@/ui/form/choice-fields';
import { optionalText } from '@/ui/form/schemas';
import { SwitchField } from '@/ui/form/switch-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { useMemberOptions } from './queries';
import { RoleField } from './role-field';

const memberSchema = z.object({ role: z.enum(Role), active: z.boolean(), reassignToId: optionalText });

export function MemberSheet({ member, onClose }: { member: MemberRead; onClose: () => void }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: member.id };
  const successorOptions = useMemberOptions().filter((option) => option.value !== member.userId);
  const { control, createSubmitHandler, pickChangedFields } = useAppForm(memberSchema, {
    role: member.role,
    active: member.active,
    reassignToId: '',
  });
  const [role, isActive] = useWatch({ control, name: ['role', 'active'] });
  const offersReassignment = !isActive || role !== member.role;

  const saveMember = createSubmitHandler(async ({ reassignToId, ...values }) => {
    await updateMember({
      path,
      body: { ...pickChangedFields(values), reassignToId: offersReassignment ? reassignToId : null },
    });
    void invalidateServerData();
    await reloadAccount();
    onClose();
  });

  return (
    <FormSheet
      needsConnection
      control={control}
      title={member.user.name}
      subtitle={formatContactAddress(member.user)}
      icon="person-outline"
      submitLabel={t('common.save')}
      onSubmit={saveMember}
      onClose={onClose}
    >
      <RoleField control={control} />
      <SwitchField control={control} name="active" label={t('fields.active')} hint={t('team.activeHint')} />
      {offersReassignment && (
        <SelectField
          control={control}
          name="reassignToId"
          label={t('team.reassignTo')}
          options={[{ value: '', label: t('team.keepWork') }, ...successorOptions]}
        />
      )}
    </FormSheet>
  );
}
