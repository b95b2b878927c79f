import { i18n } from '@/i18n';

const GSM_CHARACTERS = new Set(
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
);
// Each of these takes an escape character too.
const GSM_EXTENSION_CHARACTERS = new Set('\f^{}\\[~]|€');

export function countSmsSegments(text: string): number {
  const extensionCount = [...text].filter((character) => GSM_EXTENSION_CHARACTERS.has(character)).length;
  const isGsm = [...text].every(
    (character) => GSM_CHARACTERS.has(character) || GSM_EXTENSION_CHARACTERS.has(character),
  );
  const [length, singleLimit, splitLimit] = isGsm ? [text.length + extensionCount, 160, 153] : [text.length, 70, 67];
  return length <= singleLimit ? 1 : Math.ceil(length / splitLimit);
}

export function describeSmsLength(text: string): string {
  return i18n.t('messaging.smsLength', { length: text.length, count: countSmsSegments(text) });
}
