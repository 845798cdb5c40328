import type { Row, StaffRole } from '../../../platform/db/tables';
import { groupBy } from '../../../platform/group-by';
import type { Content } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { classNames } from '../children/queries';
import { addPage } from '../parts/layout';
import { badge, button, card, emptyCard, link, table } from '../parts/pieces';
import { inOrder } from '../parts/words';

export const STAFF = '/desk/staff';
export const INVITE = '/desk/invite';
export const ROLES: Record<StaffRole, string> = { office: 'Office', tutor: 'Tutor', marker: 'Marker' };

function accountBadge({ passwordHash, mailDueAt, mailTries = 0, linkExpiresAt }: Row<'staff'>, now: number): Content {
  if (passwordHash) return badge('Joined', 'success');
  // One try is the first send, under way.
  if (mailDueAt && mailTries > 1) return badge('Mail not sent yet', 'warning');
  return mailDueAt || (linkExpiresAt ?? 0) > now ? badge('Invited', 'info') : badge('Invitation expired', 'warning');
}

export const staffListPage: Routes = (app, { store: { db }, clock }) =>
  addPage(app, STAFF, async () => {
    const people = (await db.selectFrom('staff').selectAll().execute()).sort((a, b) => inOrder(a.name, b.name));
    const taught = await db
      .selectFrom('staffClasses')
      .innerJoin('classes', 'classes.id', 'staffClasses.classId')
      .select(['staffId', 'name'])
      .execute();
    const classesOf = groupBy(
      taught.sort((a, b) => inOrder(a.name, b.name)),
      ({ staffId }) => staffId,
    );
    const list = table(people, {
      Name: ({ id, name }) => link(`${STAFF}/${id}`, name),
      'E-mail': ({ email }) => email,
      Role: ({ id, role }) => (role === 'tutor' ? `Tutor: ${classNames(classesOf.get(id) ?? [])}` : ROLES[role]),
      Account: (person) => accountBadge(person, clock()),
    });
    return {
      title: 'Staff',
      section: 'Staff',
      lead: 'Each person signs in with their own e-mail address and password.',
      actions: button(INVITE, 'Invite someone'),
      body:
        people.length > 0
          ? card(undefined, list)
          : emptyCard('Nobody is invited yet. Start with yourself, and then put the course key away.'),
    };
  });
