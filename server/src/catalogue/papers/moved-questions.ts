import type { QuestionBody } from '@tracker/core/contract/course';
import { editsOf } from './edits';
import type { PaperText } from './queries';

/** How much of two questions' wording may differ for one to be an edit of the other. */
const MOST_DIFFERENCE = 0.3;

const wordsOf = ({ stemMd, choices }: QuestionBody): Set<string> =>
  new Set(
    [stemMd, ...choices.map(({ textMd }) => textMd)]
      .join(' ')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+|[+×÷=<>]/gu),
  );

/** From 0 for the same words to 1 for none in common. */
function difference(a: ReadonlySet<string>, b: ReadonlySet<string>): number {
  const shared = [...a].filter((word) => b.has(word)).length;
  return 1 - (2 * shared) / (a.size + b.size || 1);
}

/**
 * The questions that stood in another place before an edit, word for word or nearly. Nearly means far more like a
 * question that has left its place than like the one that it replaces, so that rewording a whole paper moves nothing.
 */
export function movedQuestions(before: PaperText, after: PaperText): { index: number; from: number }[] {
  const edits = editsOf(before, after);
  const was = before.questions.map(wordsOf);
  return after.questions.flatMap((question, slot) => {
    if (edits[slot] === 'none') return [];
    const words = wordsOf(question);
    const [nearest] = was
      .flatMap((old, place) => (place === slot || edits[place] === 'none' ? [] : { place, by: difference(words, old) }))
      .sort((a, b) => a.by - b.by);
    if (!nearest) return [];
    const isNear = nearest.by <= MOST_DIFFERENCE && 2 * nearest.by < difference(words, was[slot] ?? new Set());
    return edits[slot] === 'moved' || isNear ? { index: slot + 1, from: nearest.place + 1 } : [];
  });
}
