import fc from 'fast-check';
import { expect, it } from 'vitest';
import { analyseQuestion, standingOn } from './question-analysis';

const LETTERS = ['A', 'B', 'C'];
const question = (more?) => ({ kind: 'choice', rightKeys: ['A'], voided: false, marks: 100, ...more });
/** Best first, with no ties; `-` is a blank. */
const ranked = (picks) => [...picks].map((pick, place) => ({ picks: [pick === '-' ? null : pick], standing: -place }));
const rivalOf = (picks, more?) => analyseQuestion(question(more), LETTERS, ranked(picks), 0).rivalKey;
const REST = 'A'.repeat(15);

it('counts a blank as wrong, and any right answer as right', () => {
  expect(analyseQuestion(question({ rightKeys: ['A', 'C'] }), LETTERS, ranked('AAC-BB-'), 0)).toEqual({
    sat: 7,
    correctPercent: 42.9,
    picks: { A: 2, B: 2, C: 1 },
    blank: 2,
    rivalKey: null,
  });
});

it('doubts a key that the top quarter of 20 chose less often than one other letter', () => {
  expect(rivalOf(`BBAC-${REST}`)).toBe('B');
  expect(rivalOf(`BBBBB${REST.slice(1)}`), '19 results').toBeNull();
  expect(rivalOf(`BBAAC${REST}`), 'as often').toBeNull();
  expect(rivalOf(`----A${REST}`), 'a blank is no letter').toBeNull();
  expect(rivalOf(`AAAAA${'B'.repeat(15)}`), 'merely hard').toBeNull();
  expect(rivalOf(`BBAC-${REST}`, { rightKeys: ['A', 'C'] }), 'right answers count together').toBeNull();
  expect(rivalOf(`BBBBB${REST}`, { voided: true })).toBeNull();
});

it('gives the same figures whatever the order of children who tie', () => {
  const answer = fc.record({ picks: fc.tuple(fc.constantFrom(null, ...LETTERS)), standing: fc.nat(3) });
  const analyse = (answers) =>
    analyseQuestion(
      question(),
      LETTERS,
      answers.toSorted((a, b) => b.standing - a.standing),
      0,
    );
  const property = fc.property(fc.array(answer, { minLength: 20, maxLength: 40 }), (answers) => {
    expect(analyse(answers.toReversed())).toEqual(analyse(answers));
  });
  fc.assert(property, { seed: 16, numRuns: 200 });
});

it('ranks by the share of the multiple-choice marks', () => {
  const paper = [question(), question({ marks: 300 }), question({ voided: true }), question({ kind: 'writing' })];
  expect(standingOn(paper)(['B', 'A', 'A', null])).toBe(0.75);
  expect(standingOn(paper.slice(3))([null])).toBe(0);
});
