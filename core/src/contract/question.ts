import { z } from 'zod';
import { choiceKey, id, questionKind } from './common';
import { reportQuestion, reportReply } from './report';

/** A question's id is its paper's with a number added, so it can be longer than a course's own ids. */
export const questionParams = z.object({ id: z.string().regex(/^[\w.-]{1,80}$/, 'must be an id from a report') });
export const questionQuery = z.object({ attempt: id });

export const passage = z.object({ id: z.string(), title: z.string(), html: z.string() });

/** A question as a child is shown it. */
export const shownQuestion = z.object({
  kind: questionKind,
  stemHtml: z.string(),
  choices: z.array(z.object({ key: choiceKey, html: z.string() })).describe('Empty for writing.'),
  fillsGap: z.boolean().describe('One of its passages has `<span class="gap" data-gap="its index">`.'),
});

export const questionReply = reportQuestion.omit({ feedback: true }).extend({
  ...reportReply.pick({ childId: true, paperId: true }).shape,
  ...shownQuestion.shape,
  passages: z.array(passage),
  correctKey: choiceKey.nullable(),
  alsoCorrect: z.array(choiceKey),
  explanationHtml: z.string(),
});

export type Passage = z.infer<typeof passage>;
export type ShownQuestion = z.infer<typeof shownQuestion>;
export type Question = z.infer<typeof questionReply>;
