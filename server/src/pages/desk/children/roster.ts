import { LIMITS } from '@tracker/core/contract/limits';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { courseMovesIn } from '../../../people/roster/course-moves';
import { finishClass } from '../../../people/roster/finish-class';
import { planRoster } from '../../../people/roster/plan-roster';
import { readRoster, ROSTER, type Roster } from '../../../people/roster/read-roster';
import { renamesIn } from '../../../people/roster/renames';
import { saveRoster } from '../../../people/roster/save-roster';
import type { Store } from '../../../platform/db/store';
import { fileField } from '../../../platform/html/fields';
import { faultyForm, formState, type Typed } from '../../../platform/html/form';
import { html } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { writeWorkbook } from '../../../platform/spreadsheets/write-workbook';
import { NO_CLASS } from '../college/classes';
import { isRunning, listClasses } from '../college/queries';
import { assertAccepted, Unaccepted } from '../parts/consequences';
import { addForm, carried, formCard } from '../parts/form';
import { DESK, type Done, type View } from '../parts/layout';
import { button, card, link } from '../parts/pieces';
import { blameField, filesIn, noFileChosen, sendWorkbook, SPREADSHEETS } from '../parts/upload';
import { childCount } from '../parts/words';
import { renameConsequences } from './rename-consequences';
import { rosterPreview, type RosterPlan } from './roster-preview';

const TEMPLATE = '/desk/roster/template';

const cell = z.string();
const previewedRows = z
  .array(z.object({ row: z.int(), id: cell, firstName: cell, year: cell, className: cell, nickname: cell }))
  .max(LIMITS.rosterRows);

async function previewPlan({ db }: Store, roster: Roster): Promise<RosterPlan> {
  const outcome = await planRoster(db, roster);
  return { ...outcome, consequences: await renameConsequences(db, renamesIn(outcome.changes)) };
}

async function save(store: Store, rows: Roster['rows'], typed: Typed, reply: FastifyReply): Promise<View | Done> {
  const roster = { rows, faults: [], ignoredHeadings: [] };
  try {
    return await saveRoster(store, roster, async (write, { changes }) => {
      assertAccepted(typed, await renameConsequences(write.db, renamesIn(changes)));
      const ending = courseMovesIn(changes).filter(({ from }) => [typed.ending].flat().includes(from.id));
      for (const { from, children } of ending)
        await finishClass(
          write,
          from.id,
          children.map(({ after }) => after.id),
        );
      return { to: '/desk/children', note: `The roster is saved: ${childCount(changes.length)}.` };
    });
  } catch (error) {
    // This is settled on the preview. Any other fault is in the file.
    if (!(error instanceof Unaccepted)) throw error;
    const plan = await previewPlan(store, roster);
    return rosterPreview(roster, plan, faultyForm(reply, typed, error));
  }
}

export const rosterPages: Routes = (app, { store }) => {
  addForm(app, {
    urls: ['/desk/roster'],
    load: async () => (await listClasses(store.db)).filter(isRunning),
    draw: (classes, form) => ({
      title: 'Upload a roster',
      section: 'Children',
      lead: 'You will see what changes before anything is saved.',
      actions: button(TEMPLATE, 'Download template', 'secondary'),
      body:
        classes.length === 0
          ? NO_CLASS
          : [
              formCard(
                form,
                { submit: 'Preview', cancel: '/desk/children', hasFiles: true },
                fileField(
                  { name: 'file', label: 'Roster', accept: SPREADSHEETS, hint: 'An Excel workbook or a CSV file.' },
                  form,
                ),
              ),
              html`<div class="form">
                ${card(
                  'What the file needs',
                  html`<p>
                      Columns headed <strong>Student ID</strong>, <strong>First name</strong>, <strong>Year</strong> (3
                      to 6) and <strong>Class</strong>, in any order. <strong>Nickname</strong> is optional. Surnames
                      and all other columns are dropped. A child in two classes has two rows.
                    </p>
                    <p>Your ${link('/desk/classes', 'classes')}: ${classes.map(({ name }) => name).join(', ')}.</p>`,
                )}
              </div>`,
            ],
    }),
    async submit(_classes, typed, reply) {
      const rows = previewedRows.safeParse(carried(typed.rows)).data;
      if (rows) return save(store, rows, typed, reply);
      const [file] = filesIn(typed, 'file');
      if (!file) throw noFileChosen();
      const roster = await blameField('file', readRoster(file.open().bytes));
      return rosterPreview(roster, await previewPlan(store, roster), formState({}));
    },
  });

  app.get(TEMPLATE, DESK, async (_request, reply) => {
    const columns = Object.values(ROSTER.columns).map(({ heading }) => ({ heading, width: 20 }));
    return sendWorkbook(reply, 'roster', await writeWorkbook(columns, []));
  });
};
