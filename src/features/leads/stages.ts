import type { LeadStage } from '@/api/generated';
import type { Tone } from '@/ui/theme';

export const OPEN_STAGES: LeadStage[] = ['new', 'contacted', 'qualified', 'proposal'];

export const STAGE_TONES: Record<LeadStage, Tone> = {
  new: 'info',
  contacted: 'insurance',
  qualified: 'warning',
  proposal: 'warning',
  won: 'success',
  lost: 'muted',
};

/** A lost lead has passed none, because the stage at which it was lost is not stored. */
export function hasPassedStage(currentStage: LeadStage, stage: LeadStage): boolean {
  if (!OPEN_STAGES.includes(stage)) return false;
  return currentStage === 'won' || OPEN_STAGES.indexOf(stage) < OPEN_STAGES.indexOf(currentStage);
}
