import { questionBody, type KeyBody, type PaperBody } from '@tracker/core/contract/course';
import { checkImageLimits } from '../../catalogue/images/queries';
import { bodyOf, readPaperText, selectQuestions, type VersionOf } from '../../catalogue/papers/queries';
import { keyColumns, settlePaper, updateLine } from '../../catalogue/papers/store-key';
import { storePaper, type EditOptions } from '../../catalogue/papers/store-paper';
import type { Write } from '../../platform/db/store';
import { notFound } from '../../platform/http/refusal';
import { markAttempts, MARKED_FROM } from './mark-attempts';

async function markAgain(write: Write, paperId: string): Promise<void> {
  const submitted = await write.db
    .selectFrom('attempts')
    .select(MARKED_FROM)
    .where('paperId', '=', paperId)
    .where('submittedAt', 'is not', null)
    .execute();
  await markAttempts(write, paperId, submitted);
}

/** Stores a paper, and marks its submitted attempts again if that has outdated their marks. */
export async function savePaper(write: Write, id: string, paper: PaperBody, options?: EditOptions): Promise<void> {
  const { outdatesMarks } = await storePaper(write, id, paper, options);
  if (outdatesMarks) await markAgain(write, id);
}

/** Corrects one question of any version, and of the others in its line. A key that does not fit throws a `ZodError`. */
export async function saveKey(write: Write, of: VersionOf, index: number, key: KeyBody): Promise<void> {
  const { db } = write;
  const row = await selectQuestions(db, of).selectAll().where('index', '=', index).executeTakeFirst();
  if (!row) throw notFound('such question');
  await updateLine(
    write,
    row,
    keyColumns(questionBody.parse({ ...bodyOf(row), alsoCorrect: [], voided: false, ...key })),
  );
  await checkImageLimits(db, await readPaperText(db, of));
  await settlePaper(write, of.paperId);
  await markAgain(write, of.paperId);
}
