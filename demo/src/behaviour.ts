import type { EventBody } from '@tracker/core/contract/attempts';
import type { ChoiceKey } from '@tracker/core/contract/common';
import type { QuestionBody } from '@tracker/core/contract/course';
import { iso, SECOND } from '@tracker/core/rules/time';
import type { SamplePaper } from './papers/build-paper';
import type { Leanings } from './people';
import { range, type Random } from './random';

/** What a child does next, and how many seconds pass first. */
export interface Step {
  wait: number;
  event: Omit<EventBody, 'seq' | 'at'>;
}

export interface Manner {
  random: Random;
  /** The chance of getting a question right. */
  skill: number;
  leanings?: Leanings;
  /** Typical seconds of thought for this question. */
  thought(index: number): number;
}

const LONG_THINK_EVERY = 9;
const WORDS_PER_DRAFT = 3;
const WRITING_PACE = 70;
/** What a weak or a strong topic adds to the chance of a right answer. */
const LEANING = { weak: -0.5, strong: 0.2 };

/** A question's share of the allowed time, in seconds. For writing, it sets the pace of the drafts. */
export const shareOfTime = ({ body, writing }: SamplePaper): number =>
  writing ? WRITING_PACE : body.allowedSeconds / body.questions.length;

function choose({ choices, correctKey, topic }: QuestionBody, { random, skill, leanings }: Manner): ChoiceKey | null {
  const shift = (side: keyof Leanings): number => (leanings?.[side].some((each) => each === topic) ? LEANING[side] : 0);
  const isRight = random.chance(skill + shift('weak') + shift('strong'));
  return isRight ? correctKey : random.pick(choices.filter(({ key }) => key !== correctKey)).key;
}

function answerChoices({ body }: SamplePaper, manner: Manner): Step[] {
  const { random } = manner;
  const steps: Step[] = [];
  const comeBackTo: [number, QuestionBody][] = [];
  const act = (wait: number, event: Step['event']): void => void steps.push({ wait, event });
  const view = (questionIndex: number): void => act(random.between(2, 5), { type: 'question_view', questionIndex });
  const think = (index: number): number => Math.round(manner.thought(index) * (0.5 + random.fraction()));
  const answer = (questionIndex: number, question: QuestionBody, wait: number): void =>
    act(wait, { type: 'answer', questionIndex, chosenKey: choose(question, manner) });

  for (const [slot, question] of body.questions.entries()) {
    const index = slot + 1;
    view(index);
    if (index % 7 === 4 || random.chance(0.05)) {
      if (index % 2 === 0) act(think(index), { type: 'flag', questionIndex: index, flagged: true });
      else act(think(index), { type: 'active' });
      comeBackTo.push([index, question]);
    } else {
      const isStuck = index % LONG_THINK_EVERY === 0 && index % (2 * LONG_THINK_EVERY) !== 0;
      answer(index, question, isStuck ? 70 + 2 * think(index) : think(index));
    }
    if (index % 6 === 0) {
      view(index - 1);
      act(random.between(3, 8), { type: 'active' });
    }
  }
  for (const [index, question] of comeBackTo) {
    view(index);
    if (!random.chance(manner.skill + 0.2)) continue;
    answer(index, question, think(body.questions.length));
    act(2, { type: 'flag', questionIndex: index, flagged: false });
  }
  return steps;
}

function write(response: string, { random, thought }: Manner): Step[] {
  const words = response.split(' ');
  const drafts = range(1, Math.ceil(words.length / WORDS_PER_DRAFT)).map((draft): Step => ({
    wait: Math.round(thought(1) * (0.3 + 0.4 * random.fraction())) + (draft === 20 ? 70 : 0),
    event: { type: 'answer', questionIndex: 1, writtenText: words.slice(0, draft * WORDS_PER_DRAFT).join(' ') },
  }));
  return [{ wait: 1, event: { type: 'question_view', questionIndex: 1 } }, ...drafts];
}

/** A whole sitting, with skips, flags, looks back and a long think. */
export const actOut = (paper: SamplePaper, manner: Manner): Step[] => [
  ...(paper.writing ? write(paper.writing.response, manner) : answerChoices(paper, manner)),
  { wait: 5, event: { type: 'submit' } },
];

/** One event a question, for classmates whose sittings nobody can open. Its thought comes after it, so typical times hold. */
export function answersOnly(steps: Step[]): Step[] {
  const lastAnswers = new Map(
    steps.filter(({ event }) => event.type === 'answer').map((step) => [step.event.questionIndex, step]),
  );
  const kept = [...lastAnswers.values(), ...steps.slice(-1)];
  return kept.map(({ event }, slot) => ({ event, wait: kept[slot - 1]?.wait ?? 0 }));
}

export const durationOf = (steps: Step[]): number => steps.reduce((total, { wait }) => total + wait * SECOND, 0);

export function toEvents(steps: Step[], startedAt: number): EventBody[] {
  let at = startedAt;
  return steps.map(({ wait, event }, slot) => ({ ...event, seq: slot + 1, at: iso((at += wait * SECOND)) }));
}
