import type { Analysis } from '@tracker/core/contract/results';
import { analyseQuestion, standingOn, type Picks, type RankedSitting } from '@tracker/core/rules/question-analysis';
import { typicalTimes } from '@tracker/core/rules/typical-times';
import { bodyOf, keyOf, selectQuestions } from '../../catalogue/papers/queries';
import type { Db, Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { timingsOf } from '../../sitting/attempts/timings';
import { attemptsOf } from './queries';

interface Sitting extends RankedSitting {
  /** Of each question, in the version that was sat. */
  lines: number[];
}

/** Parsing thousands of whole snapshots takes several times as long. One holds none of the child's own text. */
const picksIn = (activity: string): Picks => JSON.parse(/"picks":(\[[^\]]*\])/.exec(activity)?.[1] ?? '');

async function listSittings(db: Db, paperId: string, classIds?: readonly string[]): Promise<Sitting[]> {
  const attempts = await attemptsOf(db, classIds)
    .select(['version', 'activity'])
    .where('paperId', '=', paperId)
    .where('isFirst', '=', 1)
    .execute();
  const sittings: Sitting[][] = [];
  for (const [version, group] of groupBy(attempts, (attempt) => attempt.version)) {
    const questions = await selectQuestions(db, { paperId, version }).selectAll().execute();
    const [standingOf, lines] = [standingOn(questions.map(keyOf)), questions.map(({ line }) => line)];
    const picked = group.map(({ activity }) => picksIn(activity));
    sittings.push(picked.map((picks) => ({ picks, standing: standingOf(picks), lines })));
  }
  return sittings.flat().sort((a, b) => b.standing - a.standing);
}

/**
 * Each question of a version, over the first sittings that share its key: elsewhere its letters mean other choices.
 * Typical times are the ones that Live shows, so they are the whole college's even where `classIds` narrows the rest.
 */
export async function analysePaper(
  db: Db,
  paper: Pick<Row<'papers'>, 'id' | 'version' | 'timings'>,
  classIds?: readonly string[],
): Promise<Analysis> {
  const questions = await selectQuestions(db, { paperId: paper.id, version: paper.version }).selectAll().execute();
  const bestFirst = await listSittings(db, paper.id, classIds);
  const typical = typicalTimes(timingsOf(paper));
  return {
    sat: bestFirst.length,
    questions: questions.map((question, slot) => {
      const sittings = bestFirst.filter(({ lines }) => lines[slot] === question.line);
      const letters = bodyOf(question).choices.map(({ key }) => key);
      const figures = analyseQuestion(keyOf(question), letters, sittings, slot);
      return {
        index: question.index,
        ...figures,
        typicalSeconds: typical[slot] ?? null,
        doubtfulKey: figures.rivalKey !== null,
      };
    }),
  };
}
