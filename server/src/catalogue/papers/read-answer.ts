import { choiceKey, type ChoiceKey } from '@tracker/core/contract/common';
import { invalid } from '../../platform/http/refusal';
import { quoted } from '../../platform/spreadsheets/faults';

type Choices = Record<ChoiceKey, string>;

const LETTER = /^(?:option |choice )?\(?([a-h])[).]?$/i;
const PLACE = /^(option |choice )?\(?([1-8])[).]?$/i;
const BETWEEN_LETTERS = /(?:[,;/&+]|\bor\b|\band\b|(?<!option|choice)\s)+/i;
const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight'];
const EITHER = new Intl.ListFormat('en-AU', { type: 'disjunction' });

const plain = (text: string): string => text.toLowerCase().replace(/\s+/g, ' ').replace(/\.$/, '');

/** The choices that a number may mean: the one in that place, and any such as "2 cm" of which it may be the value. */
function numbered(answer: string, choices: Choices, keys: readonly ChoiceKey[]): ChoiceKey[] {
  const [, word, place] = PLACE.exec(answer) ?? [];
  const inPlace = keys[Number(place) - 1];
  if (!inPlace) return [];
  const value = new RegExp(`^\\D{0,2}${place}(\\.0+)?(?![\\d.,/:])|^${NUMBER_WORDS[Number(place) - 1]}\\b`, 'i');
  return [inPlace, ...keys.filter((key) => !word && value.test(choices[key]))];
}

/** The right choices, from their letters, or from one's text or number where that can mean no other. */
export function readAnswer(answer: string, choices: Choices): ChoiceKey[] {
  const keys = choiceKey.options.filter((key) => choices[key]);
  const parts = answer.split(BETWEEN_LETTERS).filter(Boolean);
  const letters = parts.flatMap((part) => keys.find((key) => key === LETTER.exec(part)?.[1]?.toUpperCase()) ?? []);
  if (letters.length === 1 && LETTER.test(answer)) return letters;

  const exact = keys.filter((key) => choices[key] === answer);
  const byText = exact.length > 0 ? exact : keys.filter((key) => plain(choices[key]) === plain(answer));
  const meanings = [...new Set([...byText, ...numbered(answer, choices, keys)])].sort().map((key) => [key]);
  if (letters.length > 1 && letters.length === parts.length) meanings.push([...new Set(letters)]);
  const [only, other] = meanings;
  if (!only)
    throw invalid(`Answer must be one of the letters ${keys.join(', ')}${answer && `, not ${quoted(answer)}`}`);
  if (!other) return only;
  const named = EITHER.format(meanings.map((each) => (each.length > 1 ? `each of ${each.join(', ')}` : each.join())));
  throw invalid(`Answer ${quoted(answer)} could mean ${named}. Type the letter, or "Option A or Option B" for two`);
}
