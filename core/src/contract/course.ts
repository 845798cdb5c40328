import { z } from 'zod';
import {
  assignmentType,
  capped,
  choiceKey,
  dayInput,
  id,
  instant,
  instantInput,
  label,
  paperKind,
  subject,
  text,
  track,
  yearLevel,
} from './common';
import { LIMITS } from './limits';

export const termBody = z
  .object({ label: label(80), startsOn: dayInput, endsOn: dayInput })
  .refine((term) => term.startsOn <= term.endsOn, { path: ['endsOn'], error: 'must not be before the first day' })
  .refine((term) => !(Date.parse(term.endsOn) - Date.parse(term.startsOn) > 366 * 86_400_000), {
    path: ['endsOn'],
    error: 'must be within a year of the first day',
  });

export const courseBody = z.object({ name: label(120), track });
export const classBody = z.object({ name: label(120), courseId: id });

export const childBody = z.object({
  firstName: label(80),
  nickname: text(40).trim().nullish(),
  yearLevel,
  track,
  classIds: capped(z.array(id), 50, 'classes'),
});

/** A first line's indent is kept where there are other lines for it to stand against. */
const typedLines = (max: number): z.ZodString =>
  text(max).overwrite((value) => (value.trim().includes('\n') ? value.trimEnd().replace(/^\s*\n/, '') : value.trim()));

export const passageBody = z.object({
  id,
  title: text(200).trim(),
  textMd: typedLines(50_000).min(1, 'must not be empty').describe('`[[7]]` is the gap that question 7 fills.'),
});

/** What a question is marked by, which can be corrected after it has been sat. */
const keyFields = {
  correctKey: choiceKey.nullable(),
  alsoCorrect: capped(z.array(choiceKey), choiceKey.options.length, 'letters').optional(),
  voided: z.boolean().optional().describe('Left out of the score and of the maximum.'),
  explanationMd: text(50_000),
};

export const questionBody = z
  .object({
    stemMd: typedLines(50_000).describe('May be empty for a question that fills a gap.'),
    choices: capped(z.array(z.object({ key: choiceKey, textMd: label(5_000) })), choiceKey.options.length, 'choices'),
    ...keyFields,
    marks: z.int().min(1).max(1_000),
    passageIds: capped(z.array(id), LIMITS.passagesPerQuestion, 'passages').optional(),
    topic: text(80).trim().nullish(),
  })
  .superRefine(({ stemMd, choices, correctKey, alsoCorrect = [], passageIds = [] }, context) => {
    const keys = choices.map((choice) => choice.key);
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (!stemMd && passageIds.length === 0) refuse('stemMd', 'must not be empty');
    if (new Set(keys).size < keys.length) refuse('choices', 'must not repeat a letter');
    if (keys.length === 1) refuse('choices', 'must be two or more, or none for writing');
    if (correctKey === null ? keys.length > 0 : !keys.includes(correctKey)) {
      refuse('correctKey', 'must be the letter of one of the choices, or empty for writing');
    }
    if (alsoCorrect.some((key) => !keys.includes(key))) refuse('alsoCorrect', 'must be letters of the choices');
    if (new Set(passageIds).size < passageIds.length) refuse('passageIds', 'must not repeat a passage');
  });

export const paperBody = z.object({
  courseId: id,
  title: label(200),
  subject,
  kind: paperKind,
  allowedSeconds: z.int().min(1).max(86_400),
  passPercent: z.int().min(0).max(100).default(50),
  passages: capped(z.array(passageBody), LIMITS.passagesPerPaper, 'passages').optional(),
  questions: capped(z.array(questionBody).min(1), LIMITS.questionsPerPaper, 'questions'),
});

export const assignmentBody = z
  .object({
    paperId: id,
    classId: id,
    dueDate: dayInput,
    type: assignmentType,
    opensAt: instantInput.nullish(),
    closesAt: instantInput.nullish(),
  })
  .refine(({ opensAt, closesAt }) => !opensAt || !closesAt || Date.parse(opensAt) < Date.parse(closesAt), {
    path: ['closesAt'],
    error: 'must be after the opening time',
  });

export const linkCodeReply = z.object({ code: z.string(), expiresAt: instant });
export const studentLinkReply = z.object({ url: z.string() });

export const deletionRequestsReply = z.object({
  requests: z.array(
    z.object({
      id: z.string(),
      email: z.string().nullable(),
      requestedAt: instant,
      status: z.enum(['pending', 'done']),
    }),
  ),
});

export type TermBody = z.infer<typeof termBody>;
export type CourseBody = z.infer<typeof courseBody>;
export type ClassBody = z.infer<typeof classBody>;
export type ChildBody = z.infer<typeof childBody>;
export type QuestionBody = z.infer<typeof questionBody>;
export type PassageBody = z.infer<typeof passageBody>;
export type KeyBody = Pick<QuestionBody, keyof typeof keyFields>;
export type PaperBody = z.infer<typeof paperBody>;
export type AssignmentBody = z.infer<typeof assignmentBody>;
export type LinkCodeReply = z.infer<typeof linkCodeReply>;
export type DeletionRequestsReply = z.infer<typeof deletionRequestsReply>;
