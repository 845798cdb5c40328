import { FIRST_WORDS, SECOND_WORDS } from './nickname-words';

const SHORT_NAME = 4;
const TRIES_BEFORE_NUMBERING = 30;

/** Letters whose accent is part of the shape, which Unicode does not decompose. */
const PLAIN_LETTERS: Record<string, string> = {
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ı: 'i',
  ħ: 'h',
  ð: 'd',
  þ: 'th',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

/** These scripts put no spaces between words, so a short name cannot be looked for as a whole one. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

/** Text without case, accents or extra spaces. Two nicknames with one key count as the same. */
export const nicknameKey = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();

const wordsOf = (text: string): string[] => nicknameKey(text).match(/\p{L}+/gu) ?? [];

/** A name under four letters counts only as a whole word. Each part of a double name counts by itself too. */
export function holdsName(nickname: string, firstName: string): boolean {
  const words = wordsOf(nickname);
  const parts = wordsOf(firstName);
  const fullName = parts.join('');
  const holds = (name: string): boolean =>
    name.length < SHORT_NAME && !UNSPACED.test(name) ? words.includes(name) : words.some((word) => word.includes(name));
  return parts.some(holds) || holds(fullName) || (parts.length > 1 && words.join('').includes(fullName));
}

/** Two friendly words, and a number too once a class is so large that pairs run short. */
export function generateNickname(isUsable: (nickname: string) => boolean, random: () => number): string {
  const pick = (words: string[]): string => words[Math.floor(random() * words.length)] ?? '';
  for (let tries = 0; ; tries += 1) {
    const number = tries < TRIES_BEFORE_NUMBERING ? '' : ` ${2 + Math.floor(random() * 998)}`;
    const nickname = `${pick(FIRST_WORDS)} ${pick(SECOND_WORDS)}${number}`;
    if (isUsable(nickname)) return nickname;
  }
}
