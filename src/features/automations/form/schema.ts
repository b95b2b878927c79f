import { z } from 'zod';
import { AutomationTrigger, type Condition } from '@/api/generated';
import { createRequiredText } from '@/ui/form/schemas';
import type { AppForm } from '@/ui/form/use-app-form';
import type { RuleAction } from '../rule';

/** Each condition and action has been validated by its own sheet. */
export const ruleSchema = z.object({
  name: createRequiredText(60),
  trigger: z.enum(AutomationTrigger),
  daysBeforeExpiry: z.string().transform(Number),
  conditions: z.array(z.custom<Condition>()),
  actions: z.array(z.custom<RuleAction>()).min(1, 'choice_required'),
});

export type RuleForm = AppForm<z.input<typeof ruleSchema>, z.output<typeof ruleSchema>>;
