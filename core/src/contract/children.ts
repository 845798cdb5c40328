import { z } from 'zod';
import { track, yearLevel } from './common';

export const child = z.object({ id: z.string(), firstName: z.string(), nickname: z.string(), yearLevel, track });

export const childrenReply = z.object({
  children: z.array(child.extend({ outstanding: z.number().describe('Homework that is still to be done.') })),
});

export const linkBody = z.object({
  code: z
    .string()
    .max(64, 'A link code has 8 characters')
    .overwrite((code) => code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
    .regex(/^[A-Z2-9]{8}$/, 'A link code has 8 characters: A–Z and 2–9'),
});
export const linkReply = z.object({ child });

export type Child = z.infer<typeof child>;
export type ChildrenReply = z.infer<typeof childrenReply>;
export type LinkBody = z.infer<typeof linkBody>;
export type LinkReply = z.infer<typeof linkReply>;
