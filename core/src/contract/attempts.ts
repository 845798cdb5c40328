import { z } from 'zod';
import { capped, choiceKey, id, instantInput, storableText, text } from './common';
import { LIMITS } from './limits';

export const attemptBody = z.object({ childId: id, paperId: id, assignmentId: id.nullish(), startedAt: instantInput });

const eventType = z.enum(['question_view', 'answer', 'flag', 'active', 'idle', 'submit']);
const questionIndex = z.int().min(1).max(LIMITS.questionsPerPaper);

const eventBody = z
  .object({
    seq: z.int32().min(1),
    at: instantInput,
    type: eventType,
    questionIndex: questionIndex.nullish(),
    chosenKey: choiceKey.nullish(),
    writtenText: capped(storableText(), LIMITS.writingCharacters, 'characters').nullish(),
    flagged: z.boolean().nullish(),
  })
  .superRefine((event, context) => {
    const require = (field: string): void =>
      context.addIssue({ code: 'custom', path: [field], message: `is needed for "${event.type}"` });
    if (['question_view', 'answer', 'flag'].includes(event.type) && !event.questionIndex) require('questionIndex');
    if (event.type === 'answer' && event.chosenKey === undefined && event.writtenText === undefined) {
      require('chosenKey or writtenText');
    }
    if (event.type === 'flag' && typeof event.flagged !== 'boolean') require('flagged');
  });

export const eventsBody = z.object({
  events: capped(z.array(eventBody), LIMITS.eventsPerCall, 'events'),
  page: id.optional().describe('Names one open student page, whose own events then do not end its held pulse.'),
});
export const attemptReply = z.object({
  lastSeq: z.number(),
  submitted: z.boolean(),
  takesLateAnswers: z
    .boolean()
    .describe('Handed in at its cut-off. Events that were held back are still taken, until a `submit`.'),
});

export const writingMark = z.object({
  questionIndex,
  score: z.number().min(0).multipleOf(0.01),
  feedbackMd: text(20_000),
});
export const marksBody = z.object({
  marks: capped(z.array(writingMark).min(1), LIMITS.questionsPerPaper, 'marks'),
});

export type AttemptBody = z.infer<typeof attemptBody>;
export type EventType = z.infer<typeof eventType>;
export type EventBody = z.infer<typeof eventBody>;
export type AttemptReply = z.infer<typeof attemptReply>;
export type MarksBody = z.infer<typeof marksBody>;
