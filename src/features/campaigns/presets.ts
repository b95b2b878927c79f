import { getMonth, parseISO } from 'date-fns';
import type { Mode, Segment, TemplatePurpose } from '@/api/generated';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

export interface Preset {
  key: 'renewal' | 'crossSell' | 'birthday';
  icon: IconName;
  tone: Tone;
  mode?: Mode;
  purpose: TemplatePurpose;
  buildSegment: (today: string) => Segment;
}

export const PRESETS: Preset[] = [
  {
    key: 'renewal',
    icon: 'refresh-circle',
    tone: 'insurance',
    mode: 'insurance',
    purpose: 'renewal',
    buildSegment: () => ({ renewalWithinDays: 60 }),
  },
  {
    key: 'crossSell',
    icon: 'medkit',
    tone: 'rental',
    mode: 'insurance',
    purpose: 'cross_sell',
    buildSegment: () => ({ heldPolicyTypes: ['motor'], missingPolicyTypes: ['health'] }),
  },
  {
    key: 'birthday',
    icon: 'gift',
    tone: 'warning',
    purpose: 'birthday_month',
    buildSegment: (today) => ({ birthdayMonth: getMonth(parseISO(today)) + 1 }),
  },
];
