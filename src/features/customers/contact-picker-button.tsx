import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone, normalizePhone } from '@/lib/phone';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/device-services';
import { Button } from '@/ui/button';
import { OptionSheet } from '@/ui/sheets/option-sheet';
import { useCommand } from '@/ui/use-command';

/** Fills a form from the phone's contacts. It asks which number is meant when the contact has several. */
export function ContactPickerButton({ onFill }: { onFill: (name: 'name' | 'phone' | 'email', value: string) => void }) {
  const { t } = useTranslation();
  const { pickContact } = useServices();
  const [phoneChoices, setPhoneChoices] = useState<string[]>([]);

  const picking = useCommand(async () => {
    const contact = await pickContact();
    if (contact === 'denied')
      return showToast('info', t('customers.contactsDenied'), {
        label: t('customers.openSettings'),
        onPress: openSettings,
      });
    if (!contact) return;
    const phones = [...new Set(contact.phones.map((phone) => formatPhone(normalizePhone(phone) ?? phone)))];
    onFill('name', contact.name);
    onFill('phone', phones[0] ?? '');
    onFill('email', contact.emails[0] ?? '');
    setPhoneChoices(phones);
  });

  return (
    <>
      <Button variant="tinted" icon="people-outline" label={t('customers.fromContacts')} onPress={picking.run} />
      {phoneChoices.length > 1 && (
        <OptionSheet
          title={t('customers.whichNumber')}
          icon="call-outline"
          options={phoneChoices.map((phone) => ({ value: phone, label: phone }))}
          value={phoneChoices[0]}
          onChange={(phone) => onFill('phone', phone)}
          onClose={() => setPhoneChoices([])}
        />
      )}
    </>
  );
}
