import type { PaperKind, Subject, Track } from '@tracker/core/contract/common';
import type { PaperBody, QuestionBody } from '@tracker/core/contract/course';
import { inTurn, Random } from '../random';
import { MEASURE_PROBLEMS } from './maths-measure';
import { NUMBER_PROBLEMS } from './maths-number';
import { toQuestion, type ProblemKind } from './problem';
import { readingPractice, readingTrial, type Content } from './reading/build-reading';
import { ARGUMENTS } from './thinking-arguments';
import { PUZZLES } from './thinking-puzzles';
import { WRITING_MARKS, WRITING_TASKS, type WritingTask } from './writing';

export interface SamplePaper {
  id: string;
  body: PaperBody;
  writing?: WritingTask;
}

type BySubject = Record<Subject, number>;
type Generated = 'maths' | 'thinking';

const TRIAL_MINUTES: Record<Track, BySubject> = {
  oc: { maths: 40, thinking: 30, reading: 40, writing: 30 },
  selective: { maths: 40, thinking: 40, reading: 45, writing: 30 },
};
const SHORT_MINUTES: BySubject = { maths: 15, thinking: 10, reading: 15, writing: 30 };
const TRIAL_COUNTS: Record<Track, Record<Generated, number>> = {
  oc: { maths: 35, thinking: 30 },
  selective: { maths: 35, thinking: 40 },
};
const SHORT_COUNTS: Record<Generated, number> = { maths: 12, thinking: 10 };
const NAMES: Record<Subject, string> = {
  maths: 'Maths',
  thinking: 'Thinking Skills',
  reading: 'Reading',
  writing: 'Writing',
};
const KIND_NAMES: Record<PaperKind, string> = { trial: 'Trial', homework: 'Practice', challenge: 'Challenge' };

/** Every kind of problem comes up once before any comes up again, and no question is asked twice. */
function generate(kinds: ProblemKind[], count: number, choiceCount: number, track: Track, random: Random): Content {
  const questions = new Map<string, QuestionBody>();
  while (questions.size < count) {
    for (const [topic, make] of random.shuffled(kinds)) {
      const question = toQuestion({ topic, ...make(random, track === 'oc' ? 1 : 2) }, choiceCount, random);
      questions.set(question.stemMd, question);
    }
  }
  return { questions: [...questions.values()].slice(0, count) };
}

/** Trials have the real tests' shapes; homework and challenges are shorter. `number` tells a subject's papers apart. */
export function buildPaper(track: Track, subject: Subject, kind: PaperKind, number: number): SamplePaper {
  const id = `sample-${track}-${subject}-${number}`;
  const random = new Random(id);
  const isTrial = kind === 'trial';
  const minutes = (isTrial ? TRIAL_MINUTES[track] : SHORT_MINUTES)[subject];
  const counts = isTrial ? TRIAL_COUNTS[track] : SHORT_COUNTS;
  const task = inTurn(WRITING_TASKS, number);
  const content: Record<Subject, () => Content> = {
    maths: () => generate([...NUMBER_PROBLEMS, ...MEASURE_PROBLEMS], counts.maths, 5, track, random),
    thinking: () => generate([...PUZZLES, ...ARGUMENTS], counts.thinking, 4, track, random),
    reading: () => (isTrial ? readingTrial(track, number, random) : readingPractice(number, random)),
    writing: () => ({
      questions: [{ stemMd: task.prompt, choices: [], correctKey: null, explanationMd: '', marks: WRITING_MARKS }],
    }),
  };
  const writing = subject === 'writing' ? task : undefined;
  const title = `${NAMES[subject]} ${KIND_NAMES[kind]} ${number}${writing ? `: ${writing.title}` : ''}`;
  const facts = { courseId: `sample-${track}`, title, subject, kind, allowedSeconds: minutes * 60, passPercent: 50 };
  return { id, writing, body: { ...facts, ...content[subject]() } };
}
