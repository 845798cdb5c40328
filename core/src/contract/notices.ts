import { z } from 'zod';
import { attemptState, instant } from './common';

export const noticeType = z.enum(['paper_started', 'stalled', 'challenge_deadline', 'challenge_report']);

const notice = z.object({
  id: z.string(),
  type: noticeType,
  childId: z.string(),
  childFirstName: z.string(),
  paperTitle: z.string(),
  attemptId: z.string().nullable(),
  attemptState: attemptState.nullable().describe('The state now, so that no banner is raised for an ended paper.'),
  assignmentId: z.string().nullable(),
  createdAt: instant,
});

export const noticesQuery = z.object({ after: z.coerce.number().int().min(0).optional() });
export const noticesReply = z.object({ serverNow: instant, cursor: z.number(), notifications: z.array(notice) });

export type NoticeType = z.infer<typeof noticeType>;
export type Notice = z.infer<typeof notice>;
export type NoticesReply = z.infer<typeof noticesReply>;
