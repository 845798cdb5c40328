import { expect, it } from 'vitest';
import { openFamily, PASSWORD } from '../../testing/college';
import { dumpTables } from '../../testing/tables';

it("erases every trace of the parent, and keeps the child's results and the other parent", async () => {
  const { college, parent, trial } = await openFamily();
  const other = await college.parent('other@example.com', 'kid');
  await college.begin('sat', trial);
  await parent.post('/attempts/sat/reminders', { text: 'A private message' });
  await college.record('sat', { type: 'answer', questionIndex: 1, chosenKey: 'A' }, { type: 'submit' });
  await parent.post('/deletion-requests');
  await parent.post('/deletion-requests');
  const list = async () => (await college.course.get('/course/deletion-requests')).requests;
  const [request] = await list();
  expect(await list()).toMatchObject([{ email: parent.email, status: 'pending' }]);

  await college.course.post(`/course/deletion-requests/${request.id}/complete`);
  expect(await list()).toEqual([{ ...request, email: null, status: 'done' }]);
  const stored = JSON.stringify(await dumpTables(college.server.services.store.db));
  for (const trace of [parent.email, parent.parentId, 'A private message']) expect(stored).not.toContain(trace);
  expect((await parent.send('GET', '/children')).status).toBe(401);
  const refusalOf = async (refreshToken) =>
    (await college.anyone.send('POST', '/auth/refresh', { refreshToken })).body.error.code;
  expect([await refusalOf(parent.refreshToken), await refusalOf('unknown')]).toEqual([
    'account_erased',
    'sign_in_ended',
  ]);
  expect((await other.get('/attempts/sat/report')).score).toBe(1);
});

it('stores no token, code or password in the clear', async () => {
  const { college, parent } = await openFamily();
  const { token } = await college.register('new@example.com');
  const secrets = [
    PASSWORD,
    token,
    parent.sessionToken,
    parent.refreshToken,
    await college.linkCode('kid'),
    (await college.student('kid')).token,
  ];
  const dump = await dumpTables(college.server.services.store.db);
  for (const secret of secrets) expect(JSON.stringify(dump)).not.toContain(secret);
  expect(dump.parents[0].passwordHash).toMatch(/^\$argon2id\$/);
});
