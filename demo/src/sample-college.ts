import type { Tokens } from '@tracker/core/contract/accounts';
import type { LinkCodeReply } from '@tracker/core/contract/course';
import { sydneyDay, sydneyInstant } from '@tracker/core/rules/sydney';
import { iso } from '@tracker/core/rules/time';
import pLimit from 'p-limit';
import { EARLY_SITTERS, loadSitting, planHistory, planTrial } from './history';
import { createClient, type Client } from './http';
import { drawDiagrams } from './papers/diagrams';
import { SAMPLE_PARENT, YEAR_4, YEAR_6, type SampleClass } from './people';
import { startScriptedStudent, type Script, type ScriptedStudent } from './scripted-student';
import { buildTimetable, sampleTerms } from './timetable';
import { setTrial, startClassmates } from './trials';

/** Sittings that arrive together share a write, which makes loading several times quicker. */
const CALLS_AT_ONCE = 32;
const HEAD_START = 0.4;

export interface EmptyServer {
  origin: string;
  courseKey: string;
  clock: () => number;
  /** Waits for the confirmation mail, and returns its token. */
  readMailedToken(): Promise<string>;
}

export interface SampleCollege {
  parent: { email: string; password: string };
  /** The child who is always sitting a paper. */
  scripted: { firstName: string; student: ScriptedStudent; classmates: ScriptedStudent[] };
  /** The child whose papers are left for a person to sit. */
  free: { firstName: string; studentLink: string };
}

async function loadClass(course: Client, sample: SampleClass, now: number): Promise<Pick<Script, 'trial' | 'next'>> {
  const { id: classId, track, yearLevel } = sample;
  const timetable = buildTimetable(track, sydneyDay(now));
  const { tasks, spares, pastTrial, openTrial } = timetable;
  const limit = pLimit(CALLS_AT_ONCE);
  const instantOf = (day: string | undefined, time: string): string | undefined => day && iso(sydneyInstant(day, time));

  await course.put(`/course/courses/sample-${track}`, { name: sample.courseName, track });
  await course.put(`/course/classes/${classId}`, { name: sample.name, courseId: `sample-${track}` });
  for (const { id, firstName, nickname } of [sample.child, ...sample.classmates, sample.newcomer]) {
    await course.put(`/course/children/${id}`, { firstName, nickname, yearLevel, track, classIds: [classId] });
  }
  const papers = new Set([...tasks.map(({ paper }) => paper), ...spares, ...pastTrial.papers, ...openTrial.papers]);
  await limit.map(papers, ({ id, body }) => course.put(`/course/papers/${id}`, body));
  await limit.map(tasks, ({ id, paper, type, dueDate, opensOn, closesOn }) => {
    const window = { opensAt: instantOf(opensOn, '09:00'), closesAt: instantOf(closesOn, '21:00') };
    return course.put(`/course/assignments/${id}`, { paperId: paper.id, classId, type, dueDate, ...window });
  });
  const [past, open] = [await setTrial(course, classId, pastTrial), await setTrial(course, classId, openTrial)];
  await course.post(`/course/trials/${pastTrial.id}/release`);
  const sittings = [
    ...planHistory(sample, timetable, now),
    ...planTrial([sample.child, ...sample.classmates], past, pastTrial.opensOn, now),
    // The papers that are watched take their typical times from these.
    ...planTrial(sample.classmates.slice(0, EARLY_SITTERS), open, openTrial.opensOn, now),
  ];
  await limit.map(sittings, (sitting) => loadSitting(course, sitting));
  return { trial: open, next: spares };
}

async function enrolParent(course: Client, { origin, readMailedToken }: EmptyServer): Promise<void> {
  const anyone = createClient(origin);
  await anyone.post('/auth/confirm', { token: await readMailedToken(), password: SAMPLE_PARENT.password });
  const parent = createClient(origin, (await anyone.post<Tokens>('/auth/sign-in', SAMPLE_PARENT)).sessionToken);
  for (const { child } of [YEAR_6, YEAR_4]) {
    const { code } = await course.post<LinkCodeReply>(`/course/children/${child.id}/link-codes`);
    await parent.post('/children/link', { code });
  }
  await parent.post('/auth/sign-out');
}

/** Fills an empty server through its public API, with dates laid out around the server's today. */
export async function loadSampleCollege(server: EmptyServer): Promise<SampleCollege> {
  const course = createClient(server.origin, server.courseKey);
  const now = server.clock();
  await createClient(server.origin).post('/auth/register', SAMPLE_PARENT);
  for (const [slot, term] of sampleTerms(sydneyDay(now)).entries())
    await course.put(`/course/terms/sample-term-${slot + 1}`, term);
  for (const { id, png } of drawDiagrams()) await course.put(`/course/images/${id}`, png);
  const script = await loadClass(course, YEAR_6, now);
  await loadClass(course, YEAR_4, now);
  // Linking comes after the history, or the parent would be sent a notice for every past challenge.
  await enrolParent(course, server);

  const student = await startScriptedStudent(
    course,
    { ...script, child: YEAR_6.child, headStart: HEAD_START },
    server.clock,
  );
  const classmates = await startClassmates(course, YEAR_6, script.trial, server.clock);
  const { url } = await course.post<{ url: string }>(`/course/children/${YEAR_4.child.id}/student-link`);
  return {
    parent: SAMPLE_PARENT,
    scripted: { firstName: YEAR_6.child.firstName, student, classmates },
    free: { firstName: YEAR_4.child.firstName, studentLink: url },
  };
}
