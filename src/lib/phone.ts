import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const INDIAN_MOBILE_PATTERN = /^\+91([6-9]\d{4})(\d{5})$/;

/** Returns the number in E.164, or null if it is not valid. */
export function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text.trim(), { defaultCountry: 'IN', extract: false });
  return phone?.isValid() ? phone.number : null;
}

export function formatPhone(e164Phone: string): string {
  if (INDIAN_MOBILE_PATTERN.test(e164Phone)) return e164Phone.replace(INDIAN_MOBILE_PATTERN, '$1 $2');
  return parsePhoneNumberFromString(e164Phone)?.formatInternational() ?? e164Phone;
}

/** Returns the contact's phone or, without one, their email. */
export function formatContactAddress(contact: { phone?: string | null; email?: string | null }): string {
  return contact.phone ? formatPhone(contact.phone) : (contact.email ?? '');
}
