import type { Live, LivePaper, LiveQuestion, Outlook } from '../contract/live';
import { isAllWriting } from './pace';
import { isVeryQuick, usualSeconds } from './typical-times';

/** The share of the allowed time in which nothing is foretold. */
const TOO_EARLY = 0.25;
/** The child starts with this many average questions at the usual speed to their name, which steadies early guesses. */
const PRIOR_QUESTIONS = 4;
/**
 * A warning starts when the likely finish is over the allowed time by `always`, plus an early margin that narrows with
 * the share of time left, as the guess grows surer. Equal shares are a poorer guide than typical times, so theirs is wider.
 */
const START_MARGIN = { always: 0.05, early: 0.26, earlyOnShares: 0.3 };
/** It stops when the likely finish is back within this, which narrows likewise. */
const STOP_MARGIN = 0.04;
const RUSHING_RUN = 5;

type Standing = Pick<Live, 'paper' | 'questions' | 'currentIndex' | 'elapsedSeconds'>;

/** A draft is never a finished answer. */
export const isDone = (paper: LivePaper, { answered, index }: LiveQuestion): boolean =>
  answered && !paper.writingIndexes.includes(index);

/** Whether the run of very quick answers that reaches the current question is a long one. */
function isRushing({ paper, questions, currentIndex }: Standing): boolean {
  const runIn = (side: LiveQuestion[]): number => {
    const done = side.filter((question) => isDone(paper, question));
    const end = done.findIndex((question) => !isVeryQuick(paper, question));
    return end === -1 ? done.length : end;
  };
  return runIn(questions.slice(0, currentIndex).reverse()) + runIn(questions.slice(currentIndex)) >= RUSHING_RUN;
}

/**
 * Walks through the sitting question by question, the current one last, and judges it at the end of each and just
 * after. So a warning remembers its past, and does not flicker, though nothing is stored.
 */
function foretell({ paper, questions, currentIndex, elapsedSeconds }: Standing): { finish: number; isShort: boolean } {
  const { allowedSeconds } = paper;
  let spent = elapsedSeconds;
  let ahead = 0;
  for (const question of questions) {
    spent -= question.seconds;
    ahead += usualSeconds(paper, question);
  }
  // Speed is `taken / usual`, over the answers that were given real thought.
  let usual = (PRIOR_QUESTIONS * ahead) / questions.length;
  let taken = usual;
  const early =
    START_MARGIN[questions.some(({ typicalSeconds }) => typicalSeconds !== null) ? 'early' : 'earlyOnShares'];
  let finish = 0;
  let isShort = false;
  const judge = (stillNeeded: number): void => {
    finish = spent + stillNeeded;
    const left = 1 - spent / allowedSeconds;
    const margin = isShort ? STOP_MARGIN * left : START_MARGIN.always + early * left;
    isShort = left <= 1 - TOO_EARLY && finish > allowedSeconds * (1 + margin);
  };

  judge(ahead);
  const current = questions[currentIndex - 1];
  for (const question of [...questions.filter((other) => other !== current), ...(current ? [current] : [])]) {
    const { seconds, visits } = question;
    if (visits === 0) continue;
    const itsUsual = usualSeconds(paper, question);
    const speed = (taken + Math.max(0, seconds - itsUsual)) / usual;
    spent += seconds;
    judge(Math.max(0, speed * itsUsual - seconds) + speed * (ahead - itsUsual));
    const done = isDone(paper, question);
    if (question === current && !done) break;
    ahead -= done ? itsUsual : Math.min(itsUsual, seconds);
    if (done && !isVeryQuick(paper, question)) {
      taken += seconds;
      usual += itsUsual;
    }
    judge((taken / usual) * ahead);
  }
  return { finish: Math.round(finish), isShort: isShort || elapsedSeconds > allowedSeconds };
}

/** Whether the child will finish in time. Null for a paper that is all writing. */
export function outlookOf(standing: Standing): Outlook | null {
  const { paper, questions, elapsedSeconds } = standing;
  if (isAllWriting(paper)) return null;
  const unforetold = { finishSeconds: null, questionsLeft: 0, isRushing: isRushing(standing) };
  if (elapsedSeconds < TOO_EARLY * paper.allowedSeconds) return { status: 'too_early', ...unforetold };

  const { finish, isShort } = foretell(standing);
  const finishSeconds = Math.ceil(finish / 60) * 60;
  if (!isShort) return { status: 'on_course', ...unforetold, finishSeconds };
  const toDo = questions.filter((question) => !isDone(paper, question)).length;
  const shareLeft = (finish - paper.allowedSeconds) / Math.max(1, finish - elapsedSeconds);
  const questionsLeft = Math.min(toDo, Math.max(1, Math.round(toDo * shareLeft)));
  return { status: 'short_of_time', ...unforetold, finishSeconds, questionsLeft };
}
