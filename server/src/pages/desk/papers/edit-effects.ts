import type { QuestionBody } from '@tracker/core/contract/course';
import { editsOf } from '../../../catalogue/papers/edits';
import { movedQuestions } from '../../../catalogue/papers/moved-questions';
import type { PaperText } from '../../../catalogue/papers/queries';
import { listMarkedTasks } from '../../../catalogue/papers/store-paper';
import { isUnchanged } from '../../../platform/db/is-unchanged';
import type { Db } from '../../../platform/db/tables';
import { invalid } from '../../../platform/http/refusal';
import { RowFaults } from '../../../platform/spreadsheets/faults';
import { PlacingChanged, type Placing } from './details-form';
import { rightLetters } from './facts';
import { reachedBy, type Version } from './versions';

/** What an edit of one question does to the attempts that have been started. */
export interface Effect {
  index: number;
  /** To what the question is marked by, as clauses. */
  changes: string[];
  /** The sat versions that share its key, unless the edit gives it other choices. */
  reached: Version[];
  /** Those of them that show other words. */
  reworded: Version[];
  edit: 'none' | 'stem' | 'choices';
}

function markingChanges(old: QuestionBody, now: QuestionBody): string[] {
  const [was, is] = [rightLetters(old), rightLetters(now)];
  return [
    was !== is && `the answer ${was || 'in writing'} becomes ${is || 'writing'}`,
    Boolean(old.voided) !== Boolean(now.voided) && (now.voided ? 'it is voided' : 'it is no longer voided'),
    old.marks !== now.marks && `the marks go from ${old.marks} to ${now.marks}`,
    old.explanationMd !== now.explanationMd && 'the explanation changes',
  ].flatMap((change) => change || []);
}

/** The questions that an edit changes, of a paper that has been sat. An edit may not change a paper's placing. */
export function effectsOf(versions: readonly Version[], text: PaperText & Placing): Effect[] {
  const [latest] = versions;
  if (latest && !isUnchanged<Placing>(text, latest.placing)) throw new PlacingChanged(latest.placing);
  if (!latest || versions.every(({ attempts }) => attempts === 0)) return [];
  const edits = new Map(versions.map((version) => [version, editsOf(version.text, text)]));
  return text.questions.flatMap((question, slot) => {
    const old = latest.text.questions[slot];
    if (!old) return [];
    const found = edits.get(latest)?.[slot];
    const edit = found === 'none' || found === 'stem' ? found : 'choices';
    const changes = markingChanges(old, question);
    if (edit === 'none' && changes.length === 0) return [];
    const reached = edit === 'choices' ? [] : reachedBy(latest, slot, versions);
    const reworded = reached.filter((version) => edits.get(version)?.[slot] !== 'none');
    return { index: slot + 1, edit, changes, reached, reworded };
  });
}

/** Only the office knows whether new words are a correction or another question. */
export const needsDecision = ({ changes, reached, reworded }: Effect): boolean =>
  changes.length > 0 && reached.length > 0 && reworded.length === reached.length;

/** Refuses a sheet that would make nonsense of earlier attempts. `rows` are its questions' rows. */
export async function checkSatEdit(db: Db, latest: Version, text: PaperText, rows: readonly number[]): Promise<void> {
  const before = latest.text.questions;
  if (before.length !== text.questions.length)
    throw invalid(`A child has started this paper, so it must keep its ${before.length} questions.`).about('file');
  const faults = new RowFaults();
  const refuse = (index: number, cause: string): void => faults.add(rows[index - 1] ?? index, cause);
  for (const { index, from } of movedQuestions(latest.text, text))
    refuse(
      index,
      `this was question ${from} and would become question ${index}. A child has started this paper, so keep its order`,
    );
  for (const index of await listMarkedTasks(db, latest.paperId)) {
    const outOf = before[index - 1]?.marks;
    if (before[index - 1]?.choices.length === 0 && text.questions[index - 1]?.marks !== outOf)
      refuse(index, `Marks must stay at ${outOf}, because writing for this task has been marked`);
  }
  faults.refuseIfAny();
}
