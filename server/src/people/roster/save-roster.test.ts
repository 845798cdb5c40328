import { expect, it } from 'vitest';
import { openCollege } from '../../testing/college';
import { rowsOf } from '../../testing/desk';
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
