import { assertUnused, removeUnused, type Removable } from '../../../catalogue/college/remove-unused';
import type { Store, Write } from '../../../platform/db/store';
import { html, type Content } from '../../../platform/html/html';
import type { App } from '../../../platform/http/routes';
import type { DeskAsked, Roles, Staff } from '../staff-access';
import { addForm, formCard } from './form';
import type { Done, View } from './layout';

export interface Question {
  title: string;
  consequence: Content;
  verb: string;
  isHarmless?: boolean;
  cancel: string;
  act(write: Write): Promise<void>;
  done: Done;
}

/** A page that says what a destructive action will do, and does it only when its button is pressed. */
export function addConfirmation(
  app: App,
  store: Store,
  { url, section, roles }: { url: string; section: View['section']; roles?: Roles },
  ask: (asked: DeskAsked) => Promise<Question>,
): void {
  addForm(app, {
    urls: [url],
    roles,
    load: ask,
    draw: ({ title, consequence, verb, cancel, isHarmless }, form) => ({
      title,
      section,
      body: formCard(form, { submit: verb, cancel, isDestructive: !isHarmless }, html`<p>${consequence}</p>`),
    }),
    async submit({ act, done }) {
      await store.erase(act);
      return done;
    },
  });
}

export function addRemoval(
  app: App,
  store: Store,
  page: {
    table: Removable;
    url: string;
    list: string;
    section: View['section'];
    consequence: string;
    roles?: Roles;
    /** Where more must follow than `removeUnused` does. */
    remove?(write: Write, id: string): Promise<void>;
  },
  nameOf: (id: string, staff: Staff) => Promise<string>,
): void {
  const { table, url, list, section, consequence, roles } = page;
  addConfirmation(app, store, { url: `${url}/:id/remove`, section, roles }, async ({ params: { id = '' }, staff }) => {
    const name = await nameOf(id, staff);
    await assertUnused(store.db, table, id);
    return {
      title: `Remove ${name}?`,
      consequence,
      verb: 'Remove',
      cancel: `${url}/${id}`,
      act: (write) => page.remove?.(write, id) ?? removeUnused(write, table, id),
      done: { to: list, note: `${name} is removed.` },
    };
  });
}
