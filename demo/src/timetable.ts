import type { AssignmentType, PaperKind, Subject, Track } from '@tracker/core/contract/common';
import type { TermBody } from '@tracker/core/contract/course';
import { addDays, mondayOf } from '@tracker/core/rules/days';
import { buildPaper, type SamplePaper } from './papers/build-paper';
import { inTurn, range } from './random';

// Weeks are counted from this one, which is always the eighth of a ten-week term.
const TERM_WEEKS = [
  { first: -19, last: -10 },
  { first: -7, last: 2 },
] as const;
/** In these weeks a subject has no homework, and its paper is in last Saturday's trial. */
const TRIAL_WEEKS: Record<Subject, number> = { maths: -3, thinking: -3, reading: -1, writing: -3 };

/** What the sample parent's own child does with a task. */
export type Outcome = 'on_time' | 'late' | 'poor' | 'improved' | 'unmarked' | 'not_sat';

export interface Task {
  id: string;
  paper: SamplePaper;
  type: AssignmentType;
  dueDate: string;
  opensOn?: string;
  closesOn?: string;
  outcome: Outcome;
}

export interface SampleTrial {
  id: string;
  title: string;
  papers: SamplePaper[];
  opensOn: string;
  closesOn: string;
}

export interface Timetable {
  tasks: Task[];
  /** Sat by the whole class, and released. */
  pastTrial: SampleTrial;
  /** Sat at home over a few days, of which today is one. */
  openTrial: SampleTrial;
  /** Unassigned papers for the scripted student to go on with. */
  spares: SamplePaper[];
  /** A day between the terms, whose marks are on no leaderboard. */
  holiday: string;
}

const dayOfWeek = (today: string, week: number, weekday: number): string =>
  addDays(mondayOf(today), 7 * week + weekday);

export const sampleTerms = (today: string): TermBody[] =>
  TERM_WEEKS.map(({ first, last }, slot) => ({
    label: `Sample Term ${slot + 1}`,
    startsOn: dayOfWeek(today, first, 0),
    endsOn: dayOfWeek(today, last, 6),
  }));

/** One class's work, laid out around `today` so that every state of homework is on show. */
export function buildTimetable(track: Track, today: string): Timetable {
  const subjects: Subject[] = [
    'maths',
    'thinking',
    'reading',
    ...(track === 'selective' ? (['writing'] as const) : []),
  ];
  const tasks: Task[] = [];
  const counts: Record<Subject, number> = { maths: 0, thinking: 0, reading: 0, writing: 0 };
  const paper = (subject: Subject, kind: PaperKind = 'homework'): SamplePaper =>
    buildPaper(track, subject, kind, (counts[subject] += 1));
  const set = (chosen: SamplePaper, dueDate: string, outcome: Outcome, more: Partial<Task> = {}): SamplePaper => {
    tasks.push({
      id: `sample-${track}-task-${tasks.length + 1}`,
      paper: chosen,
      type: 'new',
      dueDate,
      outcome,
      ...more,
    });
    return chosen;
  };
  const revise = (chosen: SamplePaper, dueDate: string, outcome: Outcome): SamplePaper =>
    set(chosen, dueDate, outcome, { type: 'revision' });
  const [lastTerm, thisTerm] = TERM_WEEKS;

  for (const turn of range(0, 5)) {
    const dueDate = dayOfWeek(today, lastTerm.first + Math.floor(turn * 1.8), 3);
    const outcome = turn === 2 ? 'not_sat' : 'on_time';
    set(paper(inTurn(subjects, turn), turn === 5 ? 'trial' : 'homework'), dueDate, outcome, {
      closesOn: addDays(dueDate, 7),
    });
  }

  const pastPapers: SamplePaper[] = [];
  for (const week of range(thisTerm.first, -1)) {
    for (const [slot, subject] of subjects.entries()) {
      const dueDate = dayOfWeek(today, week, 1 + slot);
      if (subject === inTurn(subjects, week + 1))
        set(paper(subject, 'challenge'), dayOfWeek(today, week, 6), 'on_time');
      else if (week === -2 && subject === 'maths')
        revise(set(paper(subject), dueDate, 'poor'), addDays(today, -3), 'improved');
      else if (week === -1 && subject === 'thinking') set(paper(subject), dueDate, 'late');
      else if (week === TRIAL_WEEKS[subject]) pastPapers.push(paper(subject, 'trial'));
      else set(paper(subject), dueDate, 'on_time');
    }
  }

  const earlier = (subject: Subject): SamplePaper =>
    tasks.findLast((task) => task.paper.body.subject === subject && task.paper.body.kind === 'homework')?.paper ??
    paper(subject);
  const [readingAgain, thinkingAgain] = [earlier('reading'), earlier('thinking')];
  set(paper('reading'), addDays(today, -2), 'not_sat');
  if (track === 'selective') set(paper('writing'), addDays(today, -1), 'unmarked');
  else set(paper('maths'), addDays(today, -1), 'on_time');
  revise(thinkingAgain, today, 'not_sat');
  set(paper('thinking'), addDays(today, 1), 'not_sat');
  revise(readingAgain, addDays(today, 1), 'not_sat');
  set(paper('thinking', 'challenge'), dayOfWeek(today, 0, 6), 'not_sat');
  set(paper('reading', 'trial'), addDays(today, 4), 'not_sat');
  set(paper('thinking', 'trial'), addDays(today, 9), 'not_sat', { opensOn: addDays(today, 6) });
  set(paper('maths', 'challenge'), dayOfWeek(today, 1, 6), 'not_sat');

  // A person sits the Year 4 trial, so it is kept short.
  const openPapers = subjects.slice(0, track === 'oc' ? 2 : 4).map((subject) => paper(subject, 'trial'));
  const lastSaturday = dayOfWeek(today, -1, 5);
  return {
    tasks,
    pastTrial: {
      id: `sample-${track}-past`,
      title: 'Sample Saturday Trial',
      papers: pastPapers,
      opensOn: lastSaturday,
      closesOn: lastSaturday,
    },
    openTrial: {
      id: `sample-${track}-open`,
      title: 'Sample Home Trial',
      papers: openPapers,
      opensOn: addDays(today, -1),
      closesOn: addDays(today, 1),
    },
    spares: track === 'selective' ? [paper('thinking', 'trial'), paper('maths', 'trial')] : [],
    holiday: dayOfWeek(today, lastTerm.last + 1, 3),
  };
}
