import type { Channel } from '@/api/generated';

/** Previews a template as the server will render it. A variable without a value stays as it is written. */
export function fillTemplate(text: string, values: Map<string, string>, channel: Channel): string {
  const filledText = text.replace(/\{\{([^{}]*)\}\}/g, (variable, name: string) => values.get(name.trim()) ?? variable);
  return channel === 'sms' ? filledText.replaceAll('₹', 'Rs.') : filledText;
}
