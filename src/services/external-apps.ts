import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { i18n } from '@/i18n';
import { showToast } from '@/lib/toast';

/** Resolves to whether an app took the URL. */
async function tryOpenUrl(url: string): Promise<boolean> {
  try {
    await openURL(url);
    return true;
  } catch {
    return false;
  }
}

async function openExternalApp(url: string): Promise<boolean> {
  const isOpened = await tryOpenUrl(url);
  if (!isOpened) showToast('error', i18n.t('common.noAppForLink'));
  return isOpened;
}

export function openDialer(phone: string): Promise<boolean> {
  const url = `tel:${phone}`;
  // iOS asks before it dials, and `openURL` rejects when the user cancels.
  return Platform.OS === 'ios' ? tryOpenUrl(url) : openExternalApp(url);
}

export function openMessengerApp(phone: string, text = ''): Promise<boolean> {
  return openExternalApp(`whatsapp://send?phone=${phone.replace('+', '')}&text=${encodeURIComponent(text)}`);
}

export function openSmsApp(phone: string, text: string): Promise<boolean> {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return openExternalApp(`sms:${phone}${separator}body=${encodeURIComponent(text)}`);
}

export function openMailApp(address: string, text: string, subject = ''): Promise<boolean> {
  const encodedAddress = address.split('@').map(encodeURIComponent).join('@');
  return openExternalApp(
    `mailto:${encodedAddress}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(text)}`,
  );
}
