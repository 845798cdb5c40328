import type { ZodError } from 'zod';
import { html, type Html } from './html';

/** What was typed into a form, and what is wrong with it, by field name. */
export interface FormState {
  values: Record<string, unknown>;
  errors: Record<string, string>;
}

export interface Field {
  name: string;
  label: string;
  type?: string;
  autocomplete?: string;
  hint?: string;
}

export const formState = (typed: unknown, error?: ZodError): FormState => ({
  values: { ...(typed as object) },
  // Reversed, so that each field keeps its first fault.
  errors: Object.fromEntries((error?.issues ?? []).toReversed().map(({ path, message }) => [path[0], message])),
});

/** A labelled input that keeps what was typed, except a password, with its fault beside it. */
export function field({ name, label, type = 'text', autocomplete = 'off', hint }: Field, form: FormState): Html {
  const typed = form.values[name];
  const error = form.errors[name];
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      autocomplete="${autocomplete}"
      value="${type !== 'password' && typeof typed === 'string' && typed}"
      aria-invalid="${String(Boolean(error))}"
      aria-describedby="${name}-note"
    />
    <p id="${name}-note" class="${error ? 'error' : 'hint'}">${error ?? hint}</p>
  </div>`;
}
