import type { WaitingRemindersReply } from '@tracker/core/contract/reminders';
import { iso, SECOND } from '@tracker/core/rules/time';
import { actOut, durationOf, toEvents, type Step } from './behaviour';
import { markWriting } from './history';
import type { Client } from './http';
import type { SamplePaper } from './papers/build-paper';
import { inTurn, Random } from './random';

const SKILL = 0.8;
/** Far quicker than a real child, so that there is always something to watch. */
const WATCHED_THOUGHT = 7;
/** The share of the first paper that is already done, at a real child's pace, when the sample college opens. */
const HEAD_START = 0.4;

export interface Script {
  childId: string;
  first: { paper: SamplePaper; assignmentId: string };
  /** Sat in turn for ever. Only a first sitting counts on a leaderboard, so the child does not run away with it. */
  next: SamplePaper[];
}

export interface ScriptedStudent {
  /** Does whatever has fallen due. Call it about once a second, and wait for each call. */
  tick(): Promise<void>;
}

interface Progress {
  attemptId: string;
  paper: SamplePaper;
  steps: Step[];
  done: number;
  lastAt: number;
}

export async function startScriptedStudent(
  course: Client,
  script: Script,
  clock: () => number,
): Promise<ScriptedStudent> {
  let sittings = 0;

  async function begin(paper: SamplePaper, headStart: number, assignmentId?: string): Promise<Progress> {
    const attemptId = `sample-live-${(sittings += 1)}`;
    const { allowedSeconds, questions } = paper.body;
    const reached = Math.floor(questions.length * headStart);
    const thought = (index: number): number =>
      index <= reached ? (0.9 * allowedSeconds) / questions.length : WATCHED_THOUGHT;
    const steps = actOut(paper, { random: new Random(attemptId), skill: SKILL, thought });
    const past = steps.slice(0, 1 + steps.findIndex(({ event }) => event.questionIndex === reached + 1));
    const now = clock();
    const startedAt = now - durationOf(past);
    await course.put(`/course/attempts/${attemptId}`, {
      childId: script.childId,
      paperId: paper.id,
      assignmentId,
      startedAt: iso(startedAt),
    });
    await course.post(`/course/attempts/${attemptId}/events`, { events: toEvents(past, startedAt) });
    return { attemptId, paper, steps, done: past.length, lastAt: now };
  }

  async function readReminders(attemptId: string): Promise<void> {
    const { reminders } = await course.get<WaitingRemindersReply>(`/course/attempts/${attemptId}/reminders`);
    for (const { id } of reminders) await course.post(`/course/reminders/${id}/delivered`);
  }

  async function carryOn(progress: Progress): Promise<void> {
    const { attemptId, paper, steps, done, lastAt } = progress;
    await readReminders(attemptId);
    const [step, now] = [steps[done], clock()];
    if (!step || now < lastAt + step.wait * SECOND) return;
    await course.post(`/course/attempts/${attemptId}/events`, {
      events: [{ ...step.event, seq: done + 1, at: iso(now) }],
    });
    Object.assign(progress, { done: done + 1, lastAt: now });
    if (step.event.type === 'submit') await markWriting(course, attemptId, paper, SKILL);
  }

  let current = await begin(script.first.paper, HEAD_START, script.first.assignmentId);
  return {
    async tick() {
      try {
        await carryOn(current);
      } catch (error) {
        // Someone has changed the paper or sat it from another screen, so the script no longer fits it.
        current.done = current.steps.length;
        throw error;
      } finally {
        if (current.done === current.steps.length) current = await begin(inTurn(script.next, sittings - 1), 0);
      }
    },
  };
}
