import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openFamily } from '../../testing/college';
import { openDesk, rowsOf } from '../../testing/desk';

const filesHolding = ({ server }, text) =>
  readdirSync(server.config.dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && readFileSync(join(entry.parentPath, entry.name)).includes(text))
    .map(({ name }) => name);

it.each(['API', 'desk'])('leaves no file with the address of a parent who is erased by the %s', async (way) => {
  const { college } = await openFamily();
  const parent = await college.registerParent('leaver@example.com');
  await college.link(parent, 'kid');
  await college.registerParent('other@example.com');
  await parent.post('/deletion-requests');
  const [{ id }] = (await college.course.get('/course/deletion-requests')).requests;
  expect(filesHolding(college, parent.email)).not.toEqual([]);

  if (way === 'API') await college.course.post(`/course/deletion-requests/${id}/complete`);
  else await (await openDesk(college)).submit(`/desk/deletions/${id}`);
  expect(filesHolding(college, parent.email)).toEqual([]);
  expect(college.mailTo('other@example.com')).toHaveLength(1);
});

it("leaves no file with an erased child's writing", async () => {
  const { college } = await openFamily();
  await college.writingPaper('story');
  await college.write('sat', { childId: 'kid', paperId: 'story' }, 'A private story');
  await (await openDesk(college)).submit('/desk/children/kid/erase');
  expect(filesHolding(college, 'A private story')).toEqual([]);
});

it('discards the mail to an address that was never confirmed, with its account', async () => {
  const { college } = await openFamily();
  await college.register('stranger@example.com');
  await expect.poll(() => rowsOf(college, 'mails')).toEqual([]);
  college.clock.advance(30 * DAY);
  await college.server.sweep();
  expect(college.mailTo('stranger@example.com')).toEqual([]);
});
