import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createTextMatcher } from '@/lib/text';
import { Button } from '@/ui/button';
import { SearchInput } from '@/ui/form/input';
import { Avatar } from '@/ui/icon';
import { DividedList, ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheets/sheet';
import { AS_USER_INPUT } from '../form-values';
import { INSURERS } from '../insurers';
import { useUsedInsurers } from '../queries';
import { MarkedPickerField } from './scan-marks';
import type { PolicyForm } from './schema';

function InsurerSheet({ onPick, onClose }: { onPick: (name: string) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const typedName = searchText.trim();
  const matchesText = createTextMatcher(typedName);
  const names = [...new Set([...useUsedInsurers(), ...INSURERS])].filter((name) => matchesText(name.toLowerCase()));
  const isNewName = typedName !== '' && !names.some((name) => name.toLowerCase() === typedName.toLowerCase());
  return (
    <Sheet isFullHeight title={t('fields.insurer')} icon="business-outline" tone="insurance" onClose={onClose}>
      <SearchInput label={t('insurance.searchInsurer')} onChangeText={setSearchText} autoCapitalize="words" />
      <DividedList>
        {names.map((name) => (
          <ListRow key={name} leading={<Avatar name={name} size={36} />} title={name} onPress={() => onPick(name)} />
        ))}
      </DividedList>
      {isNewName && (
        <Button
          variant="tinted"
          icon="add"
          label={t('insurance.useInsurer', { name: typedName })}
          onPress={() => onPick(typedName)}
        />
      )}
    </Sheet>
  );
}

export function InsurerField({ form: { control, setValue } }: { form: PolicyForm }) {
  const { t } = useTranslation();
  const insurer = useWatch({ control, name: 'insurer' });
  const [isOpen, setIsOpen] = useState(false);

  function pickInsurer(name: string) {
    setIsOpen(false);
    setValue('insurer', name, AS_USER_INPUT);
  }

  return (
    <>
      <MarkedPickerField
        control={control}
        name="insurer"
        label={t('fields.insurer')}
        text={insurer}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InsurerSheet onPick={pickInsurer} onClose={() => setIsOpen(false)} />}
    </>
  );
}
