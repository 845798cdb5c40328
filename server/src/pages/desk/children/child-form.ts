import { id as idRule, yearLevel } from '@tracker/core/contract/common';
import { childBody } from '@tracker/core/contract/course';
import { saveChildren, trackOf } from '../../../people/children/save-children';
import { lookalikeOf } from '../../../people/roster/lookalikes';
import { findById } from '../../../platform/db/find';
import type { Db, Row } from '../../../platform/db/tables';
import { field, selectField, tickField } from '../../../platform/html/fields';
import { CHOOSE, parseTyped, typedNumber } from '../../../platform/html/form';
import { html } from '../../../platform/html/html';
import { conflict } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { NO_CLASS } from '../college/classes';
import { classOptions, isRunning, listClasses } from '../college/queries';
import { acceptanceField, assertAccepted } from '../parts/consequences';
import { addForm, formCard } from '../parts/form';
import { loadClassesOf } from './queries';
import { renameConsequences } from './rename-consequences';

const YEARS = [...yearLevel.values].map((year) => ({ value: String(year), label: `Year ${year}` }));
const LEAVING = "A child who leaves a class loses its unstarted homework, and their place on this term's leaderboard.";
const typedChild = childBody.omit({ track: true }).extend({ id: idRule.regex(/[^.]/, 'must not be empty') });

async function assertIdFree(db: Db, child: Pick<Row<'children'>, 'id' | 'firstName'>): Promise<void> {
  const enrolled = await db.selectFrom('children').select(['id', 'firstName']).execute();
  if (enrolled.some(({ id }) => id === child.id)) throw conflict('id_taken', 'Another child has this ID.').about('id');
  const twin = lookalikeOf(child, enrolled);
  if (twin) throw conflict('id_taken', `${twin.firstName} is already enrolled as ${twin.id}.`).about('id');
}

export const childFormPages: Routes = (app, { store }) =>
  addForm(app, {
    urls: ['/desk/add-child', '/desk/children/:id/edit'],
    load: async ({ params: { id } }) => ({
      stored: id ? await findById(store.db, 'children', id) : undefined,
      classIds: id ? (await loadClassesOf(store.db, [id]))(id).map((each) => each.id) : [],
      classes: (await listClasses(store.db)).filter(isRunning),
    }),
    values: ({ stored, classIds }) => ({ ...stored, classIds }),
    draw: ({ stored, classes }, form) => ({
      title: stored ? `Edit ${stored.firstName}` : 'Add a child',
      section: 'Children',
      body:
        !stored && classes.length === 0
          ? NO_CLASS
          : formCard(
              form,
              { submit: 'Save child', cancel: `/desk/children/${stored?.id ?? ''}` },
              !stored && field({ name: 'id', label: 'Student ID', hint: 'The one in your own roster.' }, form),
              html`<div class="pair">
                ${field({ name: 'firstName', label: 'First name', hint: 'No surname.' }, form)}
                ${selectField({ name: 'yearLevel', label: 'Year' }, YEARS, form)}
              </div>`,
              field(
                {
                  name: 'nickname',
                  label: 'Nickname',
                  hint: `Other families see this.${stored ? '' : ' Leave it empty to have one made up.'}`,
                },
                form,
              ),
              tickField(
                { name: 'classIds', label: 'Classes', type: 'checkbox', hint: stored && LEAVING },
                classOptions(classes),
                form,
              ),
              acceptanceField(form),
            ),
    }),
    async submit({ stored }, typed) {
      const child = parseTyped(
        typedChild,
        {
          ...typed,
          id: stored?.id ?? String(typed.id ?? '').trim(),
          yearLevel: typedNumber(typed.yearLevel),
          classIds: [typed.classIds ?? []].flat(),
        },
        { yearLevel: CHOOSE },
      );
      await store.write(async (write) => {
        if (!stored) await assertIdFree(write.db, child);
        await saveChildren(write, [{ ...child, track: trackOf(child.yearLevel, stored) }]);
        const renames = stored ? [{ id: child.id, was: stored.firstName, becomes: child.firstName }] : [];
        assertAccepted(typed, await renameConsequences(write.db, renames));
      });
      return { to: `/desk/children/${child.id}`, note: 'The child is saved.' };
    },
  });
