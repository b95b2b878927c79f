import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Role } from '@/api/generated';
import { PickerField } from '@/ui/form/picker-field';

/** Picks a form's `role` and says what it allows. */
export function RoleField<Values extends { role: Role }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation();
  const name = 'role' as FieldPath<Values>;
  const role = useWatch({ control, name }) as Role;
  const options = Object.values(Role).map((value) => ({ value, label: t(`team.roles.${value}`) }));
  return (
    <PickerField
      control={control}
      name={name}
      label={t('fields.role')}
      hint={t(`team.roleHints.${role}`)}
      options={options}
    />
  );
}
