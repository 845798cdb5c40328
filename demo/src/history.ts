import { addDays, daysBetween } from '@tracker/core/rules/days';
import { sydneyDay, sydneyInstant } from '@tracker/core/rules/sydney';
import { iso, MINUTE } from '@tracker/core/rules/time';
import { actOut, answersOnly, durationOf, shareOfTime, toEvents, type Step } from './behaviour';
import type { Client } from './http';
import type { SamplePaper } from './papers/build-paper';
import { WRITING_MARKS } from './papers/writing';
import type { Pupil, SampleClass } from './people';
import { Random } from './random';
import type { Turn } from './scripted-student';
import type { Outcome, Task, Timetable } from './timetable';

export interface PastSitting {
  id: string;
  childId: string;
  paper: SamplePaper;
  assignmentId?: string;
  startedAt: number;
  steps: Step[];
  skill: number;
  isMarked: boolean;
}

const FIXED_SKILL: Partial<Record<Outcome, number>> = { poor: 0.35, improved: 0.95 };
/** Everyone improves by this much over the last fifty days. */
const GROWTH = 0.16;
export const EARLY_SITTERS = 8;
const TRIAL_PAPER_EVERY = 50 * MINUTE;

/** Without an `id`, the paper was not set for the class. */
type Occasion = Pick<Task, 'paper' | 'dueDate'> & { id?: string };

function planSitting(pupil: Pupil, occasion: Occasion, outcome: Outcome, today: string): PastSitting {
  const { id: assignmentId, paper, dueDate } = occasion;
  const name = assignmentId ?? paper.id;
  const random = new Random(`${pupil.seed} ${name}`);
  const grown = GROWTH * Math.max(0, 1 - daysBetween(dueDate, today) / 50);
  const skill = FIXED_SKILL[outcome] ?? pupil.skill + Math.min(grown, GROWTH);
  const thought = shareOfTime(paper) * (0.5 + 0.25 * random.fraction());
  const day = addDays(dueDate, outcome === 'late' ? 1 : -random.between(0, 1));
  return {
    id: `${name}.${pupil.id}`,
    childId: pupil.id,
    paper,
    assignmentId,
    startedAt: sydneyInstant(day, '16:00') + random.between(0, 180) * MINUTE,
    steps: actOut(paper, { random, skill, leanings: pupil.leanings, thought: () => thought }),
    skill,
    isMarked: outcome !== 'unmarked',
  };
}

/** Every sitting of one class that has ended by `now`. */
export function planHistory({ child, classmates }: SampleClass, timetable: Timetable, now: number): PastSitting[] {
  const { tasks, spares, holiday } = timetable;
  const today = sydneyDay(now);
  const due = tasks.filter(({ dueDate }) => dueDate < today);
  const own = due
    .filter(({ outcome }) => outcome !== 'not_sat')
    .map((task) => planSitting(child, task, task.outcome, today));
  // The scripted student's papers take their typical times from classmates who sat them earlier.
  const watched: Occasion[] = spares.map((paper) => ({ paper, dueDate: holiday }));
  const early = classmates
    .slice(0, EARLY_SITTERS)
    .flatMap((pupil) => watched.map((occasion) => planSitting(pupil, occasion, 'on_time', today)));
  const others = classmates.flatMap((pupil) =>
    due
      .filter((task) => task.type === 'new' && new Random(`${task.id} ${pupil.seed}`).chance(0.93))
      .map((task) => planSitting(pupil, task, task.outcome === 'unmarked' ? 'unmarked' : 'on_time', today))
      .map((sitting) => ({ ...sitting, steps: answersOnly(sitting.steps) })),
  );
  return [...own, ...early, ...others].filter(({ startedAt, steps }) => startedAt + durationOf(steps) < now);
}

/** These children's sittings of a trial's papers, one after another from its start. */
export function planTrial(pupils: readonly Pupil[], turns: readonly Turn[], day: string, now: number): PastSitting[] {
  return pupils.flatMap((pupil) =>
    turns.map(({ paper, assignmentId: id }, slot) => {
      const sitting = planSitting(pupil, { id, paper, dueDate: day }, 'on_time', sydneyDay(now));
      const steps = pupil.leanings ? sitting.steps : answersOnly(sitting.steps);
      return { ...sitting, steps, startedAt: sydneyInstant(day, '09:00') + slot * TRIAL_PAPER_EVERY };
    }),
  );
}

export async function markWriting(
  course: Client,
  attemptId: string,
  { writing }: SamplePaper,
  skill: number,
): Promise<void> {
  if (!writing) return;
  const score = Math.round(WRITING_MARKS * (skill + new Random(`${writing.title} ${skill}`).between(-6, 6) / 100));
  const marks = [{ questionIndex: 1, score: Math.min(score, WRITING_MARKS), feedbackMd: writing.feedback }];
  await course.put(`/course/attempts/${attemptId}/marks`, { marks });
}

export async function loadSitting(course: Client, sitting: PastSitting): Promise<void> {
  const { id, childId, paper, assignmentId, startedAt, steps } = sitting;
  await course.put(`/course/attempts/${id}`, { childId, paperId: paper.id, assignmentId, startedAt: iso(startedAt) });
  await course.post(`/course/attempts/${id}/events`, { events: toEvents(steps, startedAt) });
  if (sitting.isMarked) await markWriting(course, id, paper, sitting.skill);
}
