import { paperBody } from '@tracker/core/contract/course';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildPaper } from './build-paper';

it.each([
  ['oc', 'maths', 35, 40],
  ['selective', 'maths', 35, 40],
  ['oc', 'thinking', 30, 30],
  ['selective', 'thinking', 40, 40],
  ['oc', 'reading', 33, 40],
  ['selective', 'reading', 38, 45],
  ['selective', 'writing', 1, 30],
])('a %s %s trial has %i questions in %i minutes', (track, subject, count, minutes) => {
  const { questions, allowedSeconds } = buildPaper(track, subject, 'trial', 1).body;
  expect([questions.length, allowedSeconds / 60]).toEqual([count, minutes]);
});

it('makes valid papers with no repeated question or choice, and keys spread over the letters', () => {
  const keys = [];
  const [tracks, subjects] = [fc.constantFrom('oc', 'selective'), fc.constantFrom('maths', 'thinking', 'reading')];
  const property = fc.property(tracks, subjects, fc.integer({ min: 1, max: 500 }), (track, subject, number) => {
    const { questions } = paperBody.parse(buildPaper(track, subject, 'trial', number).body);
    expect(new Set(questions.map(({ stemMd }) => stemMd)).size).toBe(questions.length);
    for (const { stemMd, choices, correctKey, topic, explanationMd } of questions) {
      const count = subject === 'maths' ? 5 : stemMd.startsWith('Which sentence belongs') ? 7 : 4;
      expect(new Set(choices.map(({ textMd }) => textMd)).size).toBe(count);
      expect(topic && explanationMd).toBeTruthy();
      keys.push(correctKey);
    }
    expect(JSON.stringify(questions)).not.toMatch(/undefined|NaN|\d\.\d{3}|[ $"]-\d|"> /);
  });
  fc.assert(property, { seed: 2, numRuns: 120 });
  for (const letter of 'ABCD') expect(keys.filter((key) => key === letter).length / keys.length).toBeGreaterThan(0.15);
});

it('explains the very number that each key holds', () => {
  for (let number = 1; number <= 30; number += 1) {
    for (const subject of ['maths', 'thinking']) {
      for (const { choices, correctKey, explanationMd } of buildPaper('selective', subject, 'trial', number).body
        .questions) {
        const figures = choices.find(({ key }) => key === correctKey).textMd.match(/\d+/g) ?? [];
        expect(explanationMd.match(/\d+/g) ?? []).toEqual(expect.arrayContaining(figures));
      }
    }
  }
});
