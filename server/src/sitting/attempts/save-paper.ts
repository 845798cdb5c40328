import { questionBody, type KeyBody, type PaperBody } from '@tracker/core/contract/course';
import { checkImageLimits } from '../../catalogue/images/queries';
import { bodyOf, readPaperText, selectQuestions, type VersionOf } from '../../catalogue/papers/queries';
import { isSameKey, keyColumns, settlePaper, updateLine } from '../../catalogue/papers/store-key';
import { storePaper, type EditOptions } from '../../catalogue/papers/store-paper';
import { recordDeed, type Doer } from '../../people/staff/deeds';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import { notFound } from '../../platform/http/refusal';
import { startFollowUp } from './follow-ups';

/** The questions of a paper whose right answers, or voiding, a save has changed. */
export interface Corrections {
  paperId: string;
  indexes: number[];
}

export async function recordCorrections(write: Write, doer: Doer, { paperId, indexes }: Corrections): Promise<void> {
  if (indexes.length === 0) return;
  const { title } = await findById(write.db, 'papers', paperId);
  const what = `${title}, ${indexes.length > 1 ? 'questions' : 'question'} ${indexes.join(', ')}`;
  await recordDeed(write, doer, { kind: 'corrected_key', what });
}

/** Stores a paper, and marks its submitted attempts again if that has outdated their marks. Call it in `writeAndFollowUp`. */
export async function savePaper(
  write: Write,
  id: string,
  paper: PaperBody,
  options?: EditOptions,
): Promise<Corrections> {
  const { outdatesMarks, rekeyedIndexes } = await storePaper(write, id, paper, options);
  if (outdatesMarks) await startFollowUp(write, id, 'mark');
  return { paperId: id, indexes: rekeyedIndexes };
}

/** Corrects one question of any version, and of the others in its line. A key that does not fit throws a `ZodError`. */
export async function saveKey(write: Write, of: VersionOf, index: number, key: KeyBody): Promise<Corrections> {
  const { db } = write;
  const row = await selectQuestions(db, of).selectAll().where('index', '=', index).executeTakeFirst();
  if (!row) throw notFound('such question');
  const corrected = keyColumns(questionBody.parse({ ...bodyOf(row), alsoCorrect: [], voided: false, ...key }));
  await updateLine(write, row, corrected);
  await checkImageLimits(db, await readPaperText(db, of));
  await settlePaper(write, of.paperId);
  await startFollowUp(write, of.paperId, 'mark');
  return { paperId: of.paperId, indexes: isSameKey(row, corrected) ? [] : [index] };
}
