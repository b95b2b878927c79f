import type { PickContact } from '@/services/contacts';

export const pickBrowserContact: PickContact = async () => {
  const answer = prompt('Contact: name, then phone numbers', 'Anil Kapoor, 90000 00077');
  if (!answer) return null;
  const [name = '', ...phones] = answer.split(',').map((part) => part.trim());
  return { name, phones, emails: [] };
};
