import { counted } from '@tracker/core/rules/counted';
import type { Db, Row } from '../../../platform/db/tables';
import { html, type Content } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { addForm } from '../parts/form';
import { button, callout, card, emptyCard, link, table } from '../parts/pieces';
import { byFirstName } from './queries';

const PAGE = '/desk/replaced-nicknames';

const listUnseen = (db: Db): Promise<Pick<Row<'children'>, 'id' | 'firstName' | 'nickname' | 'formerNickname'>[]> =>
  db
    .selectFrom('children')
    .select(['id', 'firstName', 'nickname', 'formerNickname'])
    .where('isRenameUnseen', '=', 1)
    .execute();

/** Stays until the office says that it has seen the list. */
export async function replacedNicknamesNote(db: Db): Promise<Content> {
  const { length } = await listUnseen(db);
  return (
    length > 0 &&
    callout(
      html`The upgrade replaced ${counted(length, 'nickname')} that held a real first name. ${link(PAGE, 'See which')}`,
      'warning',
    )
  );
}

export const replacedNicknamesPage: Routes = (app, { store }) =>
  addForm(app, {
    urls: [PAGE],
    load: () => listUnseen(store.db),
    draw: (children) => ({
      title: 'Replaced nicknames',
      section: 'Children',
      lead:
        children.length > 0 &&
        "Each held the child's own first name or a classmate's, and other families could see it. " +
          'Parents now see the new one. Open a child to choose another.',
      body:
        children.length === 0
          ? emptyCard('There is no replaced nickname left to see.', button('/desk/children', 'Children'))
          : [
              card(
                undefined,
                table(children.toSorted(byFirstName), {
                  'First name': ({ id, firstName }) => link(`/desk/children/${id}`, firstName),
                  'Student ID': ({ id }) => id,
                  Was: ({ formerNickname }) => formerNickname,
                  Now: ({ nickname }) => nickname,
                }),
              ),
              html`<form class="actions" method="post">
                <button>Clear this list</button>
                ${button('/desk/children', 'Keep it for now', 'secondary')}
              </form>`,
            ],
    }),
    async submit() {
      await store.write(({ db }) =>
        db.updateTable('children').set({ isRenameUnseen: 0 }).where('isRenameUnseen', '=', 1).execute(),
      );
      return { to: '/desk/children', note: 'The list of replaced nicknames is cleared.' };
    },
  });
