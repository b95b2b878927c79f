import type { Channel, TemplatePurpose, TemplateRead } from '@/api/generated';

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
  const filledText = text.replace(/\{\{([^{}]*)\}\}/g, (variable, name: string) => values.get(name.trim()) ?? variable);
  return channel === 'sms' ? filledText.replaceAll('₹', 'Rs.') : filledText;
}
