import type { FastifyRequest } from 'fastify';
import { ZodError, type ZodType } from 'zod';
import { Refusal } from '../../../platform/http/refusal';
import type { App } from '../../../platform/http/routes';
import { formState, type FormState } from '../../../platform/html/fields';
import { html, type Content, type Html } from '../../../platform/html/html';
import { FileRefusal, type RowFault } from '../../../platform/spreadsheets/faults';
import { askedOf, DESK, sendDone, sendView, type Asked, type Done, type View } from './layout';
import { button, table } from './pieces';
import { readUpload } from './upload';
import { counted } from './words';

export type Typed = FormState['values'];

export interface DeskForm extends FormState {
  /** A fault that belongs to no one field. */
  fault?: string;
  rowFaults?: RowFault[];
}

export interface FormPage<Subject> {
  urls: string[];
  /** What the page is about. It is read again for the submission. */
  load(asked: Asked): Promise<Subject>;
  values?(subject: Subject): object | undefined;
  draw(subject: Subject, form: DeskForm): View;
  /** A view is a further step, such as a preview. */
  submit(subject: Subject, typed: Typed): Promise<Done | View>;
}

const ROW_FAULTS_SHOWN = 1_000;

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

/** An action's refusal starts with the field that it is about, if there is one. */
function formOfFault(typed: Typed, error: unknown): { status: number; form: DeskForm } {
  if (error instanceof ZodError) return { status: 400, form: formState(typed, error) };
  if (!(error instanceof Refusal)) throw error;
  const { status, message } = error;
  const form = formState(typed);
  if (error instanceof FileRefusal) return { status, form: { ...form, rowFaults: error.faults } };
  const [, name, cause = ''] = /^(\w+): (.*)$/s.exec(message) ?? [];
  if (!name || !(name in typed)) return { status, form: { ...form, fault: message } };
  return { status, form: { ...form, errors: { [name]: cause.replace(/^a /, 'A ') } } };
}

const typedOf = async (request: FastifyRequest): Promise<Typed> =>
  request.isMultipart() ? readUpload(request) : { ...(request.body as object) };

/** Serves a form and takes it back. After a fault it shows again with what was typed. */
export function addForm<Subject>(app: App, page: FormPage<Subject>): void {
  for (const url of page.urls) {
    app.get(url, DESK, async (request, reply) => {
      const subject = await page.load(askedOf(request));
      return sendView(reply, page.draw(subject, formState(page.values?.(subject))));
    });
    app.post(url, DESK, async (request, reply) => {
      const typed = await typedOf(request);
      const subject = await page.load(askedOf(request));
      try {
        const next = await page.submit(subject, typed);
        return 'to' in next ? sendDone(reply, next) : sendView(reply, next);
      } catch (error) {
        const { status, form } = formOfFault(typed, error);
        return sendView(reply.code(status), page.draw(subject, form));
      }
    });
  }
}

function faultsOf({ fault, rowFaults, errors }: DeskForm): Content {
  if (rowFaults) {
    const unshown = rowFaults.length - ROW_FAULTS_SHOWN;
    return html`<p class="callout danger" role="alert">
        Nothing was saved. Correct ${counted(rowFaults.length, 'fault')} in the file, then choose it again.
      </p>
      <div class="faults" tabindex="0" role="region" aria-label="Faults in the file">
        ${table(rowFaults.slice(0, ROW_FAULTS_SHOWN), {
          Row: ({ row }) => row,
          Fault: ({ cause }) => cause.replace(/^./, (first) => first.toUpperCase()),
        })}
        ${unshown > 0 && html`<p>And ${counted(unshown, 'more fault')}.</p>`}
      </div>`;
  }
  const text = fault ?? (Object.keys(errors).length > 0 && 'Nothing was saved. Check what is marked below.');
  return text && html`<p class="callout danger" role="alert">${text}</p>`;
}

export interface FormButtons {
  submit: string;
  cancel: string;
  isDestructive?: boolean;
  hasFiles?: boolean;
  /** The address of the page that asks before removing the record. */
  remove?: string;
}

/** It posts to the address that shows it. */
export const formCard = (form: DeskForm, buttons: FormButtons, ...fields: Content[]): Html =>
  html`<form
    class="card form"
    method="post"
    enctype="${buttons.hasFiles ? 'multipart/form-data' : 'application/x-www-form-urlencoded'}"
    novalidate
  >
    ${faultsOf(form)} ${fields}
    <div class="actions">
      <button class="${buttons.isDestructive && 'destructive'}">${buttons.submit}</button>
      ${button(buttons.cancel, 'Cancel', 'secondary')} ${buttons.remove && button(buttons.remove, 'Remove', 'risky')}
    </div>
  </form>`;

export const hidden = (name: string, value: string): Html =>
  html`<input type="hidden" name="${name}" value="${value}" />`;

/** What a preview's form carried in a hidden field. */
export function carried(typed: unknown): unknown {
  try {
    return JSON.parse(String(typed));
  } catch {
    return undefined;
  }
}

/** Saves what a preview shows. The form carries it, so the server keeps nothing in between. */
export const previewButtons = (submit: string, cancel: string, load: Record<string, unknown>): Html =>
  html`<form class="actions" method="post">
    ${Object.entries(load).map(([name, value]) => hidden(name, JSON.stringify(value)))}
    <button>${submit}</button>
    ${button(cancel, 'Cancel', 'secondary')}
  </form>`;

/** Browsers send a text area's line breaks as CR LF. */
export const typedText = (typed: unknown): string => (typeof typed === 'string' ? typed.replaceAll('\r\n', '\n') : '');
