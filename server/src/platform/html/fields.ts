import type { FormState } from './form';
import { html, type Content, type Html } from './html';

export interface Field {
  name: string;
  label: string;
  type?: string;
  autocomplete?: string;
  hint?: string;
}

export interface Option {
  value: string | number;
  label: string;
}

function typedInto(name: string, form: FormState): string {
  const typed = form.values[name];
  return typeof typed === 'string' || typeof typed === 'number' ? String(typed) : '';
}

function note({ name, label, hint }: Field, form: FormState): Html {
  // The contract's messages leave out their subject: "must not be empty".
  const error = form.errors[name]?.replace(/^(?=must |cannot )/, `${label} `);
  return html`<p id="${name}-note" class="${error ? 'error' : 'hint'}">${error ?? hint}</p>`;
}

/** A label, then the control that `draw` makes with the given attributes, then its fault or hint. */
function labelled(about: Field, form: FormState, draw: (attributes: Html) => Content): Html {
  const { name, label } = about;
  const isInvalid = String(Boolean(form.errors[name]));
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${draw(html`id="${name}" name="${name}" aria-invalid="${isInvalid}" aria-describedby="${name}-note"`)}
    ${note(about, form)}
  </div>`;
}

/** A labelled input that keeps what was typed, except a password, with its fault beside it. */
export function field(about: Field, form: FormState): Html {
  const { name, type = 'text', autocomplete = 'off' } = about;
  const value = type !== 'password' && typedInto(name, form);
  return labelled(
    about,
    form,
    (attributes) => html`<input ${attributes} type="${type}" autocomplete="${autocomplete}" value="${value}" />`,
  );
}

export const textField = (about: Field, form: FormState): Html =>
  labelled(
    about,
    form,
    (attributes) => html`<textarea ${attributes} rows="6">${typedInto(about.name, form)}</textarea>`,
  );

export const fileField = (about: Field & { accept: string; multiple?: boolean }, form: FormState): Html =>
  labelled(
    about,
    form,
    (attributes) => html`<input ${attributes} type="file" accept="${about.accept}" ${about.multiple && 'multiple'} />`,
  );

/** With a choice to make, nothing is chosen at first; `blank` is what shows until then. */
export function selectField(about: Field & { blank?: string }, options: readonly Option[], form: FormState): Html {
  const chosen = typedInto(about.name, form);
  const blank = about.blank ?? (options.length !== 1 && !chosen && 'Choose…');
  return labelled(
    about,
    form,
    (attributes) =>
      html`<select ${attributes}>
        ${blank && html`<option value="">${blank}</option>`}
        ${options.map(
          ({ value, label }) =>
            html`<option value="${value}" ${String(value) === chosen && 'selected'}>${label}</option>`,
        )}
      </select>`,
  );
}

export function tickField(
  about: Field & { type: 'checkbox' | 'radio' },
  options: readonly Option[],
  form: FormState,
): Html {
  const { name, label, type } = about;
  const ticked = [form.values[name]].flat();
  return html`<fieldset class="field" aria-describedby="${name}-note">
    <legend>${label}</legend>
    <div class="ticks">
      ${options.map(
        (option) =>
          html`<label>
            <input
              type="${type}"
              name="${name}"
              value="${option.value}"
              ${ticked.includes(option.value) && 'checked'}
            />
            ${option.label}
          </label>`,
      )}
    </div>
    ${note(about, form)}
  </fieldset>`;
}

export const hidden = (name: string, value: string): Html =>
  html`<input type="hidden" name="${name}" value="${value}" />`;
