import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateNickname, holdsName, nicknameKey, wordsForName, wordsInNickname } from './nickname';
import { FIRST_WORDS, SECOND_WORDS } from './nickname-words';

function seededRandom(seed) {
  const draws = fc.sample(fc.noBias(fc.nat({ max: 999_999 })), { seed, numRuns: 997 });
  let turn = 0;
  return () => draws[turn++ % draws.length] / 1_000_000;
}

describe('a nickname holds the first name', () => {
  it.each([
    ['SuperOLIVER99', 'Oliver'],
    ['Chloe Comet', 'Chloé'],
    ['Chloé Comet', 'Chloe'],
    ['soren the swift', 'Søren'],
    ['Captain Duc', 'Đức'],
    ['Mia the Great', 'Mia'],
    ['mia_2016', 'Mia'],
    ['LeoChen', 'Leo'],
    ['superLEO', 'Leo'],
    ['DJLeo', 'Leo'],
    ['LeO', 'Leo'],
    ['ZoéÉclair', 'Zoe'],
    ['Rocket Jane', 'Mary-Jane'],
    ['Flying Yuxi', 'Yu Xi'],
    ['Darcy Dingo', 'D’Arcy'],
    ['Oli\u200Bver', 'Oliver'],
    ['𝐎𝐥𝐢𝐯𝐞𝐫', 'Oliver'],
    ['ΝΙΚΟΣΑΥΡΟΣ', 'Νίκος'],
    ['小明虎', '小明'],
  ])('in %s, for %s', (nickname, firstName) => expect(holdsName(nickname, firstName)).toBe(true));

  it.each([
    ['Miami Dolphin', 'Mia'],
    ['Bold Wombat', 'Bo'],
    ['SnowLeopard', 'Leo'],
    ['MIAMI', 'Mia'],
    ['Dashing Emu', 'Ash'],
    ['Brave Lemur', 'Avel'],
    ['Swift Otter', '42'],
  ])('not in %s, for %s', (nickname, firstName) => expect(holdsName(nickname, firstName)).toBe(false));

  it('whatever surrounds a name of four letters or more, in any case', () => {
    const name = fc.stringMatching(/^[a-zéñüø]{4,12}$/);
    const property = fc.property(name, fc.string(), fc.string(), (firstName, before, after) => {
      expect(holdsName(before + firstName.toUpperCase() + after, firstName)).toBe(true);
    });
    fc.assert(property, { seed: 4 });
  });
});

it.each([
  ['Benjamin’s twin', 'Benjamin', true],
  ['notBENJAMIN2', 'Benjamin', true],
  ['Team Chloe', 'Chloé', true],
  ['Jane Rocket', 'Mary-Jane', true],
  ['Yuxi fan', 'Yu Xi', true],
  ['我是小明的朋友', '小明', true],
  ['Rosella', 'Rose', false],
  ['Dragon’s Den', 'Ava S', false],
  ['Swift Otter', '42', false],
])('finds in %s the classmate %s as a word: %s', (nickname, firstName, isFound) => {
  expect(wordsInNickname(nickname).some((word) => wordsForName(firstName).includes(word))).toBe(isFound);
});

it('counts nicknames as the same whatever their case, accents and spacing', () => {
  expect(nicknameKey('  SWIFT   Wömbat ')).toBe(nicknameKey('swift wombat'));
});

describe('a generated nickname', () => {
  it('is two friendly words that its child may use', () => {
    const property = fc.property(fc.nat(), fc.constantFrom('Otter', 'Star', 'Emu', 'Bright'), (seed, firstName) => {
      const nickname = generateNickname((each) => !holdsName(each, firstName), seededRandom(seed));
      const [first, second, ...rest] = nickname.split(' ');
      expect([FIRST_WORDS.includes(first), SECOND_WORDS.includes(second), rest]).toEqual([true, true, []]);
      expect(holdsName(nickname, firstName)).toBe(false);
    });
    fc.assert(property, { seed: 4, numRuns: 50 });
  });

  it('takes a number once every pair of words is taken', () => {
    expect(generateNickname((each) => each.split(' ').length > 2, seededRandom(1))).toMatch(/^\w+ \w+ \d+$/);
  });
});
