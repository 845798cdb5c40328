import type { Subject } from '@tracker/core/contract/common';
import type { Tone } from '@tracker/core/design/tokens';
import { SUBJECT_NAMES } from '@tracker/core/rules/subject-names';

import type { IconName } from './icons';

interface SubjectLook {
  label: string;
  /** For pills and rows. */
  shortLabel: string;
  icon: IconName;
  tone: Tone;
}

export const subjectLooks: Record<Subject, SubjectLook> = {
  reading: { label: SUBJECT_NAMES.reading, shortLabel: 'Reading', icon: 'reading', tone: 'info' },
  maths: { label: SUBJECT_NAMES.maths, shortLabel: 'Maths', icon: 'maths', tone: 'accent' },
  thinking: { label: SUBJECT_NAMES.thinking, shortLabel: 'Thinking', icon: 'thinking', tone: 'warning' },
  writing: { label: SUBJECT_NAMES.writing, shortLabel: 'Writing', icon: 'writing', tone: 'success' },
};

export const subjectOrder = Object.keys(subjectLooks) as Subject[];
