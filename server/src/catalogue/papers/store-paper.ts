import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { PaperBody, QuestionBody } from '@tracker/core/contract/course';
import { toHundredths } from '@tracker/core/rules/marking';
import { findById } from '../../platform/db/find';
import { isUnchanged } from '../../platform/db/is-unchanged';
import type { Write } from '../../platform/db/store';
import type { Db, Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import { conflict } from '../../platform/http/refusal';
import { checkImageLimits } from '../images/queries';
import { findSealingTrial } from '../trials/queries';
import { editsOf } from './edits';
import { passageFaults, refusalOfFault, sectionsOf } from './passages';
import { bodyOf, listPassages, listSatVersions, selectQuestions, type PaperText, type VersionOf } from './queries';
import { isSameKey, keyColumns, settlePaper, updateLine } from './store-key';

type Question = Row<'questions'>;

export interface EditOptions {
  /** Questions whose stem has changed so much that earlier attempts keep the old key. */
  unlinkedIndexes?: readonly number[];
}

const markingOf = (question: QuestionBody): Parameters<typeof updateLine>[2] & Pick<Question, 'marks' | 'topic'> => ({
  ...keyColumns(question),
  marks: toHundredths(question.marks),
  topic: question.topic || null,
});

/** The indexes of the writing tasks on which some script has a mark. */
export async function listMarkedTasks(db: Db, paperId: string): Promise<number[]> {
  const rows = await db
    .selectFrom('attempts')
    .innerJoin('writingMarks', 'writingMarks.attemptId', 'attempts.id')
    .select('questionIndex')
    .distinct()
    .where('paperId', '=', paperId)
    .execute();
  return rows.map(({ questionIndex }) => questionIndex);
}

async function writeVersion({ db }: Write, of: VersionOf, text: PaperText, rows: Question[]): Promise<void> {
  const writingIndexes = rows.flatMap(({ kind, index }) => (kind === 'writing' ? index : []));
  await upsert(db, 'paperVersions', [
    {
      ...of,
      stamp: randomUUID(),
      choiceKeys: text.questions.map(({ choices }) => choices.map(({ key }) => key).join('')).join(','),
      layout: JSON.stringify({ writingIndexes, sections: sectionsOf(text) }),
      passages: JSON.stringify(text.passages),
    },
  ]);
  await db.deleteFrom('questions').where('paperId', '=', of.paperId).where('version', '=', of.version).execute();
  await db.insertInto('questions').values(rows).execute();
}

/**
 * An attempt keeps the words that it was started with, so new words on a version that has been sat make a new version.
 * A question whose choices are unchanged stays in its line, and earlier versions take its key. Marks are outdated by
 * such a key, and by a move to another course's boards; `savePaper` mends them.
 */
export async function storePaper(
  write: Write,
  paperId: string,
  { questions, passages = [], ...details }: PaperBody,
  { unlinkedIndexes = [] }: EditOptions = {},
): Promise<{ outdatesMarks: boolean; rekeyedIndexes: number[] }> {
  const { db } = write;
  const text = { passages, questions };
  await findById(db, 'courses', details.courseId);
  const [fault] = passageFaults(text);
  if (fault) throw refusalOfFault(fault);
  await checkImageLimits(db, text);

  const stored = await db.selectFrom('papers').selectAll().where('id', '=', paperId).executeTakeFirst();
  const strays = stored && (stored.courseId !== details.courseId ? 'courseId' : details.kind === 'challenge' && 'kind');
  const trial = strays && (await findSealingTrial(db, paperId));
  if (trial) throw conflict('paper_in_trial', `cannot change until ${trial.title} is released`).about(strays);
  const current = { paperId, version: stored?.version ?? 1 };
  const before = await selectQuestions(db, current).selectAll().execute();
  const satVersions = await listSatVersions(db, paperId);
  if (before.length !== questions.length && satVersions.length > 0) {
    throw conflict('paper_attempted', `must stay at ${before.length} now that the paper has an attempt`).about(
      'questions',
    );
  }

  const oldPassages = await listPassages(db, current);
  const edits = editsOf({ passages: oldPassages, questions: before.map(bodyOf) }, text);
  const markedTasks = await listMarkedTasks(db, paperId);
  const staysInLine = questions.map(({ marks }, slot) => {
    // A script marked 14.5 of 20 must not become 10 of 10.
    const outgrowsItsMarks = markedTasks.includes(slot + 1) && before[slot]?.marks !== toHundredths(marks);
    const keepsChoices = edits[slot] === 'none' || edits[slot] === 'stem';
    return keepsChoices && !outgrowsItsMarks && !unlinkedIndexes.includes(slot + 1);
  });
  const isReworded = edits.some((edit) => edit !== 'none') || staysInLine.includes(false);
  const version = current.version + Number(isReworded && satVersions.at(-1)?.version === current.version);
  const rows = questions.map((question, slot): Question => ({
    ...{ id: `${paperId}.${slot + 1}`, paperId, version, index: slot + 1, stemMd: question.stemMd },
    line: (staysInLine[slot] && before[slot]?.line) || version,
    kind: question.choices.length > 0 ? 'choice' : 'writing',
    choices: JSON.stringify(question.choices),
    passageIds: JSON.stringify(question.passageIds ?? []),
    ...markingOf(question),
  }));

  const isSameText = isDeepStrictEqual([oldPassages, before], [passages, rows]);
  if (isSameText && isUnchanged(stored, details)) return { outdatesMarks: false, rekeyedIndexes: [] };
  await upsert(db, 'papers', [{ id: paperId, ...details, version, questionCount: rows.length, maxScore: 0 }]);
  await writeVersion(write, { paperId, version }, text, rows);
  const corrected = rows.filter((row, slot) => staysInLine[slot] && !isUnchanged(before[slot], markingOf(bodyOf(row))));
  for (const row of corrected) await updateLine(write, row, markingOf(bodyOf(row)));
  await settlePaper(write, paperId);

  const changesBoard = stored?.courseId !== details.courseId || stored.subject !== details.subject;
  // An attempt that was marked before versions were kept has no maximum of its own until it is marked again.
  return {
    outdatesMarks: corrected.length > 0 || version !== current.version || changesBoard,
    rekeyedIndexes: corrected.flatMap((row) => (isSameKey(before[row.index - 1], row) ? [] : row.index)),
  };
}
