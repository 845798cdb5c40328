import fc from 'fast-check';
import { expect, it } from 'vitest';
import { combinedOf, compareSittings, fieldOf } from './bands';

const BANDS = ['top_10', 'next_15', 'next_25', 'lower_50'];
const descending = (count) => Array.from({ length: count }, (_, slot) => 1000 - slot * 10);
const sat = (tenths, satBefore = false) => ({ tenths, satBefore });

it('gives 2, 3, 5 and 10 of 20 distinct results the four bands', () => {
  const results = descending(20);
  expect(results.map(fieldOf(results).bandOf)).toEqual(
    [2, 3, 5, 10].flatMap((count, slot) => Array(count).fill(BANDS[slot])),
  );
});

it('counts only strictly higher results, so that equals share the better band', () => {
  expect(fieldOf(Array(20).fill(400)).bandOf(400)).toBe('top_10');
});

it('has no band or median under 20 results', () => {
  const { sat, median, bandOf } = fieldOf(descending(19));
  expect([sat, median, bandOf(1000)]).toEqual([19, null, null]);
});

it('takes the middle result, or half way between the middle two, rounded up', () => {
  expect(fieldOf(descending(21)).median).toBe(900);
  expect(fieldOf([...Array(10).fill(500), ...Array(10).fill(505)]).median).toBe(503);
});

it('never gives a higher result a lower band, nor the lower half one that is above the median', () => {
  const property = fc.property(fc.array(fc.nat(1000), { minLength: 20, maxLength: 60 }), (results) => {
    const { median, bandOf } = fieldOf(results);
    const places = results.toSorted((a, b) => b - a).map((result) => BANDS.indexOf(bandOf(result)));
    expect(places).toEqual(places.toSorted());
    expect(results.filter((result) => bandOf(result) === 'lower_50' && result >= median)).toEqual([]);
  });
  fc.assert(property, { seed: 14 });
});

it('combines the papers equally, half up, and only once all are marked', () => {
  expect(combinedOf([sat(842), sat(700), sat(0), sat(1000)])).toBe(636);
  expect([combinedOf([sat(842), sat(null)]), combinedOf([sat(842), undefined])]).toEqual([null, null]);
});

it('compares each paper among those who have it, leaving out anyone who had sat one before', () => {
  const first = { whole: sat(800), half: sat(600), waiting: sat(500), seen: sat(1000, true) };
  const second = { whole: sat(600), waiting: sat(null), seen: sat(900) };
  const { papers, combined, ranked, awaiting } = compareSittings(
    [first, second].map((each) => new Map(Object.entries(each))),
  );
  expect([papers.map((field) => field.sat), combined.sat, [...ranked], awaiting]).toEqual([
    [3, 1],
    1,
    [['whole', 700]],
    1,
  ]);
});
