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
