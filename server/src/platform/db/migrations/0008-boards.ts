import { groupBy } from '../../group-by';
import type { Migration } from '../migration';

// The nickname rules here are copies, as they stood at this format, so that this step never changes when the rules do.

interface Pupil {
  id: string;
  firstName: string;
  nickname: string;
}

const PLAIN_LETTERS = new Map(
  Object.entries({ đ: 'd', ł: 'l', ø: 'o', ı: 'i', ħ: 'h', ð: 'd', þ: 'th', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' }),
);
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;
const CAPITAL_START = /(?<=\p{Ll}\p{M}*)(?=\p{Lu})|(?<=\p{Lu}\p{M}*)(?=\p{Lu}\p{M}*\p{Ll})/gu;

const FIRST_WORDS = 'Agile Breezy Cheery Cosmic Daring Gallant Jolly Lively Nimble Plucky Snappy Zesty'.split(' ');
const SECOND_WORDS = 'Bilby Brolga Dingo Echidna Gecko Goanna Numbat Osprey Possum Quoll Wallaby'.split(' ');

const keyOf = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS.get(letter) ?? letter)
    .replace(/\s+/g, ' ')
    .trim();

const wordsOf = (text: string): string[] => keyOf(text).match(/\p{L}+/gu) ?? [];

/** Each part of a double name, and the whole. */
const namesOf = ({ firstName }: Pupil): string[] => [...wordsOf(firstName), wordsOf(firstName).join('')];

function holdsRealName(nickname: string, pupil: Pupil, classNames: readonly string[]): boolean {
  const words = [...wordsOf(nickname), ...wordsOf(nickname.normalize('NFKD').replace(CAPITAL_START, ' '))];
  const isWithin = (name: string): boolean => words.some((word) => word.includes(name));
  const isWord = (name: string): boolean => (UNSPACED.test(name) ? isWithin(name) : words.includes(name));
  return namesOf(pupil).some((name) => (name.length < 4 ? isWord(name) : isWithin(name))) || classNames.some(isWord);
}

/** The lists' lengths share no factor, so every pair comes up before the first is repeated, with a number. */
function pairAt(turn: number): string {
  const round = Math.floor(turn / (FIRST_WORDS.length * SECOND_WORDS.length));
  const pair = `${FIRST_WORDS[turn % FIRST_WORDS.length]} ${SECOND_WORDS[turn % SECOND_WORDS.length]}`;
  return round === 0 ? pair : `${pair} ${round + 1}`;
}

const replaceRealNames: Migration = async ({ db, rewrite }) => {
  const members = (await db
    .selectFrom('memberships')
    .innerJoin('children', 'children.id', 'memberships.childId')
    .select(['id', 'firstName', 'nickname', 'classId'])
    .execute()) as (Pupil & { classId: string })[];
  const spellsOf = groupBy(members, ({ id }) => id);
  const namesIn = new Map<string, string[]>();
  for (const [classId, pupils] of groupBy(members, (member) => member.classId)) {
    namesIn.set(classId, [...new Set(pupils.flatMap(namesOf).filter((name) => name.length > 1))]);
  }
  const taken = new Set(members.map(({ nickname }) => keyOf(nickname)));
  let turn = 0;
  await rewrite<Pupil>('children', ['id'], (pupil) => {
    const classNames = (spellsOf.get(pupil.id) ?? []).flatMap(({ classId }) => namesIn.get(classId) ?? []);
    if (!holdsRealName(pupil.nickname, pupil, classNames)) return undefined;
    let nickname = pairAt(turn++);
    while (taken.has(keyOf(nickname)) || holdsRealName(nickname, pupil, classNames)) nickname = pairAt(turn++);
    return { nickname, formerNickname: pupil.nickname, isRenameUnseen: 1 };
  });
};

export const boards: Migration = async (changes) => {
  await changes.run(
    `alter table papers add "marksStamp" text not null default ''`,
    `alter table classes add "membersStamp" text not null default ''`,
    'alter table children add "formerNickname" text',
    'alter table children add "isRenameUnseen" integer not null default 0',
    `create index attempts_by_trial_paper on attempts (
      "trialId", "paperId", "submittedAt", "childId", score, "outOf", "isFirst", id)
      where "trialId" is not null and "submittedAt" is not null`,
  );
  await replaceRealNames(changes);
};
