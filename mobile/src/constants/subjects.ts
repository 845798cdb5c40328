import type { Subject } from '@tracker/core/contract/common';

import type { IconName } from './icons';
import type { Tone } from './tokens';

interface SubjectLook {
  label: string;
  /** For pills and rows. */
  shortLabel: string;
  icon: IconName;
  tone: Tone;
}

export const subjectLooks: Record<Subject, SubjectLook> = {
  reading: { label: 'Reading', shortLabel: 'Reading', icon: 'reading', tone: 'info' },
  maths: { label: 'Mathematical reasoning', shortLabel: 'Maths', icon: 'maths', tone: 'accent' },
  thinking: { label: 'Thinking skills', shortLabel: 'Thinking', icon: 'thinking', tone: 'warning' },
  writing: { label: 'Writing', shortLabel: 'Writing', icon: 'writing', tone: 'success' },
};

export const subjectOrder = Object.keys(subjectLooks) as Subject[];
