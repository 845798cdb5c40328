import { emailBody, registerBody } from '@tracker/core/contract/accounts';
import { id as idSchema } from '@tracker/core/contract/common';
import { z } from 'zod';
import { addStaff, changeStaff, removeStaff, type StaffDetails } from '../../../people/staff/save-staff';
import { requestStaffMail } from '../../../people/staff/staff-accounts';
import { INVITATION_DAYS } from '../../../people/staff/staff-mail';
import { readStaff, type Staff } from '../../../people/staff/staff-member';
import { findById } from '../../../platform/db/find';
import type { Db, StaffRole } from '../../../platform/db/tables';
import { field, tickField } from '../../../platform/html/fields';
import { CHOOSE, parseTyped, type FormState, type Typed } from '../../../platform/html/form';
import type { Content } from '../../../platform/html/html';
import { conflict } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { insistOnMail } from '../../site/form-page';
import { classNames } from '../children/queries';
import { everyClassOptions, isRunning, listClasses, type ClassInCourse } from '../college/queries';
import { addConfirmation } from '../parts/confirm';
import { addForm, formCard } from '../parts/form';
import { button, callout } from '../parts/pieces';
import { assertFresh, seenValues, type Fact } from '../parts/stale';
import { optionsOf } from '../parts/words';
import { INVITE, ROLES, STAFF } from './list';

const POWERS: Record<StaffRole, string> = {
  office: 'Office: everything, erasing children included',
  tutor: 'Tutor: the roll, homework, results and marking of their own classes',
  marker: 'Marker: the marking queue alone, with nicknames in place of names',
};

const details = z.object({
  name: registerBody.shape.displayName,
  role: z.enum(['office', 'tutor', 'marker']),
  classIds: z.array(idSchema).max(1_000),
});
const WORDING = { name: 'Enter a name of at most 80 characters.', role: CHOOSE };

/** With nothing ticked a browser leaves the field out. */
const withClasses = (typed: Typed): Typed => ({ ...typed, classIds: [typed.classIds ?? []].flat() });

const detailFields = (classes: readonly ClassInCourse[], form: FormState): Content => [
  tickField({ name: 'role', label: 'Role', type: 'radio' }, optionsOf(POWERS), form),
  classes.length > 0 &&
    tickField({ name: 'classIds', label: "A tutor's classes", type: 'checkbox' }, everyClassOptions(classes), form),
];

const NAME = { name: 'name', label: 'Name' };

const factsOf = ({ name, role, classIds }: StaffDetails, classes: readonly ClassInCourse[]): Fact[] => [
  { says: `The name is now ${name}.` },
  { says: `The role is now ${ROLES[role]}.` },
  { says: `The classes are now: ${classNames(classes.filter(({ id }) => classIds.includes(id)))}.` },
];

async function readDetails(db: Db, id: string): Promise<StaffDetails> {
  const { name, role } = await findById(db, 'staff', id);
  return { name, role, classIds: (await readStaff(db, id))?.classIds ?? [] };
}

/** So that the office cannot shut itself out by a slip. */
function assertNotSelf(staff: Staff, id: string, deed: string): void {
  if (staff.id === id) throw conflict('own_account', `You cannot ${deed}. Ask someone else in the office.`);
}

export const staffFormPages: Routes = (app, { store, config }) => {
  const { db } = store;
  const outboxCaution =
    !config.smtpUrl &&
    callout(
      "No e-mail is being sent. Until SMTP_URL is set, the invitation is left in the outbox folder inside the server's data folder.",
      'warning',
    );
  const onItsWay = (name: string): string =>
    config.smtpUrl ? `An invitation is on its way to ${name}.` : `The invitation for ${name} is in the outbox folder.`;

  addForm(app, {
    urls: [INVITE],
    load: async () => (await listClasses(db)).filter(isRunning),
    draw: (classes, form) => ({
      title: 'Invite someone',
      section: 'Staff',
      lead: `They are mailed a link to choose a password. It works for ${INVITATION_DAYS} days.`,
      body: formCard(
        form,
        { submit: 'Send invitation', cancel: STAFF },
        outboxCaution,
        field(NAME, form),
        field({ name: 'email', label: 'E-mail', type: 'email' }, form),
        detailFields(classes, form),
      ),
    }),
    async submit(_classes, typed) {
      const { email, ...person } = parseTyped(details.extend(emailBody.shape), withClasses(typed), WORDING);
      await store.write(async (write) => {
        await addStaff(write, email, person);
        insistOnMail(await requestStaffMail(write, email));
      });
      return { to: STAFF, note: onItsWay(person.name) };
    },
  });

  addForm(app, {
    urls: [`${STAFF}/:id`],
    load: async ({ params: { id = '' }, staff }) => ({
      staff,
      stored: await findById(db, 'staff', id),
      person: await readDetails(db, id),
      classes: await listClasses(db),
    }),
    values: ({ person, classes }) => ({ ...person, ...seenValues(factsOf(person, classes)) }),
    draw: ({ stored: { id, name, email, passwordHash }, person, classes, staff }, form) => ({
      title: name,
      section: 'Staff',
      lead: email,
      actions: !passwordHash && button(`${STAFF}/${id}/invitation`, 'Invite again', 'secondary'),
      body: formCard(
        form,
        { submit: 'Save', cancel: STAFF, remove: staff.id === id ? undefined : `${STAFF}/${id}/remove` },
        field(NAME, form),
        // A retired class that was left off the form would be taken from its tutor by any save.
        detailFields(
          classes.filter((each) => isRunning(each) || person.classIds.includes(each.id)),
          form,
        ),
      ),
    }),
    async submit({ stored: { id }, classes, staff }, typed) {
      const person = parseTyped(details, withClasses(typed), WORDING);
      if (person.role !== 'office') assertNotSelf(staff, id, 'change your own role');
      await store.write(async (write) => {
        assertFresh(typed, factsOf(await readDetails(write.db, id), classes), factsOf(person, classes));
        await changeStaff(write, id, person);
      });
      return { to: STAFF, note: `${person.name} is saved.` };
    },
  });

  addForm(app, {
    urls: [`${STAFF}/:id/invitation`],
    async load({ params: { id = '' } }) {
      const person = await findById(db, 'staff', id);
      if (person.passwordHash) throw conflict('joined', `${person.name} has joined already.`);
      return person;
    },
    draw: ({ id, name, email }, form) => ({
      title: `Invite ${name} again?`,
      section: 'Staff',
      lead: `A new link goes to ${email}, and the earlier one stops working.`,
      body: formCard(form, { submit: 'Send invitation', cancel: `${STAFF}/${id}` }, outboxCaution),
    }),
    async submit({ name, email }) {
      insistOnMail(await store.write((write) => requestStaffMail(write, email)));
      return { to: STAFF, note: onItsWay(name) };
    },
  });

  addConfirmation(app, store, { url: `${STAFF}/:id/remove`, section: 'Staff' }, async ({ params, staff }) => {
    const { id, name } = await findById(db, 'staff', params.id ?? '');
    assertNotSelf(staff, id, 'remove yourself');
    return {
      title: `Remove ${name}?`,
      consequence: `${name} is signed out everywhere at once, and any invitation stops working. Their marks, their name in the record and any account that they have as a parent stay. If they know the course key, change it too.`,
      verb: 'Remove',
      cancel: `${STAFF}/${id}`,
      act: (write) => removeStaff(write, id),
      done: { to: STAFF, note: `${name} is removed.` },
    };
  });
};
