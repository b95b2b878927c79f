import { openURL } from 'expo-linking';
import { i18n } from '@/i18n';
import { showToast } from '@/lib/toast';

/** Resolves to whether an app took the URL. */
async function openExternalApp(url: string): Promise<boolean> {
  try {
    await openURL(url);
    return true;
  } catch {
    showToast('error', i18n.t('common.noAppForLink'));
    return false;
  }
}

export function openDialer(phone: string): Promise<boolean> {
  return openExternalApp(`tel:${phone}`);
}

export function openMessengerApp(phone: string, text = ''): Promise<boolean> {
  return openExternalApp(`whatsapp://send?phone=${phone.replace('+', '')}&text=${encodeURIComponent(text)}`);
}
