import { useTranslation } from 'react-i18next';
import { MultiChipGroup } from '@/ui/chips';
import { Field } from '@/ui/form/field';
import { listAccessoryOptions } from '../formatting';

interface AccessoryChecklistProps {
  accessories: string[];
  missingAccessories: string[];
  onChange: (missingAccessories: string[]) => void;
}

/** Everything starts ticked, and the user unticks what did not come back. */
export function AccessoryChecklist({ accessories, missingAccessories, onChange }: AccessoryChecklistProps) {
  const { t } = useTranslation();
  const listOthers = (names: string[]) => accessories.filter((name) => !names.includes(name));
  if (accessories.length === 0) return null;
  return (
    <Field label={t('challans.accessoriesReceived')}>
      <MultiChipGroup
        options={listAccessoryOptions(accessories)}
        values={listOthers(missingAccessories)}
        onChange={(received) => onChange(listOthers(received))}
      />
    </Field>
  );
}
