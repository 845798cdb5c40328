import { hash } from 'node:crypto';
import { counted } from '@tracker/core/rules/counted';
import { hidden } from '../../../platform/html/fields';
import type { FormState, Typed } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import { Refusal } from '../../../platform/http/refusal';
import { points } from './pieces';

/** One thing about a record that a page relies on. */
export interface Fact {
  /** What to tell someone whose page did not know it. */
  says: string;
  /** Whatever of it the sentence leaves out. */
  detail?: unknown;
}

const CHANGES_SHOWN = 20;

const digestOf = ({ says, detail }: Fact): string =>
  hash('sha256', JSON.stringify([says, detail]), 'base64url').slice(0, 10);
const digestsOf = (facts: readonly Fact[]): string => facts.map(digestOf).join(' ');

/** Among a form's first values. The page carries what it has seen, so the server keeps nothing in between. */
export const seenValues = (facts: readonly Fact[]): Typed => ({ seen: digestsOf(facts) });

export class StalePage extends Refusal {
  constructor(
    readonly changes: readonly string[],
    /** The page that tells of the changes has seen them, so its save goes through. */
    readonly seen: string,
  ) {
    super(409, 'stale_page', 'This was changed after you opened the page.');
  }
}

/**
 * Refuses a save from a page that has not seen how things stand `now`. Call it inside the write. A save that would
 * leave them as they are, as the second of a double click does, overwrites nothing and is let through.
 */
export function assertFresh({ seen }: Typed, now: readonly Fact[], afterSave: readonly Fact[]): void {
  if (typeof seen !== 'string' || digestsOf(now) === digestsOf(afterSave)) return;
  const known = new Set(seen.split(' '));
  const changes = now.filter((fact) => !known.has(digestOf(fact))).map(({ says }) => says);
  if (changes.length > 0) throw new StalePage(changes, digestsOf(now));
}

export function seenField({ fault, values }: FormState): Content {
  const seen = fault instanceof StalePage ? fault.seen : values.seen;
  return typeof seen === 'string' && hidden('seen', seen);
}

export function staleNotice({ message, changes }: StalePage): Content {
  const unshown = changes.length - CHANGES_SHOWN;
  return html`<div class="callout danger" role="alert">
    <p>Yours is not saved. ${message}</p>
    ${points([...changes.slice(0, CHANGES_SHOWN), ...(unshown > 0 ? [`And ${counted(unshown, 'more change')}.`] : [])])}
    <p>What you entered is kept below. Check it before you save.</p>
  </div>`;
}
