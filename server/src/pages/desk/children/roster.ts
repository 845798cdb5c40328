import { LIMITS } from '@tracker/core/contract/limits';
import { z } from 'zod';
import { importRoster } from '../../../people/roster/import-roster';
import { readRoster, ROSTER } from '../../../people/roster/read-roster';
import { rehearse } from '../../../platform/db/rehearse';
import { fileField } from '../../../platform/html/fields';
import { html } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { writeWorkbook } from '../../../platform/spreadsheets/write-workbook';
import { NO_CLASS } from '../college/classes';
import { listClasses } from '../college/queries';
import { addForm, carried, formCard } from '../parts/form';
import { DESK } from '../parts/layout';
import { button, card, link } from '../parts/pieces';
import { blameField, filesIn, noFileChosen, sendWorkbook, SPREADSHEETS } from '../parts/upload';
import { childCount } from '../parts/words';
import { rosterPreview } from './roster-preview';

const TEMPLATE = '/desk/roster/template';

const cell = z.string();
const previewedRows = z
  .array(z.object({ row: z.int(), id: cell, firstName: cell, year: cell, className: cell, nickname: cell }))
  .max(LIMITS.rosterRows);

export const rosterPages: Routes = (app, { store }) => {
  addForm(app, {
    urls: ['/desk/roster'],
    load: () => listClasses(store.db),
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
    async submit(_classes, typed) {
      const previewed = previewedRows.safeParse(carried(typed.rows)).data;
      if (previewed) {
        const { changes } = await store.write((write) => importRoster(write, { rows: previewed, faults: [] }));
        return { to: '/desk/children', note: `The roster is saved: ${childCount(changes.length)}.` };
      }
      const [file] = filesIn(typed, 'file');
      if (!file) throw noFileChosen();
      const roster = await blameField('file', readRoster(file.open().bytes));
      return rosterPreview(roster, await rehearse(store, (write) => importRoster(write, roster)));
    },
  });

  app.get(TEMPLATE, DESK, async (_request, reply) => {
    const columns = Object.values(ROSTER.columns).map(({ heading }) => ({ heading, width: 20 }));
    return sendWorkbook(reply, 'roster', await writeWorkbook(columns, []));
  });
};
