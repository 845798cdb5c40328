import type { Track, YearLevel } from '@tracker/core/contract/common';
import type { Topic } from './papers/topics';
import { range } from './random';

export const SAMPLE_PARENT = { email: 'parent@example.com', password: 'sample-password', displayName: 'Sample Parent' };

/** The topics that a child finds harder, and easier, than the rest. */
export interface Leanings {
  weak: Topic[];
  strong: Topic[];
}

export interface Pupil {
  id: string;
  firstName: string;
  nickname?: string;
  /** The chance of a right answer at the start of the sample's history. */
  skill: number;
  leanings?: Leanings;
  /** Pupils who share a seed and a skill work alike, and so tie. */
  seed: string;
}

export interface SampleClass {
  id: string;
  name: string;
  courseName: string;
  track: Track;
  yearLevel: YearLevel;
  /** Linked to the sample parent. */
  child: Pupil;
  classmates: Pupil[];
  /** Has sat nothing yet. */
  newcomer: Pupil;
}

/** With the linked child, enough for a trial's bands and medians. */
const CLASSMATES = 19;
const TIES_WITH: Record<number, number> = { 4: 3, 11: 10 };

function sampleClass(
  yearLevel: YearLevel,
  track: Track,
  courseName: string,
  child: Omit<Pupil, 'id' | 'seed'>,
): SampleClass {
  const id = `sample-year-${yearLevel}`;
  const classmate = (number: number): Pupil => {
    const model = TIES_WITH[number] ?? number;
    return {
      id: `${id}-${number}`,
      firstName: `Classmate ${number}`,
      skill: 0.78 - 0.022 * model,
      seed: `${id}-${model}`,
    };
  };
  return {
    id,
    name: `Sample Year ${yearLevel}`,
    courseName,
    track,
    yearLevel,
    child: { ...child, id: `${id}-child`, seed: id },
    classmates: range(1, CLASSMATES).map(classmate),
    newcomer: classmate(CLASSMATES + 1),
  };
}

export const YEAR_6 = sampleClass(6, 'selective', 'Selective Test Preparation', {
  firstName: 'Sample Sam',
  nickname: 'Brave Wombat',
  skill: 0.68,
  leanings: {
    weak: ['Fractions and ratios', 'Counting cases', 'Finding details'],
    strong: ['Patterns and algebra', 'Logic', 'Inference'],
  },
});
export const YEAR_4 = sampleClass(4, 'oc', 'Opportunity Class Preparation', {
  firstName: 'Example Evie',
  nickname: 'Sunny Quokka',
  skill: 0.64,
  leanings: {
    weak: ['Measurement', 'Logic', 'Inference'],
    strong: ['Whole numbers', 'Codes and directions', 'Vocabulary'],
  },
});
