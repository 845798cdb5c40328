import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countWords, foldEvents, startActivity, stateAt } from './activity';
import { advanceLive, liveFigures } from './live';

const START = Date.parse('2027-03-10T05:00:00Z');
const PAPER = { title: 'Sample', subject: 'maths', questionCount: 5, allowedSeconds: 400, writingIndexes: [] };
const BLANK = { questionIndex: null, chosenKey: null, words: 0, flagged: 0 };
const seeded = { seed: 2027, numRuns: 300 };

/** Each step is `[second, type, questionIndex?, fields?]`. */
const eventsOf = (steps) =>
  steps.map(([second, type, questionIndex = null, fields], position) => ({
    ...{ ...BLANK, seq: position + 1, at: START + Math.round(second * 1000), type, questionIndex, ...fields },
  }));

function figuresAt(second, events) {
  const activity = foldEvents(startActivity(START, PAPER.questionCount), events);
  const now = START + Math.round(second * 1000);
  const state = activity.submittedAt
    ? 'marked'
    : stateAt({ state: 'in_progress', lastWorkAt: activity.lastWorkAt, cutOffAt: null }, now);
  return liveFigures(activity, PAPER, state, now, []);
}
const at = (second, ...steps) => figuresAt(second, eventsOf(steps));

describe('working and idle time', () => {
  it('splits a 200 s gap into 60 working and 140 idle', () => {
    expect(at(200, [200, 'active'])).toMatchObject({
      activeSeconds: 60,
      idleSeconds: 140,
      stretches: [
        { kind: 'working', from: 0, to: 60 },
        { kind: 'idle', from: 60, to: 200 },
      ],
    });
  });

  it('starts idling at once when the page is hidden, until the next sign of work', () => {
    expect(at(50, [10, 'idle'], [20, 'idle'], [40, 'active'])).toMatchObject({ activeSeconds: 20, idleSeconds: 30 });
    expect(at(5, [0, 'idle']).stretches).toEqual([{ kind: 'idle', from: 0, to: 5 }]);
  });

  it('abandons after an hour, with the clock ended at the last sign of work', () => {
    expect(at(3629.999, [30, 'active'], [40, 'idle']).state).toBe('in_progress');
    expect(at(3630, [30, 'active'], [40, 'idle'])).toMatchObject({ state: 'abandoned', elapsedSeconds: 30 });
  });

  it('reopens on a later event, and keeps the gap off the clock', () => {
    const live = at(3640, [0, 'question_view', 1], [30, 'active'], [3630, 'answer', 1, { chosenKey: 'A' }]);
    expect(live).toMatchObject({ state: 'in_progress', elapsedSeconds: 40, idleSeconds: 0, answered: 1 });
    expect(live.questions[0].seconds).toBe(40);
  });

  it("counts a time before the previous event's as that time", () => {
    const { questions } = at(30, [-50, 'question_view', 1], [20, 'question_view', 2], [5, 'question_view', 3]);
    expect(questions.map(({ seconds }) => seconds)).toEqual([20, 0, 10, 0, 0]);
  });
});

describe('questions', () => {
  it("sums a question's seconds over its visits, idle or not", () => {
    const { questions } = at(
      300,
      [0, 'question_view', 1],
      [100, 'question_view', 2],
      [110, 'answer', 1, { chosenKey: 'B' }],
    );
    expect(questions[0]).toMatchObject({ status: 'current', seconds: 290, visits: 2, answered: true });
  });

  it('gives each the first status that applies', () => {
    const { questions, currentIndex } = at(
      9,
      [1, 'answer', 1, { chosenKey: 'A' }],
      [2, 'answer', 2, { chosenKey: 'A' }],
      [3, 'question_view', 3],
      [4, 'question_view', 4],
      [5, 'flag', 4, { flagged: 1 }],
      [6, 'flag', 2, { flagged: 1 }],
    );
    expect(questions.map(({ status }) => status)).toEqual(['answered', 'flagged', 'skipped', 'current', 'unseen']);
    expect(currentIndex).toBe(4);
  });

  it('lets the last answer stand, and a null one clear it', () => {
    expect(at(9, [1, 'answer', 1, { chosenKey: 'A' }], [2, 'answer', 1]).answered).toBe(0);
  });

  it('ignores whatever follows the submit', () => {
    expect(at(99, [10, 'submit'], [20, 'answer', 1, { chosenKey: 'A' }])).toEqual(at(99, [10, 'submit']));
  });
});

describe('any sitting', () => {
  const gap = fc.oneof(
    { weight: 12, arbitrary: fc.integer({ min: -5_000, max: 130_000 }) },
    fc.integer({ min: 3_590_000, max: 3_610_000 }),
  );
  const type = fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom('question_view', 'answer', 'flag', 'active', 'idle') },
    fc.constant('submit'),
  );
  const fields = fc.record({ chosenKey: fc.constantFrom('A', 'B', null), flagged: fc.constantFrom(0, 1) });
  const sitting = fc
    .array(fc.tuple(gap, type, fc.integer({ min: 1, max: 5 }), fields), { maxLength: 40, size: 'max' })
    .map((steps) => {
      let second = 0;
      const events = eventsOf(steps.map(([wait, ...rest]) => [(second += wait / 1000), ...rest]));
      return { events, end: Math.max(0, ...events.map((event) => (event.at - START) / 1000)) };
    });
  const wait = fc.integer({ min: 0, max: 200_000 }).map((ms) => ms / 1000);

  it('has parts that sum to the whole, and stretches that tile it', () => {
    const property = fc.property(sitting, wait, ({ events, end }, later) => {
      const { elapsedSeconds, activeSeconds, idleSeconds, stretches, questions } = figuresAt(end + later, events);
      const total = (kind) => stretches.filter((s) => s.kind === kind).reduce((sum, s) => sum + s.to - s.from, 0);
      expect([total('working'), total('idle')]).toEqual([activeSeconds, idleSeconds]);
      expect([0, ...stretches.map(({ to }) => to)]).toEqual([...stretches.map(({ from }) => from), elapsedSeconds]);
      expect(questions.reduce((sum, { seconds }) => sum + seconds, 0)).toBeLessThanOrEqual(elapsedSeconds);
    });
    fc.assert(property, seeded);
  });

  it('gives the same figures for any order or repetition of its events', () => {
    const jumbled = sitting.chain(({ events, end }) =>
      fc.tuple(
        fc.constant({ events, end }),
        fc.shuffledSubarray([...events, ...events], { minLength: 2 * events.length }),
      ),
    );
    const property = fc.property(jumbled, ([{ events, end }, shuffled]) => {
      expect(figuresAt(end, shuffled)).toEqual(figuresAt(end, events));
    });
    fc.assert(property, seeded);
  });

  it('ticks on the phone to exactly what the server would say, with working time never falling', () => {
    const property = fc.property(sitting, wait, wait, ({ events, end }, first, second) => {
      const before = figuresAt(end + first, events);
      const after = figuresAt(end + first + second, events);
      fc.pre(after.state === 'in_progress');
      expect(advanceLive(before, Date.parse(after.serverNow))).toEqual(after);
      expect(after.activeSeconds).toBeGreaterThanOrEqual(before.activeSeconds);
    });
    fc.assert(property, seeded);
  });
});

it.each([
  ['We ran—very fast—home.', 5],
  ['We ran — very fast — home.', 5],
  ["Stop ! Who's there ?", 3],
  ['A well-known cafe\u0301 isn’t 10 minutes away', 7],
  ['- … -', 0],
])('counts "%s" as %i words', (text, count) => {
  expect(countWords(text)).toBe(count);
});
