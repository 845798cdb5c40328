import { foldEvents, startActivity } from '@tracker/core/rules/activity';
import { liveFigures } from '@tracker/core/rules/live';
import { iso } from '@tracker/core/rules/time';

export const START = Date.parse('2027-03-10T05:00:00Z');

const PAPER = { title: 'Sample trial', subject: 'maths', questionCount: 30, allowedSeconds: 2400 };

export const view = (second, questionIndex) => ({ second, type: 'question_view', questionIndex });
export const answer = (second, questionIndex) => ({ second, type: 'answer', questionIndex, chosenKey: 'A' });

/** The live reply that the server's own rules give for these events at `now`. */
export function liveReply(
  events,
  { now = Date.now(), state = 'in_progress', paper = {}, typical = [], cutOffAt = null, ...fields } = {},
) {
  const whole = { ...PAPER, ...paper };
  const numbered = events.map(({ second, ...event }, slot) => ({
    ...{ seq: slot + 1, at: START + second * 1000, questionIndex: null, chosenKey: null, words: 0, flagged: 0 },
    ...event,
  }));
  const activity = foldEvents(startActivity(START, whole.questionCount), numbered);
  return {
    ...{ revision: events.length, childId: 'mia', startedAt: iso(START), reminders: [], nextReminderAt: null },
    ...{ contact: 'unknown', heardAt: null, trial: null, trialProgress: null },
    ...liveFigures(activity, { writingIndexes: [], sections: [], ...whole }, state, now, typical, cutOffAt),
    ...fields,
  };
}
