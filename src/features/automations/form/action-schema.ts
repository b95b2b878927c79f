import { z } from 'zod';
import { ActionType, Channel } from '@/api/generated';
import { createRequiredText, optionalText, requiredText } from '@/ui/form/schemas';
import type { AppForm } from '@/ui/form/use-app-form';
import { DAY_MINUTES, type RuleAction } from '../rule';

const minutes = z.string().transform(Number);
const channel = z.union([z.enum(Channel), z.literal('').transform(() => null)]);
const timing = z.object({ delayMinutes: minutes });

/** The form holds every type's fields. The union checks and keeps only those of the chosen type. */
export const actionSchema = z
  .object({
    type: z.enum(ActionType),
    delayMinutes: z.string(),
    dueInMinutes: z.string(),
    templateId: z.string(),
    channel: z.enum(Channel).or(z.literal('')),
    title: z.string(),
    userId: z.string(),
    tag: z.string(),
  })
  .transform((values): unknown => values)
  .pipe(
    z.discriminatedUnion('type', [
      timing.extend({ type: z.literal('send_template'), templateId: requiredText, channel }),
      timing.extend({
        type: z.literal('create_task'),
        title: requiredText,
        userId: optionalText,
        dueInMinutes: minutes,
      }),
      timing.extend({ type: z.literal('create_follow_up'), dueInMinutes: minutes }),
      timing.extend({ type: z.literal('assign'), userId: requiredText }),
      timing.extend({ type: z.literal('add_tag'), tag: createRequiredText(60) }),
      timing.extend({ type: z.literal('notify_user'), userId: optionalText }),
    ]),
  );

export type ActionForm = AppForm<z.input<typeof actionSchema>, z.output<typeof actionSchema>>;

export function getActionFormValues(action: RuleAction | { type: ActionType }): z.input<typeof actionSchema> {
  const filledEntries = Object.entries(action)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => [name, String(value)]);
  return {
    delayMinutes: '0',
    dueInMinutes: String(DAY_MINUTES),
    templateId: '',
    channel: '',
    title: '',
    userId: '',
    tag: '',
    ...Object.fromEntries(filledEntries),
  };
}
