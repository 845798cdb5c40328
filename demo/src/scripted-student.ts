import type { EventBody } from '@tracker/core/contract/attempts';
import type { WaitingRemindersReply } from '@tracker/core/contract/reminders';
import { iso } from '@tracker/core/rules/time';
import { actOut, durationOf, shareOfTime, toEvents } from './behaviour';
import { markWriting } from './history';
import type { Client } from './http';
import type { SamplePaper } from './papers/build-paper';
import type { Pupil } from './people';
import { inTurn, Random } from './random';

const SKILL = 0.8;
/**
 * The part of a question's share of the time that goes on thought. It is far quicker than a real child, so that there
 * is always something to watch, yet most answers take over a quarter of the typical time, and so are not "very quick".
 */
const WATCHED_PACE = 1 / 6;
const REAL_PACE = 0.7;

export interface Turn {
  paper: SamplePaper;
  assignmentId?: string;
}

export interface Script {
  child: Pupil;
  /** The share of the first paper that is already done, at a real child's pace, when the sample college opens. */
  headStart: number;
  trial: readonly Turn[];
  /** Then sat in turn for ever. Only a first sitting counts on a leaderboard, so the child does not run away with it. */
  next: SamplePaper[];
}

export interface ScriptedStudent {
  /** Does whatever has fallen due. Call it about once a second, and wait for each call. */
  tick(): Promise<void>;
}

interface Progress {
  attemptId: string;
  paper: SamplePaper;
  /** Still to be sent, each when its time comes. */
  events: EventBody[];
}

export async function startScriptedStudent(
  course: Client,
  script: Script,
  clock: () => number,
): Promise<ScriptedStudent> {
  let sittings = 0;

  async function sendWhatIsDue({ attemptId, paper, events }: Progress): Promise<void> {
    const now = clock();
    const due = events.splice(0, events.filter(({ at }) => Date.parse(at) <= now).length);
    if (due.length === 0) return;
    await course.post(`/course/attempts/${attemptId}/events`, { events: due });
    if (events.length === 0) await markWriting(course, attemptId, paper, SKILL);
  }

  async function begin({ paper, assignmentId }: Turn, headStart: number): Promise<Progress> {
    const attemptId = `${script.child.id}-live-${sittings}`;
    const reached = Math.floor(paper.body.questions.length * headStart);
    const thought = (index: number): number => shareOfTime(paper) * (index <= reached ? REAL_PACE : WATCHED_PACE);
    const steps = actOut(paper, {
      random: new Random(attemptId),
      skill: SKILL,
      leanings: script.child.leanings,
      thought,
    });
    const past = steps.slice(0, 1 + steps.findIndex(({ event }) => event.questionIndex === reached + 1));
    const startedAt = clock() - durationOf(past);
    await course.put(`/course/attempts/${attemptId}`, {
      childId: script.child.id,
      paperId: paper.id,
      assignmentId,
      startedAt: iso(startedAt),
    });
    const progress = { attemptId, paper, events: toEvents(steps, startedAt) };
    await sendWhatIsDue(progress);
    return progress;
  }

  async function readReminders(attemptId: string): Promise<void> {
    const { reminders } = await course.get<WaitingRemindersReply>(`/course/attempts/${attemptId}/reminders`);
    for (const { id } of reminders) await course.post(`/course/reminders/${id}/delivered`);
  }

  /** Undefined once the script has run out. */
  async function beginNext(headStart = 0): Promise<Progress | undefined> {
    const { trial, next } = script;
    const turn = trial[sittings] ?? (next.length > 0 && { paper: inTurn(next, sittings - trial.length) });
    sittings += 1;
    return turn ? begin(turn, headStart) : undefined;
  }

  let current = await beginNext(script.headStart);
  return {
    async tick() {
      // A paper that someone has changed, released or sat from another screen no longer fits the script, and is left.
      const sitting = current;
      current = undefined;
      if (sitting) {
        await readReminders(sitting.attemptId);
        await sendWhatIsDue(sitting);
      }
      current = sitting?.events.length ? sitting : await beginNext();
    },
  };
}
