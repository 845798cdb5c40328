import { expect, it } from 'vitest';
import { loadStorage } from '../../../platform/config';
import { migrate, MIGRATIONS } from '../../../platform/db/migrate';
import { openEngine } from '../../../platform/db/open-engine';
import { collegeOf } from '../../../testing/college';
import { openDesk, rowsOf } from '../../../testing/desk';
import { emptyServerEnv, startTestServer } from '../../../testing/server';

const STORED = [
  ['leo', 'Leo', 'LeoChen', '6a'],
  ['ava', 'Ava S', "Benjamin's twin", '6a'],
  ['ben', 'Benjamin', 'Agile Bilby', '6a'],
  ['mia', 'Mia', "Miami's Leopard", '6a'],
  ['zoe', 'Zoë', 'Benjamin Bunny', '6b'],
];

/** A college that the first release stored with those children, now upgraded. */
async function openUpgraded() {
  const env = await emptyServerEnv();
  const engine = openEngine(loadStorage(env));
  await migrate(engine, MIGRATIONS.slice(0, 1));
  const insert = (table, ...rows) => engine.db.insertInto(table).values(rows).execute();
  await insert('courses', { id: 'selective', name: 'Selective', track: 'selective' });
  await insert('classes', ...['6a', '6b'].map((id) => ({ id, name: id, courseId: 'selective' })));
  for (const [id, firstName, nickname, classId] of STORED) {
    await insert('children', { id, firstName, nickname, yearLevel: 6, track: 'selective' });
    await insert('memberships', { childId: id, classId, joinedAt: 0 });
  }
  await engine.close();
  const college = collegeOf(await startTestServer({ env }));
  const nicknames = async () =>
    Object.fromEntries((await rowsOf(college, 'children')).map(({ id, nickname }) => [id, nickname]));
  return { college, nicknames };
}

it('replaces only the stored nicknames that hold a real name, and shows the office which until it has seen them', async () => {
  const { college, nicknames } = await openUpgraded();
  const { leo, ava, ...kept } = await nicknames();
  expect(kept).toEqual({ ben: 'Agile Bilby', mia: "Miami's Leopard", zoe: 'Benjamin Bunny' });
  expect([ava, leo]).toEqual(['Breezy Brolga', 'Cheery Dingo']);

  const desk = await openDesk(college);
  expect((await desk.get('/desk/children')).text).toContain('The upgrade replaced 2 nicknames');
  const { text } = await desk.get('/desk/replaced-nicknames');
  expect(text).toMatch(/Ava S ava Benjamin.+s twin Breezy Brolga Leo leo LeoChen Cheery Dingo/);
  await desk.submit('/desk/replaced-nicknames');
  expect((await desk.get('/desk/children')).text).not.toContain('The upgrade replaced');
  expect((await desk.get('/desk/replaced-nicknames')).text).not.toContain('LeoChen');
});

it('lets a sync go on sending a replaced nickname, which does not come back', async () => {
  const { college, nicknames } = await openUpgraded();
  const upgraded = await nicknames();
  for (const [id, firstName, nickname, classId] of STORED) {
    await college.child(id, { firstName, nickname, classIds: [classId] });
  }
  expect(await nicknames()).toEqual(upgraded);
});
