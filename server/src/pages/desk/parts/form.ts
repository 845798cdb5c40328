import { counted } from '@tracker/core/rules/counted';
import { hidden } from '../../../platform/html/fields';
import { serveForm, type Form, type FormState, type Frame } from '../../../platform/html/form';
import { html, type Content, type Html } from '../../../platform/html/html';
import type { App } from '../../../platform/http/routes';
import { FileRefusal } from '../../../platform/spreadsheets/faults';
import { deskRoute, type DeskAsked, type Roles } from '../staff-access';
import { deskAskedOf, sendDone, sendView, type Done, type View } from './layout';
import { button, table } from './pieces';
import { seenField, StalePage, staleNotice } from './stale';
import { readUpload } from './upload';

const ROW_FAULTS_SHOWN = 1_000;

const frameFor = (roles?: Roles): Frame<View | Done, DeskAsked> => ({
  showing: deskRoute(roles),
  taking: deskRoute(roles),
  askedOf: deskAskedOf,
  kept: ({ keptForm }) => keptForm,
  send: (reply, page) => ('to' in page ? sendDone(reply, page) : sendView(reply, page)),
  read: async (request) => (request.isMultipart() ? readUpload(request) : { ...(request.body as object) }),
});

/** A submission leads elsewhere, or to a further step such as a preview. */
export const addForm = <Subject>(app: App, form: Form<Subject, View | Done, DeskAsked> & { roles?: Roles }): void =>
  serveForm(app, frameFor(form.roles), form);

export function faultsOf({ fault, errors }: FormState): Content {
  if (fault instanceof StalePage) return staleNotice(fault);
  if (fault instanceof FileRefusal) {
    const rowFaults = fault.faults;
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
  const text = fault?.message ?? (Object.keys(errors).length > 0 && 'Nothing was saved. Check what is marked below.');
  return text && html`<p class="callout danger" role="alert">${text}</p>`;
}

export interface FormButtons {
  submit: string;
  cancel: string;
  /** Cancel posts to its address, for a page that holds something until it is left. */
  cancelPosts?: boolean;
  isDestructive?: boolean;
  hasFiles?: boolean;
  /** The address of the page that asks before removing the record. */
  remove?: string;
}

/** It posts to the address that shows it. */
export const formCard = (form: FormState, buttons: FormButtons, ...fields: Content[]): Html =>
  html`<form
    class="card form"
    method="post"
    enctype="${buttons.hasFiles ? 'multipart/form-data' : 'application/x-www-form-urlencoded'}"
    novalidate
  >
    ${faultsOf(form)} ${seenField(form)} ${fields}
    <div class="actions">
      <button class="${buttons.isDestructive && 'destructive'}">
        ${form.fault instanceof StalePage ? 'Save mine instead' : buttons.submit}
      </button>
      ${buttons.cancelPosts ? html`<button class="secondary" formaction="${buttons.cancel}">Cancel</button>` : button(buttons.cancel, 'Cancel', 'secondary')}
      ${buttons.remove && button(buttons.remove, 'Remove', 'risky')}
    </div>
  </form>`;

/** In Base64, since escaping the quotation marks in megabytes of JSON, and undoing that, would hold up the server. */
export const carry = (name: string, value: unknown): Content =>
  hidden(name, Buffer.from(JSON.stringify(value)).toString('base64url'));

/** What a preview's form was given to `carry`. */
export function carried(typed: unknown): unknown {
  try {
    return JSON.parse(String(Buffer.from(String(typed), 'base64url')));
  } catch {
    return undefined;
  }
}

/** Saves what a preview shows. The form carries it, so the server keeps nothing in between. */
export const previewButtons = (submit: string, cancel: string, load: Record<string, unknown>): Html =>
  html`<form class="actions" method="post">
    ${Object.entries(load).map(([name, value]) => carry(name, value))}
    <button>${submit}</button>
    ${button(cancel, 'Cancel', 'secondary')}
  </form>`;
