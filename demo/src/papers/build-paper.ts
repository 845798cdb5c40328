import type { PaperKind, Subject, Track } from '@tracker/core/contract/common';
import type { PaperBody, QuestionBody } from '@tracker/core/contract/course';
import { inTurn, Random, range } from '../random';
import { MEASURE_PROBLEMS } from './maths-measure';
import { NUMBER_PROBLEMS } from './maths-number';
import { PASSAGES } from './passages';
import { toQuestion, type ProblemMaker } from './problem';
import { ARGUMENTS } from './thinking-arguments';
import { PUZZLES } from './thinking-puzzles';
import { WRITING_MARKS, WRITING_TASKS, type WritingTask } from './writing';

export interface SamplePaper {
  id: string;
  body: PaperBody;
  writing?: WritingTask;
}

type Shape = [questions: number, minutes: number];

const TRIAL_SHAPES: Record<Track, Record<Subject, Shape>> = {
  oc: { maths: [35, 40], thinking: [30, 30], reading: [25, 30], writing: [1, 30] },
  selective: { maths: [35, 40], thinking: [40, 40], reading: [30, 40], writing: [1, 30] },
};
const SHORT_SHAPES: Record<Subject, Shape> = {
  maths: [12, 15],
  thinking: [10, 10],
  reading: [10, 15],
  writing: [1, 30],
};
const NAMES: Record<Subject, string> = {
  maths: 'Maths',
  thinking: 'Thinking Skills',
  reading: 'Reading',
  writing: 'Writing',
};
const KIND_NAMES: Record<PaperKind, string> = { trial: 'Trial', homework: 'Practice', challenge: 'Challenge' };

/** Every kind of problem comes up once before any comes up again, and no question is asked twice. */
function generate(
  makers: ProblemMaker[],
  count: number,
  choiceCount: number,
  track: Track,
  random: Random,
): QuestionBody[] {
  const questions = new Map<string, QuestionBody>();
  while (questions.size < count) {
    for (const make of random.shuffled(makers)) {
      const question = toQuestion(make(random, track === 'oc' ? 1 : 2), choiceCount, random);
      questions.set(question.stemMd, question);
    }
  }
  return [...questions.values()].slice(0, count);
}

function readingQuestions(count: number, number: number, random: Random): QuestionBody[] {
  return range(1, PASSAGES.length)
    .map((step) => inTurn(PASSAGES, 2 * number + step + Math.floor(number / 3)))
    .flatMap(({ title, text, questions }) => {
      const passage = `**${title}**\n\n${text}`.replace(/^/gm, '> ');
      return questions.map(([ask, answer, wrong, why]) =>
        toQuestion({ stem: `${passage}\n\n${ask}`, answer, wrong, why }, 4, random),
      );
    })
    .slice(0, count);
}

/** Trials have the real tests' shapes; homework and challenges are shorter. `number` tells a subject's papers apart. */
export function buildPaper(track: Track, subject: Subject, kind: PaperKind, number: number): SamplePaper {
  const id = `sample-${track}-${subject}-${number}`;
  const random = new Random(id);
  const [count, minutes] = kind === 'trial' ? TRIAL_SHAPES[track][subject] : SHORT_SHAPES[subject];
  const task = inTurn(WRITING_TASKS, number);
  const questions: Record<Subject, () => QuestionBody[]> = {
    maths: () => generate([...NUMBER_PROBLEMS, ...MEASURE_PROBLEMS], count, 5, track, random),
    thinking: () => generate([...PUZZLES, ...ARGUMENTS], count, 4, track, random),
    reading: () => readingQuestions(count, number, random),
    writing: () => [{ stemMd: task.prompt, choices: [], correctKey: null, explanationMd: '', marks: WRITING_MARKS }],
  };
  const writing = subject === 'writing' ? task : undefined;
  const title = `${NAMES[subject]} ${KIND_NAMES[kind]} ${number}${writing ? `: ${writing.title}` : ''}`;
  const facts = { courseId: `sample-${track}`, title, subject, kind, allowedSeconds: minutes * 60, passPercent: 50 };
  return { id, writing, body: { ...facts, questions: questions[subject]() } };
}
