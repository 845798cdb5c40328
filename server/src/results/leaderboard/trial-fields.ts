import type { BoardRow } from '@tracker/core/contract/leaderboard';
import { compareSittings, type Comparison, type Sitting, type Sittings } from '@tracker/core/rules/bands';
import { percentInTenths } from '@tracker/core/rules/marking';
import { rankRows, type Entrant } from '@tracker/core/rules/ranking';
import type { Db, Row } from '../../platform/db/tables';
import type { ReadableTrial } from './choose-trial';
import { listMembers, type Members } from './members';
import type { OwnSpell } from './queries';
import { stamped } from './stamped';

type Paper = Pick<Row<'papers'>, 'id' | 'title' | 'subject' | 'maxScore' | 'marksStamp'>;
export type OwnSitting = Sitting & { attemptId: string };

/** Everyone's results in one trial. */
export interface TrialField {
  papers: Paper[];
  sittings: Sittings<OwnSitting>;
  comparison: Comparison;
  stamp: string;
}

/** A class's board as no family in particular sees it. */
export interface RankedClass {
  entrants: Entrant[];
  rows: BoardRow[];
  nicknames: ReadonlyMap<string, string>;
}

export interface TrialFields {
  ofTrial(trial: ReadableTrial): Promise<TrialField>;
  ofClass(trial: ReadableTrial, field: TrialField, inClass: OwnSpell): Promise<RankedClass>;
}

/** A trial of 3,000 takes about 3 MB with its boards. */
const TRIALS_KEPT = 20;
const PAPERS_KEPT = 4 * TRIALS_KEPT;
const BOARDS_KEPT = 1_000;
const HUNDREDTHS_PER_TENTH = 10;

async function readSittings(db: Db, trialId: string, paper: Paper): Promise<Map<string, OwnSitting>> {
  const attempts = await db
    .selectFrom('attempts')
    .select(['id', 'childId', 'score', 'outOf', 'isFirst'])
    .where('trialId', '=', trialId)
    .where('paperId', '=', paper.id)
    .where('submittedAt', 'is not', null)
    .execute();
  return new Map(
    attempts.map(({ id, childId, score, outOf, isFirst }) => {
      const tenths = score === null ? null : percentInTenths(score, outOf ?? paper.maxScore);
      return [childId, { attemptId: id, tenths, satBefore: !isFirst }];
    }),
  );
}

function rankClass(field: TrialField, { enrolled, latecomers }: Members): RankedClass {
  const members = [
    ...enrolled,
    ...latecomers.filter(({ childId }) => field.sittings.some((paper) => paper.has(childId))),
  ];
  const entrants = members.map(({ childId, nickname }) => {
    const tenths = field.comparison.ranked.get(childId);
    return { nickname, isOwnChild: false, totals: tenths === undefined ? [] : [tenths * HUNDREDTHS_PER_TENTH] };
  });
  const nicknames = new Map(members.map(({ childId, nickname }) => [childId, nickname]));
  return { entrants, rows: rankRows(entrants), nicknames };
}

/**
 * Every parent asks at once after a release, and each answer rests on everyone's results. So those are read once, and
 * remembered with the stamps of the papers and the class. The stamps are read afresh for every board: nothing is ever
 * stale, whichever server made the change, and a writing mark reads only that paper again.
 */
export function createTrialFields(db: Db): TrialFields {
  const keptSittings = stamped<Map<string, OwnSitting>>(PAPERS_KEPT);
  const keptFields = stamped<Pick<TrialField, 'sittings' | 'comparison'>>(TRIALS_KEPT);
  const keptMembers = stamped<Members>(BOARDS_KEPT);
  const keptBoards = stamped<RankedClass>(BOARDS_KEPT);
  return {
    async ofTrial({ id, paperIds }) {
      const papers = await db
        .selectFrom('papers')
        .select(['id', 'title', 'subject', 'maxScore', 'marksStamp'])
        .where('id', 'in', paperIds)
        .execute();
      papers.sort((a, b) => paperIds.indexOf(a.id) - paperIds.indexOf(b.id));
      const stamp = papers.map((paper) => `${paper.id} ${paper.marksStamp}`).join();
      const results = await keptFields(id, stamp, async () => {
        const sittings = await Promise.all(
          papers.map((paper) =>
            keptSittings(`${id} ${paper.id}`, `${paper.marksStamp}`, () => readSittings(db, id, paper)),
          ),
        );
        return { sittings, comparison: compareSittings(sittings) };
      });
      return { ...results, papers, stamp };
    },
    ofClass({ id, endsAt }, field, { classId, courseId, membersStamp }) {
      const [key, ofMembers] = [`${id} ${classId}`, `${membersStamp} ${endsAt}`];
      return keptBoards(key, `${field.stamp} ${ofMembers}`, async () =>
        rankClass(field, await keptMembers(key, ofMembers, () => listMembers(db, classId, courseId, endsAt))),
      );
    },
  };
}
