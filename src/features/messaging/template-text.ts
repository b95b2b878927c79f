import type { Channel, TemplatePurpose, TemplateRead } from '@/api/generated';
import { i18n } from '@/i18n';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

const VARIABLE_PATTERN = /\{\{([^{}]*)\}\}/g;

export const PURPOSE_STYLES: Record<TemplatePurpose, { icon: IconName; tone: Tone }> = {
  general: { icon: 'chatbubble-ellipses', tone: 'info' },
  invoice: { icon: 'receipt', tone: 'success' },
  payment_reminder: { icon: 'wallet', tone: 'success' },
  document: { icon: 'document-text', tone: 'success' },
  renewal: { icon: 'refresh-circle', tone: 'insurance' },
  premium: { icon: 'calendar', tone: 'insurance' },
  birthday: { icon: 'gift', tone: 'warning' },
  birthday_month: { icon: 'gift', tone: 'warning' },
  cross_sell: { icon: 'megaphone', tone: 'rental' },
  ticket: { icon: 'help-buoy', tone: 'rental' },
};

/** Templates with these purposes need no record besides the contact. */
export const CONTACT_PURPOSES: TemplatePurpose[] = ['general', 'cross_sell', 'birthday', 'birthday_month'];

export function findBuiltInTemplate(
  templates: TemplateRead[],
  purpose: TemplatePurpose,
  language: string,
): TemplateRead | undefined {
  return templates.find(
    (template) => template.isBuiltIn && template.purpose === purpose && template.language === language,
  );
}

/** Previews a template as the server will render it. A variable without a value stays as it is written. */
export function fillTemplate(text: string, values: Map<string, string>, channel: Channel): string {
  const filledText = text.replace(VARIABLE_PATTERN, (variable, name: string) => values.get(name.trim()) ?? variable);
  return channel === 'sms' ? filledText.replaceAll('₹', 'Rs.') : filledText;
}

export function getVariableLabel(name: string): string {
  return i18n.t(`messaging.variables.${name}`, { defaultValue: name });
}

/** Returns `Hello [Customer name]` for `Hello {{name}}`. */
export function labelVariables(text: string): string {
  return text.replace(VARIABLE_PATTERN, (_variable, name: string) => `[${getVariableLabel(name.trim())}]`);
}
