import type { TrialReply } from '@tracker/core/contract/trials';
import { sydneyInstant } from '@tracker/core/rules/sydney';
import { iso } from '@tracker/core/rules/time';
import { EARLY_SITTERS } from './history';
import type { Client } from './http';
import type { SampleClass } from './people';
import { startScriptedStudent, type ScriptedStudent, type Turn } from './scripted-student';
import type { SampleTrial } from './timetable';

const SITTING_NOW = 6;

/** Returns its papers in order, each with the assignment that an attempt names. */
export async function setTrial(course: Client, classId: string, trial: SampleTrial): Promise<Turn[]> {
  const { id, title, papers, opensOn, closesOn } = trial;
  const { assignments } = await course.put<TrialReply>(`/course/trials/${id}`, {
    ...{ title, classIds: [classId], paperIds: papers.map((paper) => paper.id) },
    opensAt: iso(sydneyInstant(opensOn, '09:00')),
    closesAt: iso(sydneyInstant(closesOn, opensOn === closesOn ? '09:30' : '18:00')),
  });
  return papers.map((paper, slot) => ({ paper, assignmentId: assignments[slot]?.id }));
}

/** Classmates who are at different points of the first paper, so that the tutor's roll has something to show. */
export function startClassmates(
  course: Client,
  { classmates }: SampleClass,
  trial: readonly Turn[],
  clock: () => number,
): Promise<ScriptedStudent[]> {
  const sitters = classmates.slice(EARLY_SITTERS, EARLY_SITTERS + SITTING_NOW);
  return Promise.all(
    sitters.map((child, slot) => startScriptedStudent(course, { child, headStart: slot / 10, trial, next: [] }, clock)),
  );
}
