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

/** Before a capital that follows a small letter ("LeoChen"), or that starts a word after initials ("DJLeo"). */
const CAPITAL_START = /(?<=\p{Ll}\p{M}*)(?=\p{Lu})|(?<=\p{Lu}\p{M}*)(?=\p{Lu}\p{M}*\p{Ll})/gu;

/** Its words both as spaced and as capitals divide them, so that neither "LeO" nor "LeoChen" hides Leo. */
const readingsOf = (nickname: string): string[] => [
  ...wordsOf(nickname),
  ...wordsOf(nickname.normalize('NFKD').replace(CAPITAL_START, ' ')),
];

/** A name under four letters counts only as a whole word. Each part of a double name counts by itself too. */
export function holdsName(nickname: string, firstName: string): boolean {
  const words = readingsOf(nickname);
  const parts = wordsOf(firstName);
  const fullName = parts.join('');
  const holds = (name: string): boolean =>
    name.length < SHORT_NAME && !UNSPACED.test(name) ? words.includes(name) : words.some((word) => word.includes(name));
  return parts.some(holds) || holds(fullName) || (parts.length > 1 && wordsOf(nickname).join('').includes(fullName));
}

/** The words that stand for a first name. An initial is not one, or "Ava S" would rule out every "’s". */
export function wordsForName(firstName: string): string[] {
  const parts = wordsOf(firstName);
  return [...parts, parts.join('')].filter((word) => word.length > 1);
}

/** Every run of neighbouring letters. */
const piecesOf = ([...letters]: string): string[] =>
  letters.flatMap((_, start) =>
    letters.slice(start).map((__, more) => letters.slice(start, start + more + 1).join('')),
  );

/** The words in which a classmate's name could show. It does if one of them is among its `wordsForName`. */
export const wordsInNickname = (nickname: string): string[] =>
  readingsOf(nickname).flatMap((word) => (UNSPACED.test(word) ? piecesOf(word) : word));

/** Two friendly words, and a number too once a class is so large that pairs run short. */
export function generateNickname(isUsable: (nickname: string) => boolean, random: () => number): string {
  const pick = (words: string[]): string => words[Math.floor(random() * words.length)] ?? '';
  for (let tries = 0; ; tries += 1) {
    const number = tries < TRIES_BEFORE_NUMBERING ? '' : ` ${2 + Math.floor(random() * 998)}`;
    const nickname = `${pick(FIRST_WORDS)} ${pick(SECOND_WORDS)}${number}`;
    if (isUsable(nickname)) return nickname;
  }
}
