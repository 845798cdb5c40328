import { counted } from '@tracker/core/rules/counted';
import { unlinkParent } from '../../../people/children/erase';
import { recordDeed } from '../../../people/staff/deeds';
import { findById } from '../../../platform/db/find';
import { html } from '../../../platform/html/html';
import { notFound } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { eraseChild } from '../../../sitting/attempts/erase-child';
import { countAttempts } from '../papers/queries';
import { addConfirmation } from '../parts/confirm';
import { addPage } from '../parts/layout';
import { button, card, link, table } from '../parts/pieces';
import { instantText } from '../parts/words';
import { historyUrl } from '../results/addresses';
import { classNames, listGuardians, loadClassesOf } from './queries';

const URL = '/desk/children/:id';

export const childPages: Routes = (app, { store }) => {
  const { db } = store;

  addPage(app, URL, async ({ params: { id = '' } }) => {
    const child = await findById(db, 'children', id);
    const guardians = await listGuardians(db, id);
    const classes = classNames((await loadClassesOf(db, [id]))(id));
    const here = `/desk/children/${id}`;
    return {
      title: child.firstName,
      section: 'Children',
      lead: `Student ID ${id} · Year ${child.yearLevel} · ${classes}`,
      actions: button(historyUrl(id), 'Results'),
      body: [
        card(
          'Nickname',
          html`<p>Leaderboards show only <strong>${child.nickname}</strong>.</p>`,
          button(`${here}/edit`, 'Change nickname or class', 'secondary'),
        ),
        card(
          'Parents',
          guardians.length === 0
            ? html`<p>None is linked yet. A guardian links with a code from the slip.</p>`
            : table(guardians, {
                Name: ({ displayName }) => displayName,
                'E-mail': ({ email }) => email,
                Linked: ({ linkedAt }) => instantText(linkedAt),
                Access: (parent) => link(`${here}/parents/${parent.id}`, 'Unlink'),
              }),
        ),
        card(
          'Slip',
          html`<p>
            ${child.studentTokenHash ? 'This child has a link to the student page.' : 'No slip has been made yet.'}
          </p>`,
          button(`${here}/slip`, child.studentTokenHash ? 'Reissue slip' : 'Make a slip', 'secondary'),
        ),
        button(`${here}/erase`, 'Erase this child', 'risky'),
      ],
    };
  });

  addConfirmation(app, store, { url: `${URL}/parents/:parentId`, section: 'Children' }, async ({ params, staff }) => {
    const { id, firstName } = await findById(db, 'children', params.id ?? '');
    const parent = (await listGuardians(db, id)).find((each) => each.id === params.parentId);
    if (!parent) throw notFound('such parent linked to this child');
    return {
      title: `Unlink ${parent.displayName}?`,
      consequence: `${parent.email} will at once stop seeing ${firstName}'s papers and results. Codes for ${firstName} that have not been used stop working too. The account and any other child stay.`,
      verb: 'Unlink',
      cancel: `/desk/children/${id}`,
      act: async (write) => {
        await unlinkParent(write, id, parent.id);
        await recordDeed(write, staff, { kind: 'unlinked', childId: id, parentId: parent.id });
      },
      done: { to: `/desk/children/${id}`, note: 'The parent is unlinked.' },
    };
  });

  addConfirmation(app, store, { url: `${URL}/erase`, section: 'Children' }, async ({ params, staff }) => {
    const { id, firstName } = await findById(db, 'children', params.id ?? '');
    const attempts = counted(await countAttempts(db, 'childId', id), 'attempt');
    return {
      title: `Erase ${firstName} (${id})?`,
      consequence: `This erases ${firstName}'s name, ${attempts} with all answers, writing and marks, and every link and code. It cannot be undone. Take the row out of your roster too, or the next upload will add the child again.`,
      verb: 'Erase child',
      cancel: `/desk/children/${id}`,
      act: async (write) => {
        await eraseChild(write, id);
        await recordDeed(write, staff, { kind: 'erased_child' });
      },
      done: { to: '/desk/children', note: 'The child is erased.' },
    };
  });
};
