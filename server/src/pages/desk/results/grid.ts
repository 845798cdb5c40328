import { counted } from '@tracker/core/rules/counted';
import { selectField } from '../../../platform/html/fields';
import { formState } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import type { ClassWork } from '../../../results/college/class-work';
import { readGrid, type Cell, type GridRow } from '../../../results/college/read-grid';
import { everyClassOptions, listClasses } from '../college/queries';
import { addPage, type View } from '../parts/layout';
import { badge, button, card, emptyCard, filterForm, link, pageOf } from '../parts/pieces';
import { childCount, dayText, WORK_TYPES } from '../parts/words';
import { findClass, isOffice, ownClasses, TUTORS_TOO, type Staff } from '../staff-access';
import { analysisUrl, attemptUrl, historyUrl, RESULTS } from './addresses';
import { readClassTerm } from './class-term';
import { cellText } from './words';

const PAGE: Omit<View, 'body'> = { title: 'Results', section: 'Results' };

const LEGEND = html`<p class="hint">
  Each cell is what the parent's Homework shows, and a score is the first attempt's. <strong>Missing</strong> counts
  work that is overdue, or missed because it can no longer be started. <strong>Waiting</strong> is handed in, but not
  yet marked or released. A dash is work that is not on that child's list.
</p>`;

function drawCell(cell: Cell | undefined): Content {
  if (!cell) return '–';
  const { status, attemptId, isLate } = cell;
  const text = cellText(cell);
  if (status === 'overdue' || status === 'missed') return badge(text, 'danger');
  return [attemptId ? link(attemptUrl(attemptId), text) : text, isLate && [' ', badge('Late', 'warning')]];
}

const drawHeading = ({ paperId, title, dueDate, type }: ClassWork): Content =>
  html`<th scope="col">
    ${link(analysisUrl(paperId), title)}
    <small>${dayText(dueDate)}</small>
    ${type === 'revision' && html`<small>${WORK_TYPES[type]}</small>`}
  </th>`;

function drawRow({ id, firstName, hasLeft, late, missing, cells }: GridRow, staff: Staff): Content {
  return html`<tr>
    <th scope="row">
      ${hasLeft && !isOffice(staff) ? firstName : link(historyUrl(id), firstName)}
      <small>${id}${hasLeft && ' · left'}</small>
    </th>
    <td>${missing ? badge(String(missing), 'danger') : (missing ?? '–')}</td>
    <td>${late > 0 ? badge(String(late), 'warning') : 0}</td>
    ${cells.map((cell) => html`<td>${drawCell(cell)}</td>`)}
  </tr>`;
}

const drawGrid = (work: readonly ClassWork[], rows: readonly GridRow[], staff: Staff): Content =>
  html`<div class="grid" role="region" aria-label="Children by paper" tabindex="0">
    <table>
      <thead>
        <tr>
          <th scope="col">Child</th>
          <th scope="col">Missing</th>
          <th scope="col">Late</th>
          ${work.map(drawHeading)}
        </tr>
      </thead>
      <tbody>
        ${rows.map((row) => drawRow(row, staff))}
      </tbody>
    </table>
  </div>`;

export const gridPage: Routes = (app, { store: { db }, clock }) =>
  addPage(
    app,
    RESULTS,
    async ({ query, staff }) => {
      const classes = everyClassOptions(ownClasses(staff, await listClasses(db)));
      const asked = query.class || classes[0]?.value;
      if (!asked) {
        const advice = isOffice(staff) ? 'No classes yet.' : 'You have no class yet. The office can give you one.';
        return { ...PAGE, body: emptyCard(advice, isOffice(staff) && button('/desk/add-class', 'Add a class')) };
      }
      const { id, name } = await findClass(db, staff, String(asked));
      const now = clock();
      const { terms, periods, period, work, pupils } = await readClassTerm(db, id, query.term, now);
      const chosen = { class: id, term: String(period.value) };
      const filters = filterForm(
        selectField({ name: 'class', label: 'Class' }, classes, formState(chosen)),
        selectField({ name: 'term', label: 'Term' }, periods, formState(chosen)),
      );
      if (work.length === 0 || pupils.length === 0) {
        const lack = work.length === 0 ? `No work of ${name} is due in this time.` : `No child is in ${name}.`;
        return { ...PAGE, body: [filters, emptyCard(lack)] };
      }

      const { items, pager } = pageOf(pupils, { ...query, ...chosen });
      const rows = await readGrid(db, { pupils: items, work }, terms, now);
      const sheetUrl = `${RESULTS}/classes/${id}/sheet?${new URLSearchParams({ term: chosen.term })}`;
      return {
        ...PAGE,
        lead: `${name} · ${period.label} · ${childCount(pupils.length)} · ${counted(work.length, 'paper')}, latest first`,
        actions: button(sheetUrl, 'Download for Excel', 'secondary'),
        body: [filters, card(undefined, drawGrid(work, rows, staff), LEGEND), pager],
      };
    },
    TUTORS_TOO,
  );
