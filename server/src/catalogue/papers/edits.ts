import type { QuestionBody } from '@tracker/core/contract/course';
import { passagesOf, type PaperText } from './queries';

/** How one question's words differ from those in its place before an edit. */
export type Edit = 'none' | 'stem' | 'choices' | 'moved';

const choicesText = ({ choices }: QuestionBody): string =>
  JSON.stringify(choices.map(({ key, textMd }) => [key, textMd]));

/** A question's passages are part of what it asks. Their ids are not. */
function wordsOf({ questions, passages }: PaperText, numberOf: (text: string) => number): string[] {
  const numbered = passages.map(({ id, title, textMd }) => ({ id, number: numberOf(`${title}\n${textMd}`) }));
  return questions.map((question) =>
    JSON.stringify([
      question.stemMd,
      passagesOf(question, numbered).map(({ number }) => number),
      choicesText(question),
    ]),
  );
}

/** For each question of `after`. `moved` is one that stood, word for word, in a place that now holds another. */
export function editsOf(before: PaperText, after: PaperText): Edit[] {
  const texts = new Map<string, number>();
  const numberOf = (text: string): number => texts.get(text) ?? texts.set(text, texts.size).size - 1;
  const [was, now] = [wordsOf(before, numberOf), wordsOf(after, numberOf)];
  const displaced = new Set(was.filter((words, slot) => words !== now[slot]));
  return after.questions.map((question, slot) => {
    const old = before.questions[slot];
    if (now[slot] === was[slot]) return 'none';
    if (displaced.has(now[slot] ?? '')) return 'moved';
    return old && choicesText(old) === choicesText(question) ? 'stem' : 'choices';
  });
}
