import { expect, it } from 'vitest';
import { client } from '../../../testing/client';
import { openCollege, openFamily } from '../../../testing/college';
import { openDesk, rowsOf, tickOn } from '../../../testing/desk';
import { carried } from '../parts/form';

const roster = (...rows) => new File([['Student ID,First name,Surname,Year,Class', ...rows].join('\n')], 'roster.csv');
const codesOn = ({ text }) => text.match(/\b[A-Z2-9]{4}-[A-Z2-9]{4}\b/g);
const tokensOn = ({ text }) => [...text.matchAll(/#token=([\w-]+)/g)].map(([, token]) => token);
const opens = async (college, token) => (await client(college.url, token).send('GET', '/student/work')).status === 200;
const links = async (parent, code) => (await parent.send('POST', '/children/link', { code })).status === 200;

it("previews a roster's moves without saving it or echoing a surname, then saves it", async () => {
  const college = await openCollege();
  await college.course.put('/course/classes/6b', { name: '6B', courseId: 'selective' });
  await college.child('001');
  const desk = await openDesk(college);
  const preview = await desk.post('/desk/roster', {
    file: roster('001,Sample,Zzsurname,6,6B', '002,Zoë,Zzsurname,6,6B'),
  });
  expect(preview.text).toMatch(/1 new 1 changed 0 unchanged.*Leaves 6A\. Joins 6B\..*002 Zoë/);
  expect(preview.markup).not.toContain('Zzsurname');
  expect(JSON.stringify(carried(preview.hidden.rows))).toMatch(/^(?!.*Zzsurname).*Zoë/);
  expect(await rowsOf(college, 'memberships')).toMatchObject([{ childId: '001', classId: '6a', leftAt: null }]);

  await desk.submit('/desk/roster', preview.hidden);
  expect((await desk.get('/desk/children?class=6b&search=zoe')).text).toMatch(/1 child .*Zoë 002/);
});

it("lists a faulty roster's rows, and names a file that is too large", async () => {
  const desk = await openDesk(await openCollege());
  const faulty = await desk.post('/desk/roster', { file: roster('1,Sample,,7,6A', '2,Sample,,6,6Z') });
  expect(faulty.text).toMatch(/2 Year must be from 3 to 6, not "7" 3 There is no class "6Z"/);
  const large = await desk.post('/desk/roster', { file: roster('1,Sample,,6,6A', ' '.repeat(5 * 2 ** 20)) });
  expect(large.faultBeside('file')).toBe('roster.csv is larger than 5 MB.');
});

it('asks whether the first names hold surnames, but not for one name of two words', async () => {
  const desk = await openDesk(await openCollege());
  const preview = async (...names) =>
    (await desk.post('/desk/roster', { file: roster(...names.map((name, slot) => `${slot},"${name}",,5,6A`)) })).text;
  expect(await preview('Ash', 'Oak', 'Sample, Elm')).toMatch(/hold surnames\? Row 4 has "Sample, Elm"\./);
  expect(await preview('Ash', 'Oak', 'Elm SAMPLE')).toContain('hold surnames?');
  expect(await preview('Ash Sample', 'Oak Sample', 'Elm')).toContain('with 1 more row like it');
  expect(await preview('Ash', 'Oak', 'Mary Jane')).not.toContain('surnames?');
});

it('shows a long list a page at a time', async () => {
  const desk = await openDesk(await openCollege());
  const rows = Array.from({ length: 120 }, (_, slot) => `s${slot + 1},Sample,,6,6A`);
  await desk.previewAndSave('/desk/roster', { file: roster(...rows) });
  const { text } = await desk.get('/desk/children?page=3');
  expect(text.match(/\bs\d+/g)).toEqual(rows.slice(100).map((row) => row.split(',')[0]));
  expect(text).toContain('101–120 of 120');
});

it('prints slips without stopping a link that a child holds, unless told twice to replace it', async () => {
  const { college, parent } = await openFamily();
  const held = (await college.student('kid')).token;
  await college.child('new');
  const desk = await openDesk(college);

  const first = await desk.post('/desk/slips/6a', { reach: 'first' });
  expect([tokensOn(first).length, codesOn(first).length]).toEqual([1, 2]);
  const fresh = await desk.post('/desk/slips/6a', { reach: 'codes' });
  expect([tokensOn(fresh).length, codesOn(fresh).length]).toEqual([0, 4]);
  const question = await desk.post('/desk/slips/6a', { reach: 'replace' });
  expect(question.text).toContain('2 children will be shut out');
  expect([await opens(college, held), await opens(college, tokensOn(first)[0])]).toEqual([true, true]);
  expect(await links(parent, codesOn(first)[0])).toBe(true);

  const replaced = await desk.post('/desk/slips/6a', question.hidden);
  const reloaded = await desk.post('/desk/slips/6a', question.hidden);
  expect(reloaded.status).toBe(409);
  expect([await opens(college, held), await opens(college, tokensOn(replaced)[0])]).toEqual([false, true]);
  const second = await college.parent('second@example.com');
  expect([await links(second, codesOn(first)[1]), await links(second, codesOn(replaced)[0])]).toEqual([false, true]);
});

it('changes a nickname by the same rules as the course API, and adds no child over another', async () => {
  const { college, parent } = await openFamily();
  const desk = await openDesk(college);
  const fields = { firstName: 'Sample', yearLevel: '6', classIds: '6a' };
  const refused = await desk.post('/desk/children/kid/edit', { ...fields, nickname: 'Super Sample' });
  expect(refused.faultBeside('nickname')).toBe("Nickname must not hold the child's first name");
  await desk.submit('/desk/children/kid/edit', { ...fields, nickname: 'Blue Wren' });
  const clash = await desk.post('/desk/add-child', { ...fields, id: 'kid', firstName: 'Other' });
  expect(clash.faultBeside('id')).toBe('Another child has this ID.');
  expect((await parent.get('/children')).children).toMatchObject([{ firstName: 'Sample', nickname: 'Blue Wren' }]);
});

it('unlinks one parent, with their notices and the spare code, and leaves the other', async () => {
  const { college, parent, trial } = await openFamily();
  const other = await college.parent('other@example.com', 'kid');
  const spare = await college.linkCode('kid');
  await college.begin('sitting', trial);
  await (await openDesk(college)).submit(`/desk/children/kid/parents/${(await parent.get('/me')).id}`);
  expect((await parent.send('GET', '/attempts/sitting/live')).status).toBe(404);
  expect((await parent.get('/notifications')).notifications).toEqual([]);
  expect(await links(parent, spare)).toBe(false);
  expect((await other.get('/notifications')).notifications).toHaveLength(1);
});

it('asks before erasing a child, then leaves nothing of them, even on a board already drawn', async () => {
  const { college, parent, trial } = await openFamily();
  await college.child('zzgone', { firstName: 'Zzgone' });
  await college.link(parent, 'zzgone');
  await college.writingPaper('essay');
  await college.sit('sat', { ...trial, childId: 'zzgone' }, 'ABCD');
  await college.write('wrote', { childId: 'zzgone', paperId: 'essay' }, 'Sample writing');
  await college.mark('wrote', 10);
  const board = async () => (await parent.get('/children/kid/leaderboard')).rows;
  const desk = await openDesk(college);
  expect((await desk.get('/desk/children/zzgone/erase')).text).toContain('2 attempts');
  expect(await board()).toHaveLength(2);

  await desk.submit('/desk/children/zzgone/erase');
  expect(await board()).toHaveLength(1);
  for (const table of ['attempts', 'events', 'writingMarks', 'notices'])
    expect(await rowsOf(college, table)).toEqual([]);
  for (const table of ['children', 'memberships', 'links', 'linkCodes'])
    expect(await rowsOf(college, table)).toHaveLength(1);
});

it("completes a parent's deletion request and keeps the child", async () => {
  const { college, parent } = await openFamily();
  await parent.post('/deletion-requests');
  const desk = await openDesk(college);
  const [confirmation] = /\/desk\/deletions\/[\w-]+/.exec((await desk.get('/desk/deletions')).markup);
  await desk.submit(confirmation);
  expect((await parent.send('GET', '/me')).status).toBe(401);
  expect((await desk.get('/desk/deletions')).text).not.toContain(parent.email);
  expect(await rowsOf(college, 'children')).toHaveLength(1);
});

it("asks before a linked child's ID takes another name, by roster or by form, but not for an accent", async () => {
  const { college, parent, trial } = await openFamily();
  await college.child('kid', { firstName: 'Zoe' });
  await college.sit('sat', trial, 'ABCD');
  const desk = await openDesk(college);
  const name = async () => (await parent.get('/children')).children[0].firstName;
  await desk.previewAndSave('/desk/roster', { file: roster('kid,Zoë,,6,6A') });

  const preview = await desk.post('/desk/roster', { file: roster('kid,Jack,,6,6A', 'new,Sample,,6,6A') });
  const unticked = await desk.post('/desk/roster', preview.hidden);
  const edit = await desk.post('/desk/children/kid/edit', { firstName: 'Jack', yearLevel: '6', classIds: '6a' });
  for (const { text } of [preview, unticked, edit]) {
    expect(text).toContain("kid is Zoë, and would become Jack. The 1 parent linked to Zoë would see Zoë's 1 paper");
  }
  await college.parent('other@example.com', 'kid');
  const stale = await desk.post('/desk/roster', { ...preview.hidden, accepted: tickOn(preview) });
  expect([unticked.status, edit.status, stale.status, await name()]).toEqual([409, 409, 409, 'Zoë']);
  expect(await rowsOf(college, 'children')).toHaveLength(1);

  await desk.submit('/desk/roster', { ...stale.hidden, accepted: tickOn(stale) });
  expect(await name()).toBe('Jack');
});

it('refuses to add a child whose ID looks like their own, as a roster does', async () => {
  const college = await openCollege();
  await college.child('00042');
  const desk = await openDesk(college);
  const fields = { id: '42', firstName: 'sample', yearLevel: '6', classIds: '6a' };
  expect((await desk.post('/desk/add-child', fields)).faultBeside('id')).toBe('Sample is already enrolled as 00042.');
  await desk.submit('/desk/add-child', { ...fields, firstName: 'Other' });
});
