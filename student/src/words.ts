import type { StudentPaper } from '@tracker/core/contract/student';
import { counted } from '@tracker/core/rules/counted';
import { daysBetween } from '@tracker/core/rules/days';
import { SUBJECT_NAMES } from '@tracker/core/rules/subject-names';

export const FOLLOWED = 'A parent can follow along while you work.';

/** "question 4", or "questions 2, 3 and 7 to 12". */
export function questionList(ascending: number[]): string {
  const runs: number[][] = [];
  for (const index of ascending) {
    if (runs.at(-1)?.at(-1) === index - 1) runs.at(-1)?.push(index);
    else runs.push([index]);
  }
  const parts = runs.flatMap((run) => (run.length > 2 ? `${run[0]} to ${run.at(-1)}` : run.map(String)));
  return `question${ascending.length === 1 ? '' : 's'} ${new Intl.ListFormat('en-AU').format(parts)}`;
}

export function otherVersionText(versions: readonly { questionIndex: number }[]): string {
  const indexes = [...new Set(versions.map(({ questionIndex }) => questionIndex))].sort((a, b) => a - b);
  return indexes.length > 0 ? `There is another version of your writing, under ${questionList(indexes)}.` : '';
}

export function dueText(dueDate: string, today: string): string {
  const days = daysBetween(today, dueDate);
  if (days === 0) return 'Due today';
  if (days === 1) return 'Due tomorrow';
  const format = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
  return `${days < 0 ? 'Was due' : 'Due'} ${new Date(dueDate).toLocaleDateString('en-AU', format)}`;
}

const unbroken = (text: string): string => text.replace(/\s/g, '\u00a0');

/** "Reading · 30 questions · 40 minutes". */
export function paperFacts(paper: Pick<StudentPaper, 'subject' | 'questionCount' | 'allowedSeconds'>): string {
  const length = [counted(paper.questionCount, 'question'), counted(Math.ceil(paper.allowedSeconds / 60), 'minute')];
  return [SUBJECT_NAMES[paper.subject], ...length.map(unbroken)].join(' · ');
}

const timeZone = 'Australia/Sydney';
const SYDNEY_DAY = new Intl.DateTimeFormat('en-AU', { weekday: 'long', day: 'numeric', month: 'long', timeZone });
const SYDNEY_TIME = new Intl.DateTimeFormat('en-AU', { hour: 'numeric', minute: '2-digit', timeZone });

/** "9:00 am on Saturday 13 March", in Sydney. */
export function momentText(instant: string): string {
  const moment = new Date(instant);
  return `${unbroken(SYDNEY_TIME.format(moment))} on ${unbroken(SYDNEY_DAY.format(moment).replace(',', ''))}`;
}
