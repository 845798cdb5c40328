import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { rankRows, standingOf } from './ranking';

const WEEKS = ['2027-02-03', '2027-02-08', '2027-02-15'];
const SEEDED = { seed: 4, numRuns: 300 };

const entrant = (nickname, ...marks) => ({
  nickname,
  isOwnChild: nickname === 'Own',
  totals: marks.map((mark) => (mark === null ? null : mark * 100)),
});

/** Few distinct marks, so that ties, zeros and weeks without work are common. */
const weeklyMarks = fc.array(fc.option(fc.constantFrom(0, 50, 100, 200, 1_000)), { minLength: 3, maxLength: 3 });
const runningTotals = (marks) =>
  marks.map((_, week) => marks.slice(0, week + 1).reduce((sum, mark) => (mark === null ? sum : (sum ?? 0) + mark)));
const classes = fc
  .uniqueArray(fc.tuple(fc.stringMatching(/^[a-z]{1,4}$/), weeklyMarks), {
    minLength: 1,
    maxLength: 30,
    selector: ([nickname]) => nickname,
  })
  .map((all) => all.map(([nickname, marks], at) => ({ nickname, isOwnChild: at === 0, totals: runningTotals(marks) })));

/** The definition: one more than the number of classmates with more marks. */
const definedRank = (entrants, { totals }, week) =>
  totals[week] === null ? null : 1 + entrants.filter((other) => (other.totals[week] ?? -1) > totals[week]).length;

describe('rows', () => {
  it('run 1, 2, 2, 4, with equals by nickname and those with no marked work last', () => {
    const rows = rankRows([
      entrant('Absent Emu'),
      entrant('Zesty Owl', 20),
      entrant('Own', 0),
      entrant('élan Otter', 20),
      entrant('Witty Orca', 25.5),
    ]);
    expect(rows).toEqual([
      { rank: 1, nickname: 'Witty Orca', score: 25.5, isOwnChild: false },
      { rank: 2, nickname: 'élan Otter', score: 20, isOwnChild: false },
      { rank: 2, nickname: 'Zesty Owl', score: 20, isOwnChild: false },
      { rank: 4, nickname: 'Own', score: 0, isOwnChild: true },
      { rank: null, nickname: 'Absent Emu', score: 0, isOwnChild: false },
    ]);
  });

  it('hold every rank to its definition, in order', () => {
    const property = fc.property(classes, (entrants) => {
      const expected = entrants
        .map((each) => ({
          rank: definedRank(entrants, each, 2),
          nickname: each.nickname,
          score: (each.totals[2] ?? 0) / 100,
          isOwnChild: each.isOwnChild,
        }))
        .sort((a, b) => (a.rank ?? 99) - (b.rank ?? 99) || (a.nickname < b.nickname ? -1 : 1));
      expect(rankRows(entrants)).toEqual(expected);
    });
    fc.assert(property, SEEDED);
  });

  it('tell nothing by their order of how the children were enrolled', () => {
    const property = fc.property(classes, (entrants) => {
      expect(rankRows([...entrants].reverse())).toEqual(rankRows(entrants));
    });
    fc.assert(property, SEEDED);
  });
});

describe('a standing', () => {
  const entrants = [
    entrant('Own', null, 5, 30),
    entrant('a', 9, 9, 30),
    entrant('b', 9, 20, 32.5),
    entrant('c', 1, 8, 8),
  ];

  it('gives the shared rank, the move since Monday and the marks to the next rank', () => {
    expect(standingOf(entrants, WEEKS, false)).toEqual({
      rank: 2,
      isShared: true,
      rankedCount: 4,
      move: 2,
      next: { rank: 1, marks: 2.5 },
      weeks: [null, 4, 2].map((rank, week) => ({ startsOn: WEEKS[week], rank })),
    });
  });

  it('has no move in the first week, or once the term is over', () => {
    expect(standingOf([entrant('Own', 5)], WEEKS.slice(0, 1), false)).toMatchObject({ move: null, next: null });
    expect(standingOf(entrants, WEEKS, true).move).toBeNull();
  });

  it('is absent for a child who is not on the board', () => {
    expect(standingOf(entrants.slice(1), WEEKS, false)).toBeNull();
  });

  it('agrees with the definition in every week, and its gap is the least that gains a place', () => {
    const property = fc.property(classes, (all) => {
      const [own, ...others] = all;
      const standing = standingOf(all, WEEKS, false);
      if (own.totals[2] === null) return void expect(standing).toBeNull();
      const ranks = WEEKS.map((_, week) => definedRank(all, own, week));
      expect(standing.weeks.map(({ rank }) => rank)).toEqual(ranks);
      expect(standing.rank).toBe(ranks[2]);
      expect(standing.move).toBe(ranks[1] === null ? null : ranks[1] - ranks[2]);
      expect(standing.isShared).toBe(others.some(({ totals }) => totals[2] === own.totals[2]));
      expect(standing.rankedCount).toBe(all.filter(({ totals }) => totals[2] !== null).length);
      if (standing.rank === 1) return void expect(standing.next).toBeNull();
      const rankWith = (extra) => definedRank(others, { totals: [0, 0, own.totals[2] + extra] }, 2);
      expect(rankWith(standing.next.marks * 100)).toBe(standing.next.rank);
      expect(rankWith(standing.next.marks * 100 - 1)).toBe(standing.rank);
    });
    fc.assert(property, SEEDED);
  });
});
