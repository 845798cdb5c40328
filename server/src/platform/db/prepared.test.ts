import { expect, it, vi } from 'vitest';
import { openCollege } from '../../testing/college';
import { prepared } from './prepared';

it('builds a query once for each shape of its arguments, and gives each call its own values', async () => {
  const { store } = (await openCollege()).server.services;
  const build = vi.fn((db, { ids, from }) =>
    db
      .selectFrom('terms')
      .select('id')
      .where('id', 'in', ids)
      .$if(from !== undefined, (query) => query.where('startsOn', '>=', from))
      .orderBy('id'),
  );
  const read = prepared(build);
  const idsOf = async (given, db = store.db) => (await read(db, given)).map(({ id }) => id);

  expect(await idsOf({ ids: ['a', 'b', 't1'] })).toEqual(['t1']);
  expect(await store.write(({ db }) => idsOf({ ids: ['t2', 'a', 'b', 't1'] }, db))).toEqual(['t1', 't2']);
  expect(await idsOf({ ids: ['a', 'b', 'c'], from: undefined })).toEqual([]);
  expect(await idsOf({ ids: [] })).toEqual([]);
  build.mockClear();
  expect(await idsOf({ ids: ['t1', 't2'], from: '2027-04-01' })).toEqual(['t2']);
  expect(await idsOf({ from: '2027-01-01', ids: ['t1', 't2'] })).toEqual(['t1', 't2']);
  expect(await idsOf({ ids: ['t1', 'a'], from: '' })).toEqual(['t1']);
  expect(build).toHaveBeenCalledTimes(2);
});
