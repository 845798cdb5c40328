import { expect, it } from 'vitest';
import { openCollege } from '../../testing/college';
import { rowsOf } from '../../testing/desk';
import { deleteChild } from '../children/erase';
import { checkEnrolments } from '../children/save-children';
import { CHILDREN_PER_WRITE, storeEnrolments } from '../children/store-enrolments';
import { retireClass } from './finish-class';
import { saveRoster } from './save-roster';

const ROW = { row: 2, id: 'new', firstName: 'Sample', year: '6', className: '6A', nickname: 'Calm Koala' };

/** Saves the row, while `meanwhile` runs between each check and its write. */
function saveDespite(college, meanwhile) {
  const { store } = college.server.services;
  const write = async (action) => {
    await meanwhile();
    return store.write(action);
  };
  return saveRoster({ ...store, write }, { rows: [ROW], faults: [] }, async () => 'saved');
}

it('checks a roster again when a classmate takes a nickname before it is written', async () => {
  const college = await openCollege();
  const saving = saveDespite(college, () => college.child('other', { nickname: 'Calm Koala' }));
  await expect(saving).rejects.toThrow('Row 2: Nickname: A classmate already has it');
  expect(await rowsOf(college, 'children')).toMatchObject([{ id: 'other' }]);
});

it('saves a roster even while a sync never stops changing children', async () => {
  const college = await openCollege();
  let synced = 0;
  expect(await saveDespite(college, () => college.child(`synced-${(synced += 1)}`))).toBe('saved');
  expect(await rowsOf(college, 'children')).toHaveLength(synced + 1);
});

it('has stored all of a roster that takes several writes when it answers', async () => {
  const college = await openCollege();
  const rows = Array.from({ length: CHILDREN_PER_WRITE + 1 }, (_, id) => ({ ...ROW, id: `c${id}`, nickname: '' }));
  await saveRoster(college.server.services.store, { rows, faults: [] }, async () => {});
  expect(await rowsOf(college, 'memberships')).toHaveLength(rows.length);
});

it.each([
  ['a sweep', (college) => college.server.sweep()],
  [
    'the next save of a child',
    (college) => expect(college.child('late', { nickname: 'Calm Koala' })).rejects.toThrow('409'),
  ],
])('%s finishes a roster whose server stopped, and undoes no erasure or retirement', async (_by, finish) => {
  const college = await openCollege();
  await college.course.put('/course/classes/6b', { name: '6B', courseId: 'selective' });
  await college.child('leaver');
  const pupil = (id, fields?) => ({
    id,
    firstName: 'Sample',
    yearLevel: 5,
    track: 'selective',
    classIds: [],
    ...fields,
  });
  const children = [
    ...Array.from({ length: CHILDREN_PER_WRITE }, (_, id) => pupil(`c${id}`)),
    ...[pupil('leaver'), pupil('last', { nickname: 'Calm Koala', classIds: ['6a', '6b'] })],
  ];
  await college.server.services.store.write(async (write) => {
    await storeEnrolments(write, await checkEnrolments(write.db, children));
    await deleteChild(write, 'leaver');
    await retireClass(write, '6b');
  });
  await finish(college);
  await college.server.sweep();
  expect(await rowsOf(college, 'children')).toHaveLength(CHILDREN_PER_WRITE + 1);
  expect(await rowsOf(college, 'memberships')).toMatchObject([{ childId: 'last', classId: '6a' }]);
});
