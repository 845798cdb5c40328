import type { Subject } from '../contract/common';

export const SUBJECT_NAMES: Record<Subject, string> = {
  reading: 'Reading',
  maths: 'Mathematical reasoning',
  thinking: 'Thinking skills',
  writing: 'Writing',
};
