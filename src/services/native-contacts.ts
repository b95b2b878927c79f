import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { removeFalsy } from '@/lib/collections';
import type { PickContact } from './contacts';

export const pickNativeContact: PickContact = async () => {
  // The picker returns only a reference, and reading its fields needs the permission.
  if (!(await requestPermissionsAsync()).granted) return 'denied';
  const contact = await Contact.presentPicker();
  if (!contact) return null;
  const [name, phones, emails] = await Promise.all([contact.getFullName(), contact.getPhones(), contact.getEmails()]);
  return {
    name,
    phones: removeFalsy(phones.map((phone) => phone.number)),
    emails: removeFalsy(emails.map((email) => email.address)),
  };
};
