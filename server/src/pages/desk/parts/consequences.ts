import { counted } from '@tracker/core/rules/counted';
import { tickField } from '../../../platform/html/fields';
import { formState, type FormState, type Typed } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import { Refusal } from '../../../platform/http/refusal';
import { digest } from '../../../platform/secrets';
import { points } from './pieces';

/** What a save would do to parents' screens that its form does not make plain, in sentences. Falsy ones do not apply. */
export type Consequences = readonly (string | false | undefined)[];

const CONSEQUENCES_SHOWN = 200;

const applying = (consequences: Consequences): string[] => consequences.flatMap((each) => each || []);

/** The tick carries this, so it accepts the very sentences that stood above it and no others. */
const digestOf = (sentences: readonly string[]): string => digest(JSON.stringify(sentences)).slice(0, 16);

export class Unaccepted extends Refusal {
  constructor(readonly consequences: readonly string[]) {
    super(409, 'not_accepted', 'Nothing is saved yet. Read what this changes for parents, and tick the box to go on.');
  }
}

/** Refuses a save until its consequences, as they stand now, have been shown and ticked. Call it inside the write. */
export function assertAccepted({ accepted }: Typed, consequences: Consequences): void {
  const sentences = applying(consequences);
  if (sentences.length > 0 && accepted !== digestOf(sentences)) throw new Unaccepted(sentences);
}

/** For inside a form. It always starts unticked. */
export function acceptanceOf(consequences: Consequences): Content {
  const sentences = applying(consequences);
  if (sentences.length === 0) return undefined;
  const unshown = sentences.length - CONSEQUENCES_SHOWN;
  return html`<div class="callout warning">
    <p><strong>This changes what parents see</strong></p>
    ${points([...sentences.slice(0, CONSEQUENCES_SHOWN), ...(unshown > 0 ? [`And ${counted(unshown, 'more change')}.`] : [])])}
    ${tickField(
      { name: 'accepted', label: 'Is that what you mean?', type: 'checkbox' },
      [{ value: digestOf(sentences), label: 'Yes, make this change' }],
      formState({}),
    )}
  </div>`;
}

/** The last field of a form whose save calls `assertAccepted`. It shows once a save has been held back. */
export const acceptanceField = ({ fault }: FormState): Content =>
  fault instanceof Unaccepted && acceptanceOf(fault.consequences);
