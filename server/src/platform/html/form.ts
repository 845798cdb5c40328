import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { ZodError, type ZodType } from 'zod';
import { Refusal } from '../http/refusal';
import type { App } from '../http/routes';

export type Typed = Record<string, unknown>;

/** What was typed into a form, and what is wrong with it. */
export interface FormState {
  values: Typed;
  /** By field name. */
  errors: Record<string, string>;
  /** A refusal that belongs to none of the form's fields. */
  fault?: Refusal;
}

/** A page's own part of its address, with anything repeated or unprintable left out. */
export interface Asked {
  params: Partial<Record<string, string>>;
  query: Partial<Record<string, string>>;
}

/** What the forms of one place share: who may use them, and how their pages are sent. */
export interface Frame<Page, Given = Asked> {
  showing: RouteShorthandOptions;
  taking: RouteShorthandOptions;
  send(reply: FastifyReply, page: Page): FastifyReply;
  /** What a form's loader is given. */
  askedOf(request: FastifyRequest): Given;
  /** What was typed earlier, to show in place of the form's first values. */
  kept?(request: FastifyRequest): Typed | undefined;
  /** For a frame whose forms may hold files. */
  read?(request: FastifyRequest): Promise<Typed>;
}

export interface Form<Subject, Page, Given = Asked> {
  urls: string[];
  /** What the page is about. It is read again for the submission. */
  load(asked: Given): Promise<Subject>;
  values?(subject: Subject): object | undefined;
  draw(subject: Subject, form: FormState): Page;
  /** Returns the page that follows. A refusal or a `ZodError` shows the form again with what was typed. */
  submit(subject: Subject, typed: Typed, reply: FastifyReply): Promise<Page>;
}

const plainStrings = (values: unknown): Asked['query'] =>
  Object.fromEntries(
    Object.entries(values as object).filter(([, value]) => typeof value === 'string' && !value.includes('\0')),
  );

export const askedOf = ({ params, query }: FastifyRequest): Asked => ({
  params: plainStrings(params),
  query: plainStrings(query),
});

export const formState = (typed: unknown): FormState => ({ values: { ...(typed as object) }, errors: {} });

/** Parses with a contract's schema. Where that has no wording of its own, the field was left blank or mistyped. */
export const parseTyped = <Body>(schema: ZodType<Body>, typed: unknown, wording: Record<string, string> = {}): Body => {
  const parsed = schema.safeParse(typed, { error: () => 'must be filled in' });
  if (parsed.success) return parsed.data;
  throw new ZodError(
    parsed.error.issues.map((issue) => ({ ...issue, message: wording[String(issue.path[0])] ?? issue.message })),
  );
};

export const CHOOSE = 'must be chosen';
export const A_DAY = 'must be a real day';

/** A blank is not zero. */
export const typedNumber = (typed: unknown): number => (String(typed ?? '').trim() === '' ? NaN : Number(typed));

/** Browsers send a text area's line breaks as CR LF. */
export const typedText = (typed: unknown): string => (typeof typed === 'string' ? typed.replaceAll('\r\n', '\n') : '');

export function faultyForm(reply: FastifyReply, values: Typed, error: unknown): FormState {
  if (error instanceof ZodError) {
    reply.code(400);
    // Reversed, so that each field keeps its first fault.
    return {
      values,
      errors: Object.fromEntries(error.issues.toReversed().map(({ path, message }) => [path[0], message])),
    };
  }
  if (!(error instanceof Refusal)) throw error;
  const { status, field, reason, retryAfterSeconds } = error;
  reply.code(status);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return field && field in values ? { values, errors: { [field]: reason } } : { values, errors: {}, fault: error };
}

/** Serves a form and takes it back. Showing it changes nothing, since mail scanners open links. */
export function serveForm<Subject, Page, Given>(
  app: App,
  frame: Frame<Page, Given>,
  form: Form<Subject, Page, Given>,
): void {
  for (const url of form.urls) {
    app.get(url, frame.showing, async (request, reply) => {
      const subject = await form.load(frame.askedOf(request));
      return frame.send(reply, form.draw(subject, formState(frame.kept?.(request) ?? form.values?.(subject))));
    });
    app.post(url, frame.taking, async (request, reply) => {
      const typed = (await frame.read?.(request)) ?? { ...(request.body as object) };
      const subject = await form.load(frame.askedOf(request));
      const next = await form
        .submit(subject, typed, reply)
        .catch((error) => form.draw(subject, faultyForm(reply, typed, error)));
      return frame.send(reply, next);
    });
  }
}
