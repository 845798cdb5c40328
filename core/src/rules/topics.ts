import type { ChoiceKey } from '../contract/common';
import type { TopicMarks } from '../contract/report';
import { fromHundredths, scoreQuestion, toHundredths, type QuestionKey } from './marking';

/** With fewer questions behind it, a topic's percent says little. */
export const LEAST_QUESTIONS = 5;
const WEAKEST_NAMED = 3;

/** Adds up the entries that share a topic, whatever its letter case, and a key. The first of each gives the other fields. */
export function sumTopics<Entry extends TopicMarks>(
  entries: readonly Entry[],
  keyOf: (entry: Entry) => unknown = () => '',
): Entry[] {
  const sums = new Map<string, Entry>();
  for (const entry of entries) {
    const key = `${keyOf(entry)} ${entry.topic.toLowerCase()}`;
    const sum = sums.get(key);
    const added = (field: 'score' | 'maxScore'): number =>
      fromHundredths(toHundredths((sum?.[field] ?? 0) + entry[field]));
    const questionCount = (sum?.questionCount ?? 0) + entry.questionCount;
    sums.set(key, { ...(sum ?? entry), score: added('score'), maxScore: added('maxScore'), questionCount });
  }
  return [...sums.values()];
}

/** A marked attempt's marks by topic. A voided question counts for none. */
export const marksByTopic = (
  questions: readonly (QuestionKey & { topic: string | null })[],
  picks: readonly (ChoiceKey | null)[],
  writingMarks: ReadonlyMap<number, number>,
): TopicMarks[] =>
  sumTopics(
    questions.flatMap((question, slot) => {
      const { topic, voided, marks } = question;
      if (!topic || voided) return [];
      const score = scoreQuestion(question, picks[slot] ?? null, writingMarks.get(slot + 1)) ?? 0;
      return [{ topic, score: fromHundredths(score), maxScore: fromHundredths(marks), questionCount: 1 }];
    }),
  );

/** The three lowest by percent, within their subjects, of those with five questions or more. Full marks are no weakness. */
export const weakestTopics = <Entry extends TopicMarks & { subject: string }>(entries: readonly Entry[]): Entry[] =>
  sumTopics(entries, ({ subject }) => subject)
    .filter(({ questionCount, score, maxScore }) => questionCount >= LEAST_QUESTIONS && score < maxScore)
    .sort((a, b) => a.score / a.maxScore - b.score / b.maxScore || b.questionCount - a.questionCount)
    .slice(0, WEAKEST_NAMED);
