import { z } from 'zod';
import { attemptState, instant, waitSeconds } from './common';

export const noticeType = z.enum([
  'paper_started',
  'stalled',
  'challenge_deadline',
  'challenge_report',
  'result_ready',
]);

const notice = z.object({
  id: z.string(),
  type: noticeType,
  childId: z.string(),
  childFirstName: z.string(),
  paperTitle: z.string(),
  trial: z.object({ id: z.string(), title: z.string() }).nullable().describe('Set when it tells of a whole trial.'),
  attemptId: z.string().nullable(),
  attemptState: attemptState.nullable().describe('The state now.'),
  assignmentId: z.string().nullable(),
  createdAt: instant,
  isCurrent: z
    .boolean()
    .describe('False once its paper has ended, its stall is over or its challenge is in or closed.'),
  unheardSince: instant.nullable().describe("The student page's last call, while contact with it is lost."),
});

const childStamps = z.object({
  childId: z.string(),
  sittings: z.string().describe('Changes with anything in the papers that the child is sitting.'),
  records: z
    .string()
    .describe("Changes with the child's details, classes, work or marks, and when a paper starts or ends."),
  details: z.string().describe("Changes with the child's first name, nickname, year or track."),
});

export const noticesQuery = z.object({
  after: z.coerce.number().int().min(0).optional(),
  wait: waitSeconds.describe('Seconds to hold the poll until there is a notice, or a stamp changes.'),
  seen: z
    .string()
    .max(64)
    .optional()
    .describe("The last reply's `stamp`, so that no change between two polls is missed."),
  sittings: z
    .stringbool()
    .default(true)
    .describe('If false, the poll stays held while only a `sittings` stamp changes.'),
  visible: z
    .stringbool()
    .optional()
    .describe(
      'Whether the app is on the screen. If true, the notices up to `after` are not mailed; if left out, nor are those in the reply.',
    ),
});

export const noticesReply = z.object({
  serverNow: instant,
  cursor: z.number(),
  notifications: z.array(notice),
  stamp: z.string().describe('Stands for all of `children`.'),
  children: z.array(childStamps).describe('One for each linked child. What has a new stamp should be fetched again.'),
});

export type NoticeType = z.infer<typeof noticeType>;
export type Notice = z.infer<typeof notice>;
export type ChildStamps = z.infer<typeof childStamps>;
export type NoticesQuery = z.infer<typeof noticesQuery>;
export type NoticesReply = z.infer<typeof noticesReply>;
