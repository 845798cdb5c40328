import { listUnreleasedTitles } from '../../../catalogue/trials/queries';
import { retireClass } from '../../../people/roster/finish-class';
import { findById } from '../../../platform/db/find';
import type { Routes } from '../../../platform/http/routes';
import { addConfirmation } from '../parts/confirm';
import { childCount } from '../parts/words';
import { assertClassNameFree } from './names';
import { countMembers } from './queries';

const LIST = '/desk/classes';

export const retirementPages: Routes = (app, { store }) => {
  const { db } = store;

  addConfirmation(app, store, { url: `${LIST}/:id/retire`, section: 'Classes' }, async ({ params }) => {
    const { id, name } = await findById(db, 'classes', params.id ?? '');
    const { children } = (await countMembers(db))(id);
    const trials = (await listUnreleasedTitles(db, id)).map(
      (title) => `Those who have not begun ${title} will not be able to sit it. `,
    );
    const leaving = `Its ${childCount(children)} will leave it, and any of its homework that they have not started will leave their lists. ${trials.join('')}`;
    return {
      title: `Retire ${name}?`,
      consequence: `${children > 0 ? leaving : ''}Results, reports and leaderboards stay, and parents stay linked. It will take no more children or homework, and a new class can have its name.`,
      verb: 'Retire class',
      cancel: `${LIST}/${id}`,
      act: (write) => retireClass(write, id),
      done: { to: LIST, note: `${name} is retired.` },
    };
  });

  addConfirmation(app, store, { url: `${LIST}/:id/reopen`, section: 'Classes' }, async ({ params }) => {
    const { id, name } = await findById(db, 'classes', params.id ?? '');
    return {
      title: `Reopen ${name}?`,
      consequence: 'It will take children and homework again. Upload the roster to put its children back.',
      verb: 'Reopen class',
      cancel: `${LIST}/${id}`,
      async act(write) {
        await assertClassNameFree(write.db, id, name);
        await write.db.updateTable('classes').set({ retiredAt: null }).where('id', '=', id).execute();
      },
      done: { to: LIST, note: `${name} is open again.` },
    };
  });
};
