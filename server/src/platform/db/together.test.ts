import { expect, it, vi } from 'vitest';
import { together } from './together';

it('shares a read only among calls on one database with the same arguments, and so too a failure', async () => {
  const read = vi.fn(async (db, keys, day) => {
    if (day === 'never') throw new Error('No such day');
    return new Map(keys.filter((key) => key !== 'absent').map((key) => [key, [`${db.name} ${key} ${day}`]]));
  });
  const list = together(read);
  const [pool, write] = [{ name: 'pool' }, { name: 'write' }];
  const found = await Promise.all([
    ...['a', 'b', 'a', 'absent'].map((key) => list(pool, key, 'today')),
    list(pool, 'a', 'tomorrow'),
    list(pool, 'a', 'never').catch(({ message }) => message),
    list(write, 'a', 'today'),
  ]);
  expect(found).toEqual([
    ['pool a today'],
    ['pool b today'],
    ['pool a today'],
    [],
    ['pool a tomorrow'],
    'No such day',
    ['write a today'],
  ]);
  expect(found[0]).not.toBe(found[2]);
  expect(read).toHaveBeenCalledTimes(4);
  await list(pool, 'a', 'today');
  expect(read).toHaveBeenCalledTimes(5);
});
