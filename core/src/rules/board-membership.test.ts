import fc from 'fast-check';
import { expect, it } from 'vitest';
import { boardClassIds } from './board-membership';

const END = 100;
const spell = (classId, joinedAt, leftAt = null) => ({ classId, joinedAt, leftAt });

it.each([
  ['joined in the last moment of the term', [spell('a', 99)], false, ['a']],
  ['joined after it, with no marked work', [spell('a', 100)], false, []],
  ['joined after it, with marked work', [spell('a', 100)], true, ['a']],
  ['moved in its last moment', [spell('a', 0, 99), spell('b', 99)], true, ['b']],
  ['moved once it had ended', [spell('a', 0, 100), spell('b', 100)], true, ['a']],
  ['joined after it and later moved', [spell('a', 120, 150), spell('b', 150)], true, ['a']],
  ['left during it', [spell('a', 0, 50)], true, []],
  ['left and came back during it', [spell('a', 0, 50), spell('a', 60)], false, ['a']],
  ['is in two classes', [spell('a', 0), spell('b', 10)], false, ['a', 'b']],
  ['joined two classes after it', [spell('a', 120), spell('b', 120)], true, ['a', 'b']],
])('places a child who %s', (_, spells, hasMarkedWork, classIds) => {
  expect(boardClassIds(spells, END, hasMarkedWork)).toEqual(classIds);
});

it('puts a child who only ever moves on exactly one board of a term with marked work, which later moves keep', () => {
  const moments = fc.uniqueArray(fc.integer({ min: 0, max: 200 }), { minLength: 1, maxLength: 6 });
  const spellsOf = (moves) => moves.map((at, turn) => spell(`class-${turn}`, at, moves[turn + 1]));
  const property = fc.property(moments, (unsorted) => {
    const moves = [...unsorted].sort((a, b) => a - b);
    const boards = boardClassIds(spellsOf(moves), END, true);
    expect(boards).toHaveLength(1);
    expect(boardClassIds(spellsOf([...moves, 300]), END, true)).toEqual(boards);
  });
  fc.assert(property, { seed: 4 });
});
