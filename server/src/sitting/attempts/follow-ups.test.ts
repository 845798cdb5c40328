import { expect, it } from 'vitest';
import { upsert } from '../../platform/db/upsert';
import { openFamily } from '../../testing/college';
import { rowsOf } from '../../testing/desk';
import { setTrial } from '../../testing/trials';
import { PER_WRITE } from './follow-ups';
import { saveKey } from './save-paper';

const CHILDREN = 2 * PER_WRITE + 10;

it('reaches every attempt at a paper in short writes, which a sweep carries on if their server stops', async () => {
  const { college, trial } = await openFamily();
  const { store } = college.server.services;
  await college.sit('sat', trial, 'ABCD');
  const [[child], [attempt]] = [await rowsOf(college, 'children'), await rowsOf(college, 'attempts')];
  const ids = Array.from({ length: CHILDREN - 1 }, (_, slot) => `copy-${slot}`);
  await store.write(async ({ db }) => {
    await upsert(
      db,
      'children',
      ids.map((id) => ({ ...child, id })),
    );
    await upsert(
      db,
      'attempts',
      ids.map((id) => ({ ...attempt, id, childId: id })),
    );
  });
  const scores = async () => [...new Set((await rowsOf(college, 'attempts')).map(({ score }) => score))];
  const correct = (write, index) =>
    saveKey(write, { paperId: 'trial', version: 1 }, index, { correctKey: 'E', explanationMd: '' });

  await college.paper('trial', 'EBCD');
  expect(await scores()).toEqual([300]);

  const markedInTheWrite = await store.write(async (write) => {
    await correct(write, 2);
    await correct(write, 3);
    return write.db.selectFrom('attempts').select('id').where('score', '=', 100).execute();
  });
  expect(markedInTheWrite).toHaveLength(PER_WRITE);
  await college.server.sweep();
  expect(await scores()).toEqual([100]);

  const before = new Map((await rowsOf(college, 'attempts')).map(({ id, revision }) => [id, revision]));
  await setTrial(college, ['trial']);
  const told = (await rowsOf(college, 'attempts')).filter(({ id, revision }) => revision > before.get(id));
  expect(told).toHaveLength(CHILDREN);
  expect(await rowsOf(college, 'followUps')).toEqual([]);
});
