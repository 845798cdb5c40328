import { z } from 'zod';
import { LIMITS } from './limits';

/** Clients drop "." and ".." from an address, so a record with such an id could never be opened. */
export const id = z
  .string()
  .regex(/^(?!\.\.?$)[\w.-]{1,64}$/, 'must be 1 to 64 letters, digits, "-", "_" or ".", other than "." and ".."');
export const idParams = z.object({ id });

const inOurEra = (value: string): boolean => value >= '2000' && value < '2200';
const ERA = 'must be in the years 2000 to 2199';

/** An instant or a day in a reply. Requests use `instantInput` and `dayInput`. */
export const instant = z.string().meta({ format: 'date-time' });
export const day = z.string().meta({ format: 'date' });
export const instantInput = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 time with an offset, like 2027-03-10T16:00:00+11:00' })
  .refine(inOurEra, ERA);
export const dayInput = z.iso.date('must be a real day, written YYYY-MM-DD').refine(inOurEra, ERA);

/** Text that both database engines store unchanged: no NUL, and no half of a surrogate pair. */
export const storableText = (): z.ZodString =>
  z
    .string()
    .refine((value) => !value.includes('\0'), 'must not hold a NUL character')
    .overwrite((value) => value.replace(/[\uD800-\uDFFF]/gu, '\uFFFD'));

export const text = (max: number): z.ZodString => storableText().max(max, `must be at most ${max} characters`);
export const label = (max: number): z.ZodString => text(max).trim().min(1, 'must not be empty');

/** Refuses a long list or text before any of it is examined. The server answers such an issue with 413. */
export function capped<Schema extends z.ZodType>(
  schema: Schema,
  max: number,
  unit: string,
): z.ZodType<z.output<Schema>, z.input<Schema>> {
  return z.preprocess(
    (value: z.input<Schema>, context) => {
      if ((Array.isArray(value) || typeof value === 'string') && value.length > max) {
        context.addIssue({ code: 'custom', message: `must hold at most ${max} ${unit}`, params: { tooLarge: true } });
      }
      return value;
    },
    schema.describe(`At most ${max} ${unit}.`),
  );
}

export const subject = z.enum(['reading', 'maths', 'thinking', 'writing']);
export const track = z.enum(['oc', 'selective']);
export const yearLevel = z.literal([3, 4, 5, 6]);
export const paperKind = z.enum(['trial', 'homework', 'challenge']);
export const assignmentType = z.enum(['new', 'revision']);
export const choiceKey = z.enum(['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H']);
export const questionKind = z.enum(['choice', 'writing']);
export const attemptState = z.enum(['in_progress', 'submitted', 'marking', 'marked', 'abandoned']);

/** How long the server may hold a poll that has no news. */
export const waitSeconds = z.coerce.number().min(0).max(LIMITS.waitSeconds).default(0);

export const empty = z.object({});
export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export type Subject = z.infer<typeof subject>;
export type Track = z.infer<typeof track>;
export type YearLevel = z.infer<typeof yearLevel>;
export type PaperKind = z.infer<typeof paperKind>;
export type AssignmentType = z.infer<typeof assignmentType>;
export type ChoiceKey = z.infer<typeof choiceKey>;
export type QuestionKind = z.infer<typeof questionKind>;
export type AttemptState = z.infer<typeof attemptState>;
export type ErrorReply = z.infer<typeof errorReply>;
