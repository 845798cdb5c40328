import { expect, it } from 'vitest';
import { openFamily } from '../../testing/college';

it('gives the latest 100 with no cursor, and pages through all of them with one, oldest first', async () => {
  const { college, parent, trial } = await openFamily();
  const ids = Array.from({ length: 105 }, (_, n) => `sat-${n}`);
  for (const id of ids) await college.begin(id, trial);
  const attemptsOf = ({ notifications }) => notifications.map(({ attemptId }) => attemptId);

  expect(attemptsOf(await parent.get('/notifications'))).toEqual(ids.slice(5));
  const first = await parent.get('/notifications?after=0');
  const second = await parent.get(`/notifications?after=${first.cursor}`);
  expect([...attemptsOf(first), ...attemptsOf(second)]).toEqual(ids);
  expect(await parent.get(`/notifications?after=${second.cursor}`)).toMatchObject({
    cursor: second.cursor,
    notifications: [],
  });
});
