import { z } from 'zod';
import { choiceKey, id } from './common';
import { reportQuestion, reportReply } from './report';

/** A question's id is its paper's with a number added, so it can be longer than a course's own ids. */
export const questionParams = z.object({ id: z.string().regex(/^[\w.-]{1,80}$/, 'must be an id from a report') });
export const questionQuery = z.object({ attempt: id });

export const questionReply = reportQuestion.omit({ feedback: true }).extend({
  ...reportReply.pick({ childId: true, paperId: true }).shape,
  stemHtml: z.string(),
  choices: z.array(z.object({ key: choiceKey, html: z.string() })),
  correctKey: choiceKey.nullable(),
  explanationHtml: z.string(),
});

export type Question = z.infer<typeof questionReply>;
